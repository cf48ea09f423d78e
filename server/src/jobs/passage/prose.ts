import { foldCase } from '@wayword/contract/fold';
import type { LanguageCode } from '@wayword/contract/languages';
import { splitSentences, type Segment } from '@wayword/contract/sentences';
import { isChinese, toChineseScript } from '../../text/chinese';
import { detectLanguage } from '../../text/detect';
import { splitIntoTokens } from '../../text/words';

/** These end a sentence or a clause with a space, and no mark. */
export const lacksFullStops = (lang: LanguageCode) =>
  lang === 'th' || lang === 'lo';

/** A space inside a short stretch sets off a name or a number. */
const CLAUSE = /(.{25,}?(?=\s)|.+)(\s*)/gu;

export const sentencesOf = (body: string, lang: LanguageCode): Segment[] =>
  lacksFullStops(lang)
    ? Array.from(body.matchAll(CLAUSE), ([, text = '', gap = '']) => ({
        text,
        gap,
      }))
    : splitSentences(body, lang);

/** Cuts a text between sentences into at most `count` parts. */
export function partsOf(body: string, count: number, lang: LanguageCode) {
  const sentences = sentencesOf(body, lang).map(({ text, gap }) => text + gap);
  const startOf = (part: number) =>
    Math.round((part * sentences.length) / count);
  return Array.from({ length: count }, (_, part) =>
    sentences
      .slice(startOf(part), startOf(part + 1))
      .join('')
      .trim(),
  ).filter(Boolean);
}

/** The words that the reader can tap, in lower case. */
export const foldedWords = (text: string, lang: LanguageCode) =>
  splitIntoTokens(text, lang)
    .filter(token => token.isWord)
    .map(token => foldCase(token.text, lang));

/** A few sentences of these two are often the same, word for word. */
const TWINS: LanguageCode[] = ['id', 'ms'];

export const isInLanguage = (text: string, lang: LanguageCode) =>
  (TWINS.includes(lang) ? TWINS : [lang]).includes(
    detectLanguage(text, [lang]),
  );

/** Models mix the two Chinese scripts, and use Markdown though told not to. */
export function asPlainText(written: string, lang: LanguageCode) {
  const text = written.replace(/[*`]/g, '');
  return isChinese(lang) ? toChineseScript(text, lang) : text;
}
