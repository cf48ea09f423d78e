import type { EngineName } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';

/** Each engine's part of the queue, so that a rush on one leaves room for the others. */
const PARTS: Record<EngineName, number> = {
  translate: 1 / 2,
  ocr: 1 / 6,
  transcribe: 1 / 6,
  tutor: 1 / 6,
};

/** Runs `work` in a place of the queue, or throws `busy` at once if there is none. */
export type Queue = <T>(
  engine: EngineName,
  work: () => Promise<T>,
) => Promise<T>;

/** Bounds the requests under way. They then share the CPU in turns, a step at a time. */
export function createQueue(size: number): Queue {
  const taken = { translate: 0, ocr: 0, transcribe: 0, tutor: 0 };
  return async (engine, work) => {
    if (taken[engine] >= Math.floor(size * PARTS[engine])) {
      throw new ApiError('busy', 'The server is busy. Try again in a moment.');
    }
    taken[engine]++;
    try {
      return await work();
    } finally {
      taken[engine]--;
    }
  };
}
