import type { Alphabet } from '../alphabets';
import type { Scan } from '../scan';
import { LEGIBLE, qualityOf, SURE, textOf } from '../words';
import { attempt, CONVINCING, type Attempt, type Entry } from './attempt';
import { mendDoubtfulWords } from './mend';

/** A second try crops closer, which often leaves out what spoiled the first. */
const CLOSER = 0.8;

/** Now that the photo is known to hold an alphabet, gives its reader every line that could be in it. */
export async function reread(entries: Entry[], alphabet: Alphabet, scan: Scan) {
  const doubtful = entries.filter(entry => mayBeIn(alphabet, entry));
  keepBetter(await attempt(doubtful, [alphabet], scan));
  const unsure = doubtful.filter(({ best }) => qualityOf(best) < SURE);
  keepBetter(await attempt(unsure, [alphabet], scan, CLOSER));
  for (const entry of doubtful.filter(({ best, main }) => best !== main)) {
    entry.best = await mendDoubtfulWords(entry.best, alphabet, scan);
  }
}

function mayBeIn({ passesFor }: Alphabet, { main, best }: Entry) {
  if (best !== main) {
    return qualityOf(best) < SURE;
  }
  const text = textOf(main.words);
  return (
    main.skipped > 0 ||
    main.words.length === 0 ||
    main.words.some(word => word.confidence < SURE) ||
    // A strange script comes out as strange letters.
    /[^\P{L}a-zA-Z]/u.test(text) ||
    passesFor?.(text)
  );
}

function keepBetter(attempts: Attempt[]) {
  for (const { entry, reading, evidence } of attempts) {
    // The main reader is as confident of lookalikes as of its own letters.
    const toBeat = Math.min(
      entry.best === entry.main ? CONVINCING : 1,
      qualityOf(entry.best),
    );
    if (evidence >= LEGIBLE && qualityOf(reading) > toBeat) {
      entry.best = { ...reading, box: entry.main.box };
    }
  }
}
