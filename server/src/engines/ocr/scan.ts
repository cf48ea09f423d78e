import { chunk } from 'es-toolkit';
import type { CpuShare, MediaOptions } from '../types';
import { isAlphabetOf, type Alphabet } from './alphabets';
import type { Readers } from './readers';
import type { Box, Picture, Reading } from './types';

interface Task {
  box: Box;
  alphabet: Alphabet;
}

/** The readers at work on one photo. */
export interface Scan {
  /** Those that the main reader can't read, and among them that of the user's language. */
  alphabets: Alphabet[];
  hinted?: Alphabet;
  /** How many tasks run at once. */
  lanes: number;
  /** A task that was done before costs nothing. */
  read(tasks: Task[]): Promise<Reading[]>;
}

const keyOf = ({ box, alphabet }: Task) => JSON.stringify([box, alphabet.data]);

export function createScan(
  photo: Picture,
  { alphabets, readerOf }: Readers,
  cpu: CpuShare,
  { lang, signal }: MediaOptions,
): Scan {
  const done = new Map<string, Reading>();

  async function run(task: Task) {
    done.set(keyOf(task), await readerOf(task.alphabet, lang)(photo, task.box));
  }

  return {
    alphabets,
    hinted: lang && alphabets.find(alphabet => isAlphabetOf(alphabet, lang)),
    lanes: cpu.threads,
    async read(tasks) {
      const fresh = tasks.filter(task => !done.has(keyOf(task)));
      for (const batch of chunk(fresh, cpu.threads)) {
        await cpu.turn(() => Promise.all(batch.map(run)), signal);
      }
      return tasks.map(task => done.get(keyOf(task))!);
    },
  };
}
