import { isRightToLeft } from '@wayword/contract/scripts';
import { clamp, meanBy, median, sum } from 'es-toolkit';
import { lengthOf } from '../box';
import type { Box, Reading, Word } from '../types';

interface Character {
  text: string;
  score: number;
  /** In box heights from the left edge. */
  place: number;
}

/** A character is reported at its middle, and reaches about this many line heights each way. */
const HALF_CHARACTER = 0.25;
/** The models lose spaces far more often than they invent them. */
const FAINT_SPACE = 0.15;
/** From one character to the next, in box heights: for narrow type, and for wide. */
const WIDEST_SPACE = [1.3, 1.9] as const;

/**
 * Turns a reader's scores, a row for each frame along the line, into words.
 * The first symbol is the blank and the last the space. A symbol held over
 * several frames counts once.
 */
export function decodeLine(
  scores: Float32Array,
  symbols: string[],
  box: Box,
): Reading {
  const frames = scores.length / symbols.length;
  const words: Character[][] = [[]];
  let previous = 0;

  for (let frame = 0; frame < frames; frame++) {
    const row = scores.subarray(
      frame * symbols.length,
      (frame + 1) * symbols.length,
    );
    const symbol = likeliest(row);
    const text = symbols[symbol]!;
    const word = words.at(-1)!;
    if (text === ' ' || (symbol === 0 && row.at(-1)! > FAINT_SPACE)) {
      words.push([]);
    } else if (symbol > 0 && symbol === previous) {
      word.at(-1)!.score = Math.max(word.at(-1)!.score, row[symbol]!);
    } else if (symbol > 0) {
      word.push({
        text,
        score: row[symbol]!,
        place: ((frame + 0.5) / frames) * lengthOf(box),
      });
    }
    previous = symbol;
  }

  return {
    box,
    words: words.filter(word => word.length > 0).map(toWord),
    skipped: skippedShare(words.flat(), lengthOf(box)),
  };
}

const toWord = (characters: Character[]): Word => ({
  text: inSpokenOrder(characters.map(({ text }) => text).join('')),
  confidence: meanBy(characters, ({ score }) => score),
  start: characters[0]!.place - HALF_CHARACTER,
  end: characters.at(-1)!.place + HALF_CHARACTER,
});

/** A model passes over a script that it doesn't know, and stays confident of the rest. */
function skippedShare(characters: Character[], length: number) {
  const places = [
    -HALF_CHARACTER,
    ...characters.map(({ place }) => place),
    length + HALF_CHARACTER,
  ];
  const steps = places.slice(1).map((place, index) => place - places[index]!);
  const widestSpace = clamp(3 * median(steps), ...WIDEST_SPACE);
  return Math.min(1, sum(steps.filter(step => step > widestSpace)) / length);
}

/** The scores sum to 1, so one over a half has won: most rows end at their first of 18,000. */
function likeliest(row: Float32Array) {
  let best = 0;
  for (let at = 1; at < row.length && row[best]! <= 0.5; at++) {
    if (row[at]! > row[best]!) {
      best = at;
    }
  }
  return best;
}

/** The models read from left to right, Arabic too. Numbers and Latin inside it already run that way. */
const inSpokenOrder = (word: string) =>
  [...word].some(isRightToLeft)
    ? word
        .match(/[\p{N}\p{sc=Latin}]+(?:[.,:/٫-][\p{N}\p{sc=Latin}]+)*|./gu)!
        .reverse()
        .join('')
    : word;
