import type { Token } from '@wayword/contract/fields';
import type { LanguageCode } from '@wayword/contract/languages';
import { JAPANESE_RUN, japaneseWords } from './japanese';
import { cutAround, findLiterals } from './literals';

const CHINESE_PAIR =
  /^([我你您他她它这這那很](?=[是的想能要在有会會不也都很])|[跑走说說做写寫吃玩睡唱](?=得)|..(?=的))(.)$/u;

/** Two words that Unicode's boundaries leave as one: "l’hôtel", 我想. */
const PAIRS: Partial<Record<LanguageCode, RegExp>> = {
  fr: /^((?:[cdjlmnst]|qu|jusqu|lorsqu|puisqu|quoiqu)['’])(.+)/iu,
  it: /^((?:[cdlmnstv]|un|all|dall|dell|nell|sull|quell|quest|com|cos|dov|anch|senz|tutt|mezz|bell)['’])(.+)/iu,
  ca: /^([dlmnst]['’])(.+)/iu,
  zh: CHINESE_PAIR,
  'zh-Hant': CHINESE_PAIR,
};

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Unicode's word boundaries, with a dictionary for each script that has no spaces. */
const segmentsOf = (text: string) =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

const hasLetter = (text: string) => /\p{L}/u.test(text);

export const wordsOf = (text: string) => segmentsOf(text).filter(hasLetter);

function splitProse(text: string, lang: LanguageCode): string[] {
  if (lang === 'ja') {
    // Unicode's boundaries cut a verb from its endings, which leaves nothing to look up.
    return text
      .split(JAPANESE_RUN)
      .flatMap((part, index) =>
        index % 2
          ? japaneseWords(part).map(word =>
              word.map(({ surface }) => surface).join(''),
            )
          : segmentsOf(part),
      );
  }
  return segmentsOf(text).flatMap(
    segment => PAIRS[lang]?.exec(segment)?.slice(1) ?? segment,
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
