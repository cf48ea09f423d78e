import type { LanguageCode } from '@wayword/contract/languages';
import { findOwnWords } from '@wayword/contract/ownWords';
import { writesSpaces } from '@wayword/contract/scripts';
import { dueCards, isNew } from '../cards/schedule';
import { SPACED_WORD } from '../translate/phrases';
import type { Card } from '../types/card';
import { earliestFirst, latestFirst } from '../types/fields';
import type { Passage } from '../types/passage';

/** More would crowd a passage of 80 to 150 words. */
const MOST_WORDS = 8;

/** Up to three words and no sentence: a whole phrase can't be worked into a story. */
function isShortTerm(text: string, lang: LanguageCode) {
  const words = text.split(' ');
  return (
    text.length <= (writesSpaces(lang) ? 30 : 10) &&
    words.length <= 3 &&
    words.every(word => SPACED_WORD.test(word))
  );
}

/** The cards with a side in `lang`, as that side and its meaning. */
export const termsIn = (cards: readonly Card[], lang: LanguageCode) =>
  cards.flatMap(({ front, back, sourceLang, targetLang }) => {
    if (sourceLang === lang) {
      return { word: front, meaning: back };
    }
    return targetLang === lang ? { word: back, meaning: front } : [];
  });

/** The words for a new passage: reviews that are due, the longest overdue first, then the newest cards. */
export function wordsToPractise(
  cards: readonly Card[],
  lang: LanguageCode,
  now: Date,
) {
  const due = dueCards(cards, now)
    .filter(card => !isNew(card))
    .sort(earliestFirst('dueAt'));
  const recent = [...cards].sort(latestFirst('createdAt'));
  const words = termsIn([...due, ...recent], lang)
    .map(term => term.word)
    .filter(word => isShortTerm(word, lang));
  return [...new Set(words)].slice(0, MOST_WORDS);
}

/** Where a passage has the learner's words, and whether it was written round each. */
export const findMarks = (
  { tokens, lang, ownWords }: Pick<Passage, 'tokens' | 'lang' | 'ownWords'>,
  saved: string[],
) =>
  findOwnWords(tokens, [...ownWords, ...saved], lang).map(found => ({
    ...found,
    isWorkedIn: ownWords.includes(found.word),
  }));
