import { chunk, meanBy, memoize } from 'es-toolkit';
import type { Page, Word as Part } from 'tesseract.js';
import type { LineReader, Word } from '../types';
import { reorder } from '../words';
import { cutLine } from './cutLine';
import { respell } from './spelling';
import { openWorker } from './worker';

/** Each worker holds its own copy of the language's data. */
const MOST_WORKERS = 2;
/** In line heights. A box with more than this left bare held something that was not taken for ink. */
const WIDEST_MARGINS = 2;

/** A second worker starts only when lines are asked for together. */
export function createTesseractReader(data: string): LineReader {
  const workerFor = memoize((_lane: number) => openWorker(data));
  let underWay = 0;

  return async (photo, box) => {
    const line = cutLine(photo, box);
    if (!line) {
      return { box, words: [], skipped: 1 };
    }
    const { print, placeOf } = line;
    const bare = box.width - (placeOf(print.width) - placeOf(0));
    try {
      const recognize = await workerFor(underWay++ % MOST_WORKERS);
      return {
        box,
        words: wordsOn(await recognize(print), placeOf),
        skipped: bare > WIDEST_MARGINS * box.height ? bare / box.width : 0,
      };
    } finally {
      underWay--;
    }
  };
}

function wordsOn(page: Page, placeOf: (x: number) => number): Word[] {
  // In Korean and Thai these are single characters; only the page's text has the spaces right.
  const parts = (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(({ words }) => words);

  // In sans-serif type it takes the word "I" for a bar.
  const line = page.text.replace(/\|(?= [a-z])/g, 'I');
  const words = (line.match(/\S+/g) ?? []).map(text => {
    let length = 0;
    const last = parts.findIndex(
      part => (length += part.text.trim().length) >= text.length,
    );
    const own = parts.splice(0, last + 1 || parts.length);
    return {
      text: respell(text),
      confidence: confidenceIn(own, text),
      start: placeOf(own[0]?.bbox.x0 ?? 0),
      end: placeOf(own.at(-1)?.bbox.x1 ?? 0),
    };
  });

  // A word's bounds often run on to the end of the line.
  return reorder(words).map((word, index, all) => {
    const next = all[index + 1]?.start ?? Infinity;
    return next > word.start
      ? { ...word, end: Math.min(word.end, next) }
      : word;
  });
}

/**
 * On PP-OCR's scale: tesseract gives a good word 90 and nonsense up to 40, where
 * that gives 0.97 and up to 0.75. It rates a word by its worst character, so
 * characters that come singly are rated in groups as long as a word.
 */
function confidenceIn(parts: Part[], text: string) {
  // Its Thai is also far too sure of itself on other scripts.
  const [size, power] = /\p{sc=Thai}/u.test(text) ? [6, 2] : [2, 1];
  const rating = meanBy(chunk(parts, size), group =>
    Math.min(...group.map(part => part.confidence / 100)),
  );
  return 0.55 + 0.46 * (rating || 0) ** power;
}
