import type { Token } from 'node-llama-cpp';
import type { Lane } from './lane';

/** The prompt tokens read in one step, and so the longest that another engine waits. */
export const STEP_TOKENS = 32;
/** llama.cpp's fast kernels take rows in fours, and leave the rest to slow ones. */
const ROW_GROUP = 4;

/** How many tokens of its prompt each of the `busy` lanes may read in the next step. */
export function sliceSize(busy: Pick<Lane, 'unread'>[]) {
  const readers = busy.filter(lane => lane.unread > 0).length;
  const groups = Math.floor(STEP_TOKENS / ROW_GROUP / Math.max(1, readers));
  // Beside lanes that write, a slice's first token goes into their pass.
  return Math.max(1, groups) * ROW_GROUP + (readers < busy.length ? 1 : 0);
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
