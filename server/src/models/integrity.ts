import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ModelFile } from './types';

/** Zero for a file that is not there. */
export const sizeOf = (file: string) =>
  stat(file).then(
    ({ size }) => size,
    () => 0,
  );

export async function hasHash(file: string, { sha256 }: ModelFile) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, { highWaterMark: 1 << 20 }), hash);
  return hash.digest('hex') === sha256;
}

const stampPath = (file: string) => `${file}.checked`;

/** Any write to the file changes this, even one that restores its date. */
async function stampOf(file: string, { sha256 }: ModelFile) {
  const { mtimeMs, ctimeMs } = await stat(file);
  return `${sha256} ${mtimeMs} ${ctimeMs}`;
}

export async function markIntact(file: string, model: ModelFile) {
  // A read-only folder works too: its files are just hashed at every start.
  await writeFile(stampPath(file), await stampOf(file, model)).catch(() => {});
}

/** Hashes the file only if it has changed since it last passed. */
export async function isIntact(file: string, model: ModelFile) {
  if ((await sizeOf(file)) !== model.bytes) {
    return false;
  }
  const stamp = await readFile(stampPath(file), 'utf8').catch(() => '');
  if (stamp === (await stampOf(file, model))) {
    return true;
  }
  const intact = await hasHash(file, model);
  if (intact) {
    await markIntact(file, model);
  }
  return intact;
}
