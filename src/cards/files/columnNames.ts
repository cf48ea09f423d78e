import { foldForSearch } from '@wayword/contract/fold';
import {
  codeOfLocale,
  LANGUAGES,
  type LanguageCode,
} from '@wayword/contract/languages';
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

const keyOf = (name: string) => foldForSearch(name).replace(/[\s\p{P}]/gu, '');

export function roleNamed(heading: string) {
  const key = keyOf(heading.replace(/\(.*\)/, ''));
  return ROLES.find(role => OTHER_HEADINGS[role].test(key));
}

const LANGUAGE_NAMES = new Map<string, LanguageCode>([
  ['chinese', 'zh'],
  ['mandarin', 'zh'],
  ['tagalog', 'tl'],
  ['farsi', 'fa'],
  ...LANGUAGES.flatMap(({ code, name, nativeName }) =>
    [name, nativeName].map(each => [keyOf(each), code] as const),
  ),
]);

/** By its English or its own name, also in "Portuguese (Brazil)" and "Myanmar (Burmese)". */
export const languageNamed = (name: string) =>
  [name, ...name.split('(')]
    .map(part => LANGUAGE_NAMES.get(keyOf(part)))
    .find(Boolean);

/** Codes count only within a column of languages, since "no" and "de" are words too. */
export const languageIn = (cell: string) =>
  codeOfLocale(cell.trim()) ?? languageNamed(cell);
