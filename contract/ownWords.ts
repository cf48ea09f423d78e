import type { Token } from './fields';
import { foldCase } from './fold';
import { dictionaryForms } from './inflection';
import type { LanguageCode } from './languages';

/** Token positions, both inclusive. */
interface Range {
  from: number;
  to: number;
}

interface OwnWord extends Range {
  /** As it was given. */
  word: string;
}

/** What learners put before a word on a card: an article, "to" or a reflexive pronoun. */
const LEAD_INS: Partial<Record<LanguageCode, RegExp>> = {
  ca: /^((els?|la|les|una?) |l')/,
  da: /^(en|et|at) /,
  de: /^(der|die|das|eine?|sich) /,
  el: /^(ο|η|το|οι|τα) /,
  en: /^(the|an?|to) /,
  es: /^(el|las?|los|una?) /,
  fr: /^((les?|la|une?|des|se) |[ls]')/,
  hu: /^(az?|egy) /,
  it: /^((il?|l[aeo]|gli|un[ao]?) |(l|un)')/,
  nl: /^(de|het|een|zich) /,
  no: /^(e[int]|å) /,
  pt: /^([ao]s?|uma?) /,
  ro: /^(un|o|a) /,
  sv: /^(en|ett|att) /,
};

/** In tokens. */
const LONGEST_RUN = 10;
const NOTE = /\(.*?\)/g;
const WORD = /\d*\p{L}(?:['.·\u200c\u200d]?[\p{L}\p{M}\d])*/gu;

const fold = (text: string, lang: LanguageCode) =>
  foldCase(text, lang).replace(/’/g, "'");

/** Where each dictionary form stands. Without spaces, a word may span several tokens. */
function indexForms(tokens: Token[], lang: LanguageCode) {
  const texts = tokens.map(token => fold(token.text, lang));
  const places = new Map<string, Range[]>();
  tokens.forEach((_, from) => {
    let run = '';
    for (let to = from; tokens[to]?.isWord && to - from < LONGEST_RUN; to++) {
      run += texts[to];
      for (const form of dictionaryForms(run, lang)) {
        const ranges = places.get(form) ?? [];
        ranges.push({ from, to });
        places.set(form, ranges);
      }
    }
  });
  return places;
}

/** Passes over spaces, hyphens, and only such punctuation as the phrase itself has. */
function nextWordAt(tokens: Token[], after: number, phrase: string): number {
  const token = tokens[after + 1];
  return token && !token.isWord && `${phrase}-`.includes(token.text.trim())
    ? nextWordAt(tokens, after + 1, phrase)
    : after + 1;
}

/**
 * Finds the learner's words and phrases in a text, whatever their case, lead-in
 * or regular inflection. They come in reading order, and may overlap.
 */
export function findOwnWords(
  tokens: Token[],
  words: string[],
  lang: LanguageCode,
): OwnWord[] {
  const places = indexForms(tokens, lang);

  function find(word: string): OwnWord[] {
    const phrase = fold(word, lang).replace(NOTE, '').trim();
    const [first = '', ...rest] =
      phrase.replace(LEAD_INS[lang] ?? '', '').match(WORD) ?? [];
    let ranges = places.get(first) ?? [];
    for (const part of rest) {
      ranges = ranges.flatMap(({ from, to }) => {
        const next = nextWordAt(tokens, to, phrase);
        const found = places.get(part)?.find(range => range.from === next);
        return found ? [{ from, to: found.to }] : [];
      });
    }
    // Of the runs that start together, the longest holds the word's ending.
    return ranges
      .filter(({ from }, index) => ranges[index + 1]?.from !== from)
      .map(range => ({ word, ...range }));
  }

  return [...new Set(words)]
    .flatMap(find)
    .sort((a, b) => a.from - b.from || b.to - a.to);
}
