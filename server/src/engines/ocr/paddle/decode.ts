import { isRightToLeft } from '@wayword/contract/scripts';
import { meanBy } from 'es-toolkit';
import type { Word } from '../types';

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

/**
 * Turns a reader's scores, a row for each frame along the line, into words.
 * The first symbol is the blank and the last the space. A symbol held over
 * several frames counts once.
 */
export function decodeLine(
  scores: Float32Array,
  symbols: string[],
  length: number,
) {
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
        place: ((frame + 0.5) / frames) * length,
      });
    }
    previous = symbol;
  }

  return {
    words: words.filter(word => word.length > 0).map(toWord),
    places: words.flat().map(({ place }) => place),
  };
}

const toWord = (characters: Character[]): Word => ({
  text: inSpokenOrder(characters.map(({ text }) => text).join('')),
  confidence: meanBy(characters, ({ score }) => score),
  start: characters[0]!.place - HALF_CHARACTER,
  end: characters.at(-1)!.place + HALF_CHARACTER,
});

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
