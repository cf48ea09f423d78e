import { readFile } from 'node:fs/promises';
import { clamp } from 'es-toolkit';
import { parse } from 'yaml';
import { lengthOf } from '../box';
import type { ReaderFiles } from '../models';
import { crop } from '../picture';
import type { LineReader } from '../types';
import { decodeLine } from './decode';
import { openModel } from './session';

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
    const width = clamp(
      Math.round(lengthOf(box) * HEIGHT * SQUEEZE),
      HEIGHT / 2,
      WIDEST,
    );
    const { scores, dims } = await run(crop(photo, box, HEIGHT, width));
    if (dims[2] !== symbols.length) {
      throw new Error(`${files.config} does not belong to ${files.model}.`);
    }
    return decodeLine(scores, symbols, box);
  };
}
