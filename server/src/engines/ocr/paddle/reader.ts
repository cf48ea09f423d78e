import { readFile } from 'node:fs/promises';
import { clamp } from 'es-toolkit';
import { parse } from 'yaml';
import { lengthOf } from '../box';
import type { ReaderFiles } from '../models';
import { crop } from '../picture';
import type { Box, LineReader, Picture } from '../types';
import { SURE, textOf } from '../words';
import { decodeLine } from './decode';
import { openModel } from './session';
import { skippedShare } from './skipped';

const PLANES = Array(3).fill({ mean: 0.5, deviation: 0.5 });
const HEIGHT = 48;
const WIDEST = 3200;
/** Time goes by width, and a line reads as well a little narrower. */
const SQUEEZE = 0.85;
/** Type with more characters than this to a line height may need widening instead. */
const CONDENSED = 3;
const WIDEN = 1.3;

/** Any of PP-OCR's recognisers: they differ only in weights and characters. */
export async function openPaddleReader(
  files: ReaderFiles,
  threads: number,
): Promise<LineReader> {
  // The failsafe schema keeps characters such as 0 and ~ as text.
  const config = parse(await readFile(files.config, 'utf8'), {
    schema: 'failsafe',
  });
  const symbols: string[] = ['', ...config.PostProcess.character_dict, ' '];
  const run = await openModel(files.model, threads, PLANES);

  async function read(photo: Picture, box: Box, stretch: number) {
    const length = lengthOf(box);
    const width = clamp(
      Math.round(length * HEIGHT * stretch),
      HEIGHT / 2,
      WIDEST,
    );
    const line = crop(photo, box, HEIGHT, width);
    const { scores, dims } = await run(line);
    if (dims[2] !== symbols.length) {
      throw new Error(`${files.config} does not belong to ${files.model}.`);
    }
    const { words, places } = decodeLine(scores, symbols, length);
    return {
      box,
      words: words.map(word => ({
        ...word,
        start: word.start * box.height,
        end: word.end * box.height,
      })),
      skipped: skippedShare(line, places, length),
    };
  }

  return async (photo, box) => {
    const reading = await read(photo, box, SQUEEZE);
    const isCondensed =
      textOf(reading.words).length > lengthOf(box) * CONDENSED;
    const isDoubted = reading.words.some(word => word.confidence < SURE);
    return isCondensed && isDoubted ? read(photo, box, WIDEN) : reading;
  };
}
