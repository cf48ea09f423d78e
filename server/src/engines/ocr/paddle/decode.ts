import { isRightToLeft } from '@wayword/contract/scripts';
import { meanBy } from 'es-toolkit';
import type { Word } from '../types';

interface Character {
  text: string;
  score: number;
  frame: number;
}

/** A character is reported at its middle, and reaches about this many line heights each way. */
const HALF_CHARACTER = 0.2;

/**
 * Turns a reader's scores, a row for each frame along the line, into words.
 * Symbol 0 is the blank, and a symbol held over several frames counts once.
 */
export function decodeWords(
  scores: Float32Array,
  symbols: string[],
  lineLength: number,
): Word[] {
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
    if (text === ' ') {
      words.push([]);
    } else if (symbol > 0 && symbol === previous) {
      word.at(-1)!.score = Math.max(word.at(-1)!.score, row[symbol]!);
    } else if (symbol > 0) {
      word.push({ text, score: row[symbol]!, frame });
    }
    previous = symbol;
  }

  const place = ({ frame }: Character) => ((frame + 0.5) / frames) * lineLength;
  return words
    .filter(word => word.length > 0)
    .map(word => ({
      text: inSpokenOrder(word.map(({ text }) => text).join('')),
      confidence: meanBy(word, ({ score }) => score),
      start: place(word[0]!) - HALF_CHARACTER,
      end: place(word.at(-1)!) + HALF_CHARACTER,
    }));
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
