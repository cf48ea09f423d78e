import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'vitest';

const PROGRAMS = {
  chromium: ['chromium', 'chromium-browser', 'google-chrome'],
  pip: ['pip3', 'pip'],
  'espeak-ng': ['espeak-ng'],
  'llama-server': ['llama-server'],
};
type Prerequisite = keyof typeof PROGRAMS;

/** A setting such as CHROMIUM_PATH names a program that is not on PATH. */
export function findProgram(name: Prerequisite) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env[`${name.toUpperCase().replace('-', '_')}_PATH`] ??
    PROGRAMS[name]
      .flatMap(program => folders.map(folder => path.join(folder, program)))
      .find(existsSync)
  );
}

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
