import { isRightToLeft } from '@wayword/contract/scripts';
import { sumBy } from 'es-toolkit';
import { lengthOf } from './box';
import type { Reading, Word } from './types';

/** Confidence at which a reading needs no second opinion, and under which it is not shown. */
export const SURE = 0.9;
export const LEGIBLE = 0.75;

export const confidenceOf = (words: Word[]) =>
  sumBy(words, word => word.confidence * word.text.length) /
  (sumBy(words, word => word.text.length) || 1);

export const letterCount = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;

/** How much of a line was read and how well, from 0 to 1. */
export const qualityOf = (reading: Reading) =>
  confidenceOf(reading.words) * (1 - reading.skipped);

/** The shorter a box, the worse it must read to count as a line, since icons read poorly too. */
export const isPoorlyRead = (reading: Reading) =>
  qualityOf(reading) < Math.min(0.86, (lengthOf(reading.box) - 1.2) / 2);

/** How much of the lines' length is surely read. */
export const sureShare = (lines: Reading[]) =>
  sumBy(lines, line => (qualityOf(line) >= SURE ? lengthOf(line.box) : 0)) /
  sumBy(lines, line => lengthOf(line.box));

export const runsRightToLeft = (pieces: { text: string }[]) =>
  sumBy(
    pieces,
    ({ text }) => letterCount(text) * (isRightToLeft(text) ? 1 : -1),
  ) > 0;

/**
 * Turns pieces that are listed from left to right into reading order, and back.
 * In Arabic or Hebrew, a run such as "Gate 7" keeps its own direction.
 */
export function reorder<Piece extends { text: string }>(pieces: Piece[]) {
  const runs: Piece[][] = [];
  for (const piece of pieces) {
    const first = runs.at(-1)?.[0]?.text ?? '';
    const continues =
      letterCount(first) > 0 &&
      (letterCount(piece.text) === 0 ||
        isRightToLeft(piece.text) === isRightToLeft(first));
    runs.push(continues ? [...runs.pop()!, piece] : [piece]);
  }
  return (runsRightToLeft(pieces) ? runs.reverse() : runs).flatMap(run =>
    isRightToLeft(run[0]!.text) ? run.reverse() : run,
  );
}

export const textOf = (pieces: { text: string }[]) =>
  reorder(pieces)
    .map(piece => piece.text)
    .join(' ');
