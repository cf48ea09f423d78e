import { describe, expect, it } from 'vitest';
import {
  laneForConversation,
  planStep,
} from '../../../server/src/engines/language/local/plan';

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

describe('a conversation of 110 tokens', () => {
  const lane = (held, lastUsed, continued = false) => ({
    holds: () => held,
    isContinuedBy: () => continued,
    lastUsed,
  });
  const [stale, older, newer] = [lane(2, 1), lane(100, 2), lane(102, 3)];
  const [empty, own] = [lane(0, 0, true), lane(105, 4, true)];

  it.each([
    ['its own lane', [empty, newer, own], 0, own],
    ["an empty lane before another's", [newer, empty], 0, empty],
    ['the oldest lane with a useful start', [stale, newer, older], 0, older],
    [
      'the oldest of all when that start can be copied',
      [newer, older, stale],
      100,
      stale,
    ],
  ])('takes %s', (_, free, shared, expected) => {
    expect(
      laneForConversation(free, {
        prompt: Array(110),
        instruction: Array(shared),
      }),
    ).toBe(expected);
  });
});
