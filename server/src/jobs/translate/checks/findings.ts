import type { LanguageCode } from '@wayword/contract/languages';
import { separateLiterals } from '../../../text/literals';
import { wordsOf } from '../../../text/words';

/** What can be wrong with a translation, worded for the error message. */
export const FAULTS = {
  empty: 'came back empty',
  cutOff: 'was cut off',
  looping: 'kept repeating itself',
  untranslated: 'was left in the original language',
  wrongScript: 'was in the wrong script',
  literal: 'changed an address or an emoji',
  number: 'changed a number',
  dropped: 'left part of the text out',
  invented: 'added text of its own',
  answered: 'answered the question',
};
export type Fault = keyof typeof FAULTS;

export interface Finding {
  fault: Fault;
  /** A right translation can look like this too, so it may stand if no better one comes. */
  isDoubt: boolean;
}

/** Every letter counts 1, and those of denser scripts this much more. */
const WEIGHTS: [RegExp, number][] = [
  [/[\p{L}\p{Mc}\p{N}]/gu, 1],
  [/(?![\p{sc=Tamil}\p{sc=Malayalam}])\p{Lo}/gu, 0.2],
  [/\p{sc=Hangul}/gu, 0.8],
  [/\p{sc=Han}/gu, 1.8],
];

/** Length in Latin letters' worth, so that texts in different scripts compare. */
export const sizeOf = (text: string) =>
  Math.round(
    WEIGHTS.reduce(
      (size, [letters, weight]) =>
        size + weight * (text.match(letters)?.length ?? 0),
      0,
    ),
  );

/** What the checks know of a source text or of its translation. */
export function describe(whole: string, lang: LanguageCode) {
  const { prose: text, literals } = separateLiterals(whole);
  const words = wordsOf(text);
  return {
    text,
    lang,
    literals,
    words,
    lower: words.map(word => word.toLowerCase()),
    size: sizeOf(text),
  };
}
export type Side = ReturnType<typeof describe>;
export type Check = (source: Side, result: Side) => Finding | undefined | false;

export const wrong = (fault: Fault): Finding => ({ fault, isDoubt: false });
export const doubt = (fault: Fault): Finding => ({ fault, isDoubt: true });
