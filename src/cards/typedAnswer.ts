import { foldCase, foldForSearch } from '@wayword/contract/fold';
import { diffArrays } from 'diff';
import { distance } from 'fastest-levenshtein';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Side } from './sides';

const BEST_FIRST = ['right', 'accents', 'near', 'wrong'] as const;
type Verdict = (typeof BEST_FIRST)[number];

const NOT_A_LETTER = /[\p{P}\s´`]/gu;
const ASIDE = /\([^)]*\)|\[[^\]]*\]/g;
const BETWEEN_MEANINGS = /[;/\n]/;

/** The whole side, any one of its meanings without asides, or its reading for those with no such keyboard. */
const acceptedAnswers = ({ text, reading = '' }: Side) => [
  text,
  reading,
  text.replace(ASIDE, ''),
  ...text.replace(ASIDE, '').split(BETWEEN_MEANINGS),
];

function compare(typed: string, wanted: string): Verdict {
  if (typed === wanted) {
    return 'right';
  }
  const slips = distance(foldForSearch(typed), foldForSearch(wanted));
  if (slips === 0) {
    return 'accents';
  }
  return slips <= Math.min(3, wanted.length / 4) ? 'near' : 'wrong';
}

/** Case, spaces and punctuation don't count. */
export function judgeAnswer(typed: string, side: Side): Verdict {
  const lettersOf = (text: string) =>
    foldCase(text, side.lang).replace(NOT_A_LETTER, '') || text.trim();
  const verdicts = acceptedAnswers(side)
    .map(lettersOf)
    .filter(Boolean)
    .map(wanted => compare(lettersOf(typed), wanted));
  return BEST_FIRST.find(verdict => verdicts.includes(verdict)) ?? 'wrong';
}

/** The side's text in pieces, with those marked that the typed answer missed. */
export function markSlips(typed: string, { text, lang }: Side) {
  return diffArrays([...splitGraphemes(typed)], [...splitGraphemes(text)], {
    comparator: (a, b) => foldCase(a, lang) === foldCase(b, lang),
  })
    .filter(change => !change.removed)
    .map(({ value, added }) => ({
      text: value.join(''),
      isMissed: added && !!value.join('').replace(NOT_A_LETTER, ''),
    }));
}
