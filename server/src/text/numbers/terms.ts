import type { LanguageCode } from '@wayword/contract/languages';
import { writesSpaces } from '@wayword/contract/scripts';
import { numberWordsOf, plainLetters } from './vocabulary';

/** Room for a case ending. After a short number word it would match too much. */
const ENDING = 3;

/** As in "a hundred and five". */
const AND = /^(?:and|und|en|et?|y|i|og|och|na|и|και|و)$/;

/** The longest number word that the letters start with. */
function leadingWord(letters: string, lang: LanguageCode) {
  const words = numberWordsOf(lang);
  for (let length = Math.min(letters.length, 32); length > 0; length--) {
    const value = words.get(letters.slice(0, length));
    if (value !== undefined) {
      return { value, length };
    }
  }
  return undefined;
}

/** The numbers that a word is made of, as "zweitausend" is of 2 and 1000. */
function readWord(word: string, lang: LanguageCode): number[] | undefined {
  const first = leadingWord(word, lang);
  if (!first) {
    return undefined;
  }
  const rest = word.slice(first.length);
  // Korean joins the counter to its number.
  const ends =
    rest.length <= (first.length >= 5 ? ENDING : 0) ||
    (lang === 'ko' && first.value >= 10);
  const others = readWord(rest, lang) ?? (ends ? [] : undefined);
  return others && [first.value, ...others];
}

/** Arabic and Hebrew join "and", "in" and "for" to the next word. */
const PREFIX = /^[وبلובלכמ]/;

function* readSpaced(phrase: string, lang: LanguageCode) {
  const known = numberWordsOf(lang);
  const words = phrase.split(/[ -]+/).map(plainLetters).filter(Boolean);
  let values: number[] = [];
  while (words.length > 0) {
    // One entry may span words: "vingt et un".
    const count = [4, 3, 2].find(length => {
      const joined = words.slice(0, length).join('');
      return (
        (known.get(joined) ?? known.get(joined.replace(PREFIX, '')) ?? 0) > 10
      );
    });
    const word = words.splice(0, count ?? 1).join('');
    if (!AND.test(word) || !values.some(value => value >= 100)) {
      values = readWord(word, lang) ??
        readWord(word.replace(PREFIX, ''), lang) ?? [NaN];
      yield* values;
    }
  }
}

function* readUnspaced(phrase: string, lang: LanguageCode) {
  let letters = plainLetters(phrase);
  while (letters) {
    const word = leadingWord(letters, lang);
    yield word?.value ?? NaN;
    letters = letters.slice(word?.length ?? 1);
  }
}

/** The value of each word in a run of words, in order: NaN for one that is no number. */
export const readNumberWords = (phrase: string, lang: LanguageCode) => [
  ...(writesSpaces(lang) ? readSpaced : readUnspaced)(phrase, lang),
];
