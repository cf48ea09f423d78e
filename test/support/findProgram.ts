import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAMS = {
  chromium: ['chromium', 'chromium-browser', 'google-chrome'],
  pip: ['pip3', 'pip'],
  'espeak-ng': ['espeak-ng'],
  'llama-server': ['llama-server'],
};
export type Prerequisite = keyof typeof PROGRAMS;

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
