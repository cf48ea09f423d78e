import type { Token } from '@wayword/contract/fields';
import type { LanguageCode } from '@wayword/contract/languages';
import { CHINESE_RUN, chineseWords, isChinese } from './chinese';
import { JAPANESE_RUN, japaneseWords } from './japanese';
import { cutAround, findLiterals } from './literals';

/** Two words that Unicode's boundaries leave as one: "l’hôtel". */
const ELISIONS: Partial<Record<LanguageCode, RegExp>> = {
  fr: /^((?:[cdjlmnst]|qu|jusqu|lorsqu|puisqu|quoiqu)['’])(.+)/iu,
  it: /^((?:[cdlmnstv]|un|all|dall|dell|nell|sull|quell|quest|com|cos|dov|anch|senz|tutt|mezz|bell)['’])(.+)/iu,
  ca: /^([dlmnst]['’])(.+)/iu,
};

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Unicode's word boundaries, with a dictionary for each script that has no spaces. */
const segmentsOf = (text: string) =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

const hasLetter = (text: string) => /\p{L}/u.test(text);

export const wordsOf = (text: string) => segmentsOf(text).filter(hasLetter);

function splitProse(text: string, lang: LanguageCode): string[] {
  const splitRuns = (runs: RegExp, split: (run: string) => string[]) =>
    text
      .split(runs)
      .flatMap((part, index) => (index % 2 ? split(part) : segmentsOf(part)));
  // Unicode's boundaries misplace many Chinese words, and cut a Japanese verb from its endings.
  if (isChinese(lang)) {
    return splitRuns(CHINESE_RUN, chineseWords);
  }
  if (lang === 'ja') {
    return splitRuns(JAPANESE_RUN, run =>
      japaneseWords(run).map(word =>
        word.map(({ surface }) => surface).join(''),
      ),
    );
  }
  return segmentsOf(text).flatMap(
    segment => ELISIONS[lang]?.exec(segment)?.slice(1) ?? segment,
  );
}

/** Cuts a text into tappable words and what lies between them. */
export function splitIntoTokens(text: string, lang: LanguageCode): Token[] {
  const pieces = cutAround(text, findLiterals(text)).flatMap((part, index) =>
    index % 2
      ? { text: part, isWord: false }
      : splitProse(part, lang).map(piece => ({
          text: piece,
          isWord: hasLetter(piece),
        })),
  );
  const tokens: Token[] = [];
  for (const piece of pieces) {
    const last = tokens.at(-1);
    if (last && !last.isWord && !piece.isWord) {
      last.text += piece.text;
    } else {
      tokens.push(piece);
    }
  }
  return tokens;
}

export const capitalise = (text: string, lang?: LanguageCode) =>
  text.replace(/\p{L}/u, letter => letter.toLocaleUpperCase(lang));
