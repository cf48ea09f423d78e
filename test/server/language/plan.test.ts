import { describe, expect, it } from 'vitest';
import { planStep } from '../../../server/src/engines/language/local/plan';

/** Each batch as its lanes' pending tokens, and the count that they take. */
const plan = (...counts) =>
  planStep(counts.map(pending => ({ pending }))).map(({ lanes, count }) => [
    lanes.map(lane => lane.pending),
    count,
  ]);

describe('a step', () => {
  it('writes a token of every reply in one batch', () => {
    expect(plan(1, 1, 1)).toEqual([[[1, 1, 1], 1]]);
  });

  it('reads a lone phrase at once', () => {
    expect(plan(9)).toEqual([[[9], 9]]);
  });

  it('reads short prompts side by side before any reply goes on', () => {
    expect(plan(20, 1, 7)).toEqual([[[20, 7], 7]]);
    expect(plan(20, 20, 20)).toEqual([[[20, 20, 20], 8]]);
  });

  it('keeps replies going while it reads a long prompt in slices', () => {
    expect(plan(1, 2000)).toEqual([
      [[1], 1],
      [[2000], 32],
    ]);
  });
});
