import type { Slot, Task } from './slot';

/** The most tokens in one step, and so the longest that an abort or another engine waits. */
export const STEP_TOKENS = 32;

export function chooseSlot(free: Slot[], { prompt, instruction }: Task) {
  if (instruction.length > 0) {
    return free[0];
  }
  const lossless = free.filter(slot => slot.isContinuedBy(prompt));
  const candidates = lossless.length > 0 ? lossless : free;
  const toRead = (slot: Slot) => prompt.length - slot.holds(prompt);
  const least = Math.min(...candidates.map(toRead));
  return candidates
    .filter(slot => toRead(slot) <= 2 * least)
    .sort((a, b) => a.lastUsed - b.lastUsed)[0];
}

/** How many tokens each slot takes in the next step. */
export function planStep(slots: Slot[]): number[] {
  const reader = slots.find(slot => slot.unread > 0);
  return slots.map(slot => {
    if (reader) {
      return slot === reader ? Math.min(slot.unread, STEP_TOKENS) : 0;
    }
    return slot.task ? 1 : 0;
  });
}
