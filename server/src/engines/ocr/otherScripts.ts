import { chunk, maxBy, sortBy, sumBy, union, zip } from 'es-toolkit';
import type { Alphabet } from './alphabets';
import { lengthOf } from './box';
import { mend, mendDoubtfulWords } from './mend';
import type { Scan } from './scan';
import type { Reading } from './types';
import { LEGIBLE, qualityOf, SURE, textOf } from './words';

/** A line as the main reader saw it, and the best that any reader has made of it. */
interface Entry {
  main: Reading;
  best: Reading;
}

interface Attempt {
  entry: Entry;
  alphabet: Alphabet;
  reading: Reading;
  quality: number;
  /** Quality, less what a few letters could have scored by chance. */
  evidence: number;
}

/** The evidence that shows a script to be in the photo, and that which ends the search at once. */
const CONVINCING = 0.84;
const CONCLUSIVE = 0.91;
/** What one letter's quality may owe to chance. */
const CHANCE = 0.2;

/** A second try crops closer, which often leaves out what spoiled the first. */
const CLOSER = 0.8;

/**
 * Gives the lines that the main reader got wrong to the readers of other scripts:
 * first that of the user's language, then whichever reads a doubtful line best.
 */
export async function readOtherScripts(lines: Reading[], scan: Scan) {
  const entries = lines.map(main => ({ main, best: main }));
  const untried = new Set(scan.alphabets);
  const adopt = (alphabet: Alphabet) => {
    untried.delete(alphabet);
    return reread(entries, alphabet, scan);
  };

  if (scan.hinted) {
    await adopt(scan.hinted);
  }
  let misses = 0;
  for (const entry of sortBy(entries, [searchValue]).reverse()) {
    if (misses >= searchesFor(entries) * (untried.size - 1)) {
      break;
    }
    const candidates = candidatesFor(entry, [...untried]);
    const alphabet = await identify(entry, candidates, scan);
    if (alphabet) {
      await adopt(alphabet);
    } else {
      misses += candidates.length;
    }
  }
  return entries.map(entry => entry.best);
}

/** A search that finds nothing costs a pass of every reader, so the more is read the fewer a photo gets. */
function searchesFor(entries: Entry[]) {
  const sure = entries.filter(({ best }) => qualityOf(best) >= SURE);
  const length = (some: Entry[]) =>
    sumBy(some, ({ main }) => lengthOf(main.box));
  const hasOtherScript = sure.some(({ best, main }) => best !== main);
  if (hasOtherScript && length(sure) > length(entries) * 0.8) {
    return 0;
  }
  return sure.length > 0 ? 1 : 2;
}

/** A short line must be mostly unread, since icons read poorly too. */
function looksForeign(line: Reading) {
  const length = lengthOf(line.box);
  return qualityOf(line) < (length > 3 ? 0.86 : 1 - 1.2 / length);
}

/** A few words are enough to tell a script, and a longer line only takes longer. */
const searchValue = ({ best }: Entry) =>
  (1.1 - qualityOf(best)) *
  Math.min(lengthOf(best.box), 5 - lengthOf(best.box) / 50);

function candidatesFor({ main, best }: Entry, untried: Alphabet[]) {
  const shown = untried.filter(
    ({ showsIn }) => best === main && showsIn?.(textOf(main.words)),
  );
  // The main reader gets most of a line in any Latin alphabet.
  const foreign = untried.filter(({ script }) => script !== 'Latin');
  return looksForeign(best) ? union(shown, foreign) : shown;
}

async function identify(entry: Entry, candidates: Alphabet[], scan: Scan) {
  const attempts: Attempt[] = [];
  for (const some of chunk(candidates, scan.lanes)) {
    attempts.push(...(await attempt([entry], some, scan)));
    if (attempts.some(({ evidence }) => evidence >= CONCLUSIVE)) {
      break;
    }
  }
  const convincing = attempts.filter(({ evidence }) => evidence >= CONVINCING);
  return maxBy(convincing, ({ evidence }) => evidence)?.alphabet;
}

async function reread(entries: Entry[], alphabet: Alphabet, scan: Scan) {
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
    return qualityOf(best) < CONCLUSIVE;
  }
  const text = textOf(main.words);
  return (
    main.skipped > 0 ||
    main.words.some(word => word.confidence < SURE) ||
    // A strange script comes out as strange letters.
    /[^\P{L}a-z]/iu.test(text) ||
    passesFor?.(text)
  );
}

function keepBetter(attempts: Attempt[]) {
  for (const { entry, reading, quality, evidence } of attempts) {
    // The main reader is as confident of lookalikes as of its own letters.
    const ceiling = entry.best === entry.main ? CONVINCING : 1;
    if (
      evidence >= LEGIBLE &&
      quality > Math.min(ceiling, qualityOf(entry.best))
    ) {
      entry.best = { ...reading, box: entry.main.box };
    }
  }
}

async function attempt(
  entries: Entry[],
  alphabets: Alphabet[],
  scan: Scan,
  cropping = 1,
): Promise<Attempt[]> {
  const tasks = entries.flatMap(entry =>
    alphabets.map(alphabet => ({
      entry,
      alphabet,
      box: { ...entry.main.box, height: entry.main.box.height * cropping },
    })),
  );
  return zip(tasks, await scan.read(tasks)).map(
    ([{ entry, alphabet }, own]) => {
      const reading = mend(own, entry.main.words, alphabet);
      const letters = sumBy(reading.words, ({ text }) =>
        alphabet.letters.test(text)
          ? text.replace(/[^\p{L}\p{M}]/gu, '').length
          : 0,
      );
      const quality = qualityOf(reading);
      return {
        entry,
        alphabet,
        reading,
        quality,
        evidence: quality - CHANCE / letters,
      };
    },
  );
}
