import { sumBy, zip } from 'es-toolkit';
import type { Alphabet } from '../alphabets';
import type { Scan } from '../scan';
import type { Reading, Word } from '../types';
import { qualityOf, SURE } from '../words';
import { mend } from './mend';

/** A line as the main reader saw it, and the best that any reader has made of it. */
export interface Entry {
  main: Reading;
  best: Reading;
}

export interface Attempt {
  entry: Entry;
  alphabet: Alphabet;
  reading: Reading;
  /** The reading's quality, less what so few letters could have scored by luck. */
  evidence: number;
}

/** The evidence that shows a script to be in the photo, and that which rules out the others. */
export const CONVINCING = 0.84;
export const CONCLUSIVE = 0.9;
const LUCK_OF_ONE_LETTER = 0.2;

/** Reads each line as each alphabet, in a box `cropping` times as high. */
export async function attempt(
  entries: Entry[],
  alphabets: Alphabet[],
  scan: Scan,
  cropping = 1,
): Promise<Attempt[]> {
  const tasks = entries.flatMap(entry => {
    const box = { ...entry.main.box, height: entry.main.box.height * cropping };
    return alphabets.map(alphabet => ({ entry, alphabet, box }));
  });
  return zip(tasks, await scan.read(tasks)).map(
    ([{ entry, alphabet }, own]) => {
      const reading = mend(own, entry.main.words, alphabet);
      return {
        entry,
        alphabet,
        reading,
        evidence: evidenceOf(reading, alphabet),
      };
    },
  );
}

/** A Korean syllable counts as the two or three letters that it is made of. */
const luckOf = (words: Word[]) =>
  LUCK_OF_ONE_LETTER /
  sumBy(
    words,
    ({ text }) => text.normalize('NFD').replace(/[^\p{L}\p{M}]/gu, '').length,
  );

function evidenceOf(reading: Reading, { letters }: Alphabet) {
  const own = reading.words.filter(({ text }) => letters.test(text));
  // One foreign name spoils a line, so its best words count too, though picking them takes more luck.
  const sure = own.filter(({ confidence }) => confidence >= SURE);
  return Math.max(
    qualityOf(reading) - luckOf(own),
    qualityOf({ ...reading, words: sure }) - 5 * luckOf(sure),
  );
}
