import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';

const POLL_MS = 250;

/**
 * Keeps other processes off `file` during `work`. The lock of a process that
 * died goes stale within seconds; `held` aborts if that happens to this one.
 */
export async function whileLocked(
  file: string,
  signal: AbortSignal,
  work: (held: AbortSignal) => Promise<void>,
) {
  await mkdir(path.dirname(file), { recursive: true });
  const lost = new AbortController();
  const unlock = await acquire(file, signal, error => lost.abort(error));
  try {
    await work(AbortSignal.any([signal, lost.signal]));
  } finally {
    if (!lost.signal.aborted) {
      await unlock();
    }
  }
}

// The library's own retries can't be cancelled, and would outwait a read-only folder too.
async function acquire(
  file: string,
  signal: AbortSignal,
  onCompromised: (error: Error) => void,
) {
  for (;;) {
    try {
      return await lockfile.lock(file, { realpath: false, onCompromised });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') {
        throw error;
      }
      await sleep(POLL_MS, undefined, { signal });
    }
  }
}
