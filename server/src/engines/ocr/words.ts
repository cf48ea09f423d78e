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

/** Icons read poorly too, so a box must be longer than one to count, and a short one must read worse. */
export function isPoorlyRead(reading: Reading) {
  const length = lengthOf(reading.box);
  return length > 1.4 && qualityOf(reading) < (length > 3 ? 0.86 : LEGIBLE);
}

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
