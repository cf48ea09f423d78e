import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { sizeOf } from './integrity';

const FRUITLESS_TRIES = 3;
const PAUSE_MS = 400;

interface Download {
  url: string;
  to: string;
  bytes: number;
  signal: AbortSignal;
  onBytes: (bytesSoFar: number) => void;
}

/** An answer that asking again would not change. */
class Refusal extends Error {}

/** Completes the file `to`, and resumes for as long as each try gets further. */
export async function download(task: Download) {
  let furthest = await sizeOf(task.to);
  let fruitless = 0;
  while (furthest < task.bytes) {
    const failure = await append(task).then(
      () => new Error('the file ended early'),
      // fetch keeps the reason, such as an unknown host, in `cause`.
      (error: Error) =>
        error.cause instanceof Error && error.cause.message
          ? error.cause
          : error,
    );
    const size = await sizeOf(task.to);
    fruitless = size > furthest ? 0 : fruitless + 1;
    furthest = Math.max(size, furthest);
    if (failure instanceof Refusal || fruitless === FRUITLESS_TRIES) {
      throw failure;
    }
    await sleep(PAUSE_MS * fruitless, undefined, { signal: task.signal });
  }
}

async function append({ url, to, bytes, signal, onBytes }: Download) {
  const start = await sizeOf(to);
  const { ok, status, body } = await fetch(url, {
    signal,
    headers: start > 0 ? { range: `bytes=${start}-` } : {},
  });
  if (!ok || !body) {
    await body?.cancel();
    const Failure = status >= 500 || status === 429 ? Error : Refusal;
    throw new Failure(`the hub answered ${status}`);
  }

  // A hub that ignores the range sends the whole file.
  const resumed = status === 206;
  async function* counted(chunks: AsyncIterable<Uint8Array>) {
    let size = resumed ? start : 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > bytes) {
        throw new Refusal('the hub sent a larger file than the pinned one');
      }
      yield chunk;
      onBytes(size);
    }
  }
  await writeFile(to, counted(body), { flag: resumed ? 'a' : 'w' });
}
