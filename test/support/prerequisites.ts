import { describe, it } from 'vitest';
import { findProgram, type Prerequisite } from './findProgram';

/** A suite that is skipped by name where a program is missing, and fails for that in CI. */
export function describeWith(
  needs: Prerequisite[],
  title: string,
  suite: () => void,
) {
  const missing = needs.filter(name => !findProgram(name));
  const reason = `needs ${missing.join(' and ')}`;
  if (missing.length === 0) {
    describe(title, suite);
    return;
  }
  it(title, context => {
    if (process.env.CI) {
      throw new Error(reason);
    }
    console.warn(`Skipped "${title}": ${reason}`);
    context.skip(reason);
  });
}
