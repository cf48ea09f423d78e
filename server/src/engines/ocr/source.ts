import type { OcrReply } from '@wayword/contract/api';
import type { ModelStore } from '../../models/types';
import { isolate } from '../isolate';
import type { CpuShare, EngineSource, TextReader } from '../types';
import {
  DETECTOR,
  MAIN_READER,
  SCRIPT_READERS,
  type PaddleFiles,
  type PinnedReader,
} from './models';

const ENTRY = new URL('./process.ts', import.meta.url);

/** With no files, tesseract.js works alone. */
export async function loadTextReader(
  files: PaddleFiles | undefined,
  cpu: CpuShare,
): Promise<TextReader> {
  const { run, dispose } = await isolate<typeof files, OcrReply>(
    ENTRY,
    files,
    cpu,
  );
  return { read: run, dispose };
}

async function fetchReader(models: ModelStore, pinned: PinnedReader) {
  const [model, config] = await models.fetch(pinned);
  return { model, config };
}

function fallbackFor(files: PaddleFiles | undefined, cause: Error) {
  if (!files) {
    return {
      model: 'tesseract.js',
      reason: `Without PP-OCR, only plain print can be read. ${cause.message}`,
    };
  }
  const missing = [...SCRIPT_READERS.keys()].filter(
    script => !files.scriptReaders[script],
  );
  return {
    model: 'PP-OCRv6 small and tesseract.js',
    reason: `Text in ${new Intl.ListFormat('en').format(missing)} is read less well. ${cause.message}`,
  };
}

/** PP-OCR from the hub. tesseract.js, which ships with the server, fills in for what can't be had. */
export const ocrSource = (): EngineSource<TextReader> => ({
  model: 'PP-OCRv6 small, PP-OCRv5 script readers and tesseract.js',
  async prepare(models) {
    let files: PaddleFiles | undefined;
    const load = (cpu: CpuShare) => loadTextReader(files, cpu);
    try {
      const [detector] = await models.fetch([DETECTOR]);
      const reader = await fetchReader(models, MAIN_READER);
      files = { detector, reader, scriptReaders: {} };
      for (const [script, pinned] of SCRIPT_READERS) {
        files.scriptReaders[script] = await fetchReader(models, pinned);
      }
      return { load };
    } catch (cause) {
      return { load, fallback: fallbackFor(files, cause as Error) };
    }
  },
});
