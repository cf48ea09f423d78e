import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The path of a file in the models' test/ folder, which is made once and appears only when whole. */
export async function derivedFile(
  modelsFolder: string,
  name: string,
  make: () => Promise<Iterable<Uint8Array>>,
) {
  const file = path.join(modelsFolder, 'test', name);
  if (!existsSync(file)) {
    const partial = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    try {
      await writeFile(partial, await make());
      await rename(partial, file);
    } finally {
      await rm(partial, { force: true });
    }
  }
  return file;
}
