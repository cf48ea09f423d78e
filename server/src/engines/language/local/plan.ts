import type { Lane } from './lane';
import type { Work } from './task';

/** The prompt tokens read in one step, and so the longest that another engine waits. */
export const STEP_TOKENS = 32;
/** llama.cpp's fast kernels take rows in fours, and leave the rest to slow ones. */
const ROW_GROUP = 4;

/** Lanes that each take in `count` tokens. */
interface Batch<T> {
  lanes: T[];
  count: number;
}

/**
 * The batches of the next step. Short prompts are read first, so that their
 * replies are written together, but a long one doesn't hold up the others.
 *
 * All lanes of a batch take the same count. Otherwise llama.cpp gives their
 * results out of order, the library's sampling threads race to sort them, and
 * one reply gets another's token.
 */
export function planStep<T extends Pick<Lane, 'pending'>>(
  busy: T[],
): Batch<T>[] {
  const readers = busy.filter(lane => lane.pending > 1);
  const writing = { lanes: busy.filter(lane => lane.pending === 1), count: 1 };
  if (readers.length === 0) {
    return [writing];
  }
  const pending = readers.map(lane => lane.pending);
  const share = Math.floor(STEP_TOKENS / readers.length);
  const slice = share - (share % ROW_GROUP) || share;
  const reading = { lanes: readers, count: Math.min(slice, ...pending) };
  return Math.max(...pending) > STEP_TOKENS ? [writing, reading] : [reading];
}

/**
 * A conversation goes back to its own lane, or else to an empty one. Failing
 * that, it takes the oldest of those that hold a useful start of its prompt.
 */
export function laneForConversation(
  free: Lane[],
  { prompt, instruction }: Work,
) {
  const lossless = free.filter(lane => lane.isContinuedBy(prompt));
  if (lossless.length > 0) {
    return lossless.sort((a, b) => b.holds(prompt) - a.holds(prompt))[0];
  }
  const toRead = (lane: Lane) =>
    prompt.length - Math.max(lane.holds(prompt), instruction.length);
  const least = Math.min(...free.map(toRead));
  return free
    .filter(lane => toRead(lane) <= 2 * least)
    .sort((a, b) => a.lastUsed - b.lastUsed)[0];
}
