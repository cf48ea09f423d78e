import type { Token } from 'node-llama-cpp';
import type { Lane } from './lane';

/** The prompt tokens read in one step, and so the longest that another engine waits. */
export const STEP_TOKENS = 32;
/** llama.cpp's fast kernels take rows in fours, and leave the rest to slow ones. */
const ROW_GROUP = 4;

/**
 * How many tokens each busy lane takes in the next step, given how many it has
 * before it can write (one, for a lane that is writing).
 *
 * Only the last lane may both read and write in a step. Otherwise llama.cpp
 * gives the lanes' results out of order, the library's sampling threads race to
 * sort them, and one reply gets another's token.
 */
export function planStep(pending: number[]) {
  const readers = pending.filter(count => count > 1).length;
  const groups = Math.max(1, Math.floor(STEP_TOKENS / ROW_GROUP / readers));
  // Beside lanes that write, a slice's first token goes into their pass.
  const slice = groups * ROW_GROUP + (readers < pending.length ? 1 : 0);
  return pending.map((count, index) => {
    const isLast = index === pending.length - 1;
    return count === 1 ? 1 : Math.min(slice, isLast ? count : count - 1);
  });
}

/**
 * A conversation goes back to its own lane, or else to an empty one. Failing
 * that, it takes the oldest of those that hold a useful start of its prompt.
 */
export function laneForConversation(free: Lane[], prompt: Token[]) {
  const lossless = free.filter(lane => lane.isContinuedBy(prompt));
  if (lossless.length > 0) {
    return lossless.sort((a, b) => b.holds(prompt) - a.holds(prompt))[0];
  }
  const toRead = (lane: Lane) => prompt.length - lane.holds(prompt);
  const least = Math.min(...free.map(toRead));
  return free
    .filter(lane => toRead(lane) <= 2 * least)
    .sort((a, b) => a.lastUsed - b.lastUsed)[0];
}
