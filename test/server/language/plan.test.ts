import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  planStep,
  STEP_TOKENS,
} from '../../../server/src/engines/language/local/plan';

const forAnyLanes = check =>
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 40 })), {
        maxLength: 8,
      }),
      pending => check(pending, planStep(pending)),
    ),
    { seed: 1, numRuns: 500 },
  );

describe('a step', () => {
  it('moves every lane forward within one batch', () => {
    forAnyLanes((pending, counts) => {
      expect(
        counts.every((count, at) => count >= 1 && count <= pending[at]),
      ).toBe(true);
      expect(counts.reduce((sum, count) => sum + count, 0)).toBeLessThanOrEqual(
        STEP_TOKENS + pending.length,
      );
    });
  });

  it('lets only the last lane both read and write', () => {
    forAnyLanes((pending, counts) => {
      expect(
        counts
          .slice(0, -1)
          .filter((count, at) => count > 1 && count === pending[at]),
      ).toEqual([]);
    });
  });

  it('reads a lone phrase and starts its reply at once', () => {
    expect(planStep([9])).toEqual([9]);
  });
});
