import { LANGUAGES, languageOf } from './languages';
import type { LanguageCode, Script } from './languages';

const lettersOf = (script: Script) =>
  script === 'Kana'
    ? '[\\p{Script=Hiragana}\\p{Script=Katakana}]'
    : `\\p{Script=${script}}`;

const SCRIPTS = [...new Set(LANGUAGES.flatMap(language => language.scripts))];

/** One group a script, in the order of `SCRIPTS`. Built on first use, to spare the app's start. */
let anyScript: RegExp | undefined;

/** The scripts that a text's letters are in, the one with most letters first. */
export function scriptsIn(text: string): Script[] {
  anyScript ??= new RegExp(
    SCRIPTS.map(script => `(${lettersOf(script)}+)`).join('|'),
    'gu',
  );
  const counts = new Map<Script, number>();
  for (const [run, ...groups] of text
    .replace(/\P{L}+/gu, '')
    .matchAll(anyScript)) {
    const script = SCRIPTS[groups.indexOf(run)] as Script;
    counts.set(script, (counts.get(script) ?? 0) + run.length);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([script]) => script);
}

/** Whether any of the text's letters are in a script of that language. */
export const isWrittenIn = (text: string, lang: LanguageCode) =>
  scriptsIn(text).some(script => languageOf(lang).scripts.includes(script));

/** A text runs the way that its first letter does. */
export const isRightToLeft = (text: string) =>
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(
    /\p{L}/u.exec(text)?.[0] ?? '',
  );

const UNSPACED: readonly Script[] = [
  'Han',
  'Kana',
  'Thai',
  'Lao',
  'Khmer',
  'Myanmar',
  'Tibetan',
];

/** Whether the language puts spaces between its words. */
export const writesSpaces = (lang: LanguageCode) =>
  !UNSPACED.includes(languageOf(lang).scripts[0]);
