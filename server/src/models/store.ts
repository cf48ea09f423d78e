import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import envPaths from 'env-paths';
import { download } from './download';
import { hasHash, isIntact, markIntact, sizeOf } from './integrity';
import { whileLocked } from './lock';
import type { ModelFile, ModelStore } from './types';

export const DEFAULT_HUB = 'https://huggingface.co';
export const DEFAULT_FOLDER = path.join(
  envPaths('wayword', { suffix: '' }).cache,
  'models',
);

interface StoreOptions {
  folder?: string;
  hub?: string;
  signal?: AbortSignal;
  /** How much of one `fetch` has arrived, from 0 to 1. Called only while downloading. */
  onProgress?: (share: number) => void;
}

/**
 * Keeps each model file at `<folder>/<repo>/<file>`.
 *
 *     const [weights] = await createModelStore().fetch([WEIGHTS]);
 */
export function createModelStore({
  folder = DEFAULT_FOLDER,
  hub = DEFAULT_HUB,
  signal = new AbortController().signal,
  onProgress,
}: StoreOptions = {}): ModelStore {
  async function obtain(model: ModelFile, onBytes: (bytes: number) => void) {
    const target = path.join(folder, model.repo, model.file);
    // Someone who copies a file in by hand may leave out its subfolders.
    for (const place of [target, path.join(folder, path.basename(target))]) {
      if (await isIntact(place, model)) {
        return place;
      }
    }

    const url = `${hub}/${model.repo}/resolve/${model.revision}/${model.file}`;
    try {
      await whileLocked(target, signal, held =>
        install(model, target, to =>
          download({ url, to, bytes: model.bytes, signal: held, onBytes }),
        ),
      );
      return target;
    } catch (cause) {
      const note = (await sizeOf(target))
        ? ' The file that is there now is damaged or of another version.'
        : '';
      throw new Error(
        `Could not download ${url}: ${(cause as Error).message}. ` +
          `Start the server again to retry, or get the file another way and save it as ${target}.${note}`,
        { cause },
      );
    }
  }

  return {
    folder,
    async fetch(files) {
      const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
      const paths: string[] = [];
      let done = 0;
      for (const model of files) {
        paths.push(
          await obtain(model, bytes => onProgress?.((done + bytes) / total)),
        );
        done += model.bytes;
      }
      return paths as { [Index in keyof typeof files]: string };
    },
  };
}

/** Only a file with the right hash ever gets the name `target`. */
async function install(
  model: ModelFile,
  target: string,
  downloadTo: (file: string) => Promise<void>,
) {
  // Another process may have fetched it while this one waited for the lock.
  if (await isIntact(target, model)) {
    return;
  }
  const partial = `${target}.part`;
  // The first try resumes whatever was there, which may itself be damaged.
  for (let tries = 0; tries < 2; tries++) {
    await downloadTo(partial);
    if (await hasHash(partial, model)) {
      await rename(partial, target);
      return markIntact(target, model);
    }
    await rm(partial);
  }
  throw new Error('the file that arrived has the wrong hash');
}
