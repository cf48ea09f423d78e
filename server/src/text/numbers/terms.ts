import type { LanguageCode } from '@wayword/contract/languages';
import { writesSpaces } from '@wayword/contract/scripts';
import { numberWordsOf, plainLetters } from './vocabulary';

/** Room for a case ending, or for a Korean counter. After a short number word it would match too much. */
const ENDING = 3;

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
  const isDistinct = lang === 'ko' ? first.value >= 10 : first.length >= 5;
  const ends = rest.length <= (isDistinct ? ENDING : 0);
  const others = readWord(rest, lang) ?? (ends ? [] : undefined);
  return others && [first.value, ...others];
}

function* readSpaced(phrase: string, lang: LanguageCode) {
  const words = phrase.split(/[ -]+/).map(plainLetters).filter(Boolean);
  while (words.length > 0) {
    const valueOf = (count: number) =>
      numberWordsOf(lang).get(words.slice(0, count).join(''));
    const count = [4, 3, 2].find(
      length => length <= words.length && (valueOf(length) ?? 0) > 10,
    );
    const word = words.splice(0, count ?? 1).join('');
    // Arabic and Hebrew join "and", "in" and "for" to the next word.
    yield* (
      readWord(word, lang) ??
      readWord(word.replace(/^[وبلובלכמ]/, ''), lang) ?? [undefined]
    );
  }
}

function* readUnspaced(phrase: string, lang: LanguageCode) {
  let letters = plainLetters(phrase);
  while (letters) {
    const word = leadingWord(letters, lang);
    yield word?.value;
    letters = letters.slice(word?.length ?? 1);
  }
}

/** The value of each word in a run of words, in order: `undefined` for one that is no number. */
export const readNumberWords = (phrase: string, lang: LanguageCode) => [
  ...(writesSpaces(lang) ? readSpaced : readUnspaced)(phrase, lang),
];
