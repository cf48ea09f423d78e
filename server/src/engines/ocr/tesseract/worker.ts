import { createRequire } from 'node:module';
import path from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';
import type { Print } from './print';

/** These get a space after every character unless told not to; Arabic loses its spaces if told so. */
const SPLIT_BY_CHARACTER = ['kor', 'tha', 'jpn', 'chi_sim'];

/** `data` names one of the installed @tesseract.js-data packages. */
export async function openWorker(data: string) {
  const entry = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${data}`,
  );
  const worker = await createWorker(data, OEM.LSTM_ONLY, {
    // By default it downloads from a CDN and keeps a copy in the working directory.
    langPath: path.join(entry, '..', '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job rejects; with no handler it would end the process too.
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    // It would read each doubtful line again as a negative, but a print is never one.
    tessedit_do_invert: '0',
    preserve_interword_spaces: SPLIT_BY_CHARACTER.includes(data) ? '1' : '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return async (line: Print) =>
    (await worker.recognize(asPgm(line), {}, { blocks: true })).data;
}

/** A file that costs nothing to write or to read. */
const asPgm = ({ ink, width, height }: Print) =>
  Buffer.concat([
    Buffer.from(`P5\n${width} ${height}\n255\n`),
    new Uint8Array(ink).map(level => 255 - level),
  ]);
