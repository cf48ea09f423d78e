import { cutToFit } from '@wayword/contract/chunks';
import type { LanguageCode } from '@wayword/contract/languages';
import { gapIn, splitSentences } from '@wayword/contract/sentences';

/** A sentence or a line, with what stands around it and needs no model. */
interface Unit {
  before: string;
  text: string;
  after: string;
}

const EMOJI = '(?![\\d#*])[\\p{Extended_Pictographic}\\p{Emoji_Component}]';
/** Indents, emoji, bullets and the numbers of a list. */
const OPENING = new RegExp(
  `^(?:\\s|${EMOJI}|[•·▪◦]|[-–—*>](?=\\s)|\\d{1,3}\\)(?=\\s))*`,
  'u',
);
const CLOSING = new RegExp(`(?:\\s|${EMOJI})*$`, 'u');
const ITEM_NUMBER = /^\s*\d{1,3}\.\s+/;
/** A price at the end of a row, with any dots that lead to it. A year is none. */
const PRICE =
  /(?<![\d\s])(?:\s|[.·…_]{2})[\s.·…_:–—-]*(?:\p{Sc}\s?\d[\d.,]*(?<=\d)|\d[\d.,]*\s?\p{Sc}|\d+(?:[.,]\d{2,3})+|(?!19\d\d|20[0-4][1-9])\d{3,})\s*$/u;

/** Cuts a text into what the model translates one by one. Joined, the units lay out the translation. */
export function splitIntoUnits(
  whole: string,
  source: LanguageCode,
  target: LanguageCode,
): Unit[] {
  const segments = splitSentences(whole, source).flatMap(cutToFit);
  // Alone, "4. Mai" is a date, and "It costs $5" needs its price.
  const [itemNumber, price] = [ITEM_NUMBER, PRICE].map(pattern =>
    segments.filter(({ text }) => pattern.test(text)).length > 1
      ? pattern
      : undefined,
  );
  return segments.map(({ text, gap }, index) => {
    const [before = ''] = itemNumber?.exec(text) ?? OPENING.exec(text) ?? [];
    const rest = text.slice(before.length);
    const [closing = ''] = price?.exec(rest) ?? CLOSING.exec(rest) ?? [];
    return {
      before,
      text: rest.slice(0, rest.length - closing.length),
      after: closing + (index < segments.length - 1 ? gapIn(target, gap) : gap),
    };
  });
}
