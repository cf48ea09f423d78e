import { readFile } from 'node:fs/promises';
import { clamp } from 'es-toolkit';
import { parse } from 'yaml';
import { lengthOf } from '../box';
import type { ReaderFiles } from '../models';
import { crop } from '../picture';
import type { LineReader } from '../types';
import { decodeLine } from './decode';
import { openModel } from './session';
import { skippedShare } from './skipped';

const PLANES = Array(3).fill({ mean: 0.5, deviation: 0.5 });
const HEIGHT = 48;
const WIDEST = 3200;
/** Time goes by width, and a line reads as well a little narrower. */
const SQUEEZE = 0.85;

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

  return async (photo, box) => {
    const length = lengthOf(box);
    const width = clamp(
      Math.round(length * HEIGHT * SQUEEZE),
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
  };
}
