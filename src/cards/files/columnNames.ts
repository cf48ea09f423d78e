import { foldForSearch } from '@wayword/contract/fold';
import type { CardForm } from '../content';

/** The part of a card that a column holds. */
export type Role = keyof CardForm;

/** The columns of our own exports, in order. */
export const HEADINGS: Record<Role, string> = {
  front: 'Front',
  back: 'Back',
  sourceLang: 'Front language',
  targetLang: 'Back language',
  sentence: 'Sentence',
  frontReading: 'Front reading',
  backReading: 'Back reading',
};
export const ROLES = Object.keys(HEADINGS) as Role[];

/** What other apps and people call them, folded and without spaces. */
const OTHER_HEADINGS: Record<Role, RegExp> = {
  front:
    /^(front|term|word|phrase|question|source|original|expression|vocab|vocabulary|vorderseite|wort|begriff|anverso|palabra|termino|recto|mot|terme)(s|text|side)?$/,
  back: /^(back|definition|meaning|translation|translated|answer|target|ruckseite|ubersetzung|bedeutung|reverso|traduccion|significado|verso|traduction)(s|text|side)?$/,
  sourceLang: /^(front|source|from)lang(uage)?$/,
  targetLang: /^(back|target|to)lang(uage)?$/,
  sentence: /^(sentence|example|examplesentence|context)s?$/,
  frontReading: /^(frontreading|reading|pinyin|romaji)$/,
  backReading: /^backreading$/,
};

export const nameKey = (name: string) =>
  foldForSearch(name).replace(/[\s\p{P}]/gu, '');

export function roleNamed(heading: string) {
  const key = nameKey(heading.replace(/\(.*\)/, ''));
  return ROLES.find(role => OTHER_HEADINGS[role].test(key));
}
