import { chunk, clamp, orderBy, partition, sortBy, union } from 'es-toolkit';
import type { Alphabet } from '../alphabets';
import { lengthOf } from '../box';
import type { Scan } from '../scan';
import type { Reading } from '../types';
import {
  isPoorlyRead,
  letterCount,
  qualityOf,
  sureShare,
  textOf,
} from '../words';
import {
  attempt,
  CONCLUSIVE,
  CONVINCING,
  type Attempt,
  type Entry,
} from './attempt';
import { reread } from './reread';

const CLEAR_LEAD = 0.15;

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
  let wasted = 0;
  for (const entry of sortBy(entries, [searchValue]).reverse()) {
    if (wasted >= passesToSpare(entries)) {
      break;
    }
    const candidates = candidatesFor(entry, [...untried]);
    const alphabet = await identify(entry, candidates, scan);
    if (alphabet) {
      await adopt(alphabet);
    } else {
      wasted += candidates.length;
    }
  }
  return entries.map(entry => entry.best);
}

/** A logo costs a pass of every reader, about eight. The more of a photo is read, the less it gets to waste. */
function passesToSpare(entries: Entry[]) {
  const share = sureShare(entries.map(entry => entry.best));
  if (share > 0.8 && entries.some(({ best, main }) => best !== main)) {
    return 0;
  }
  return share > 0.6 ? 6 : 14;
}

/** A few words are enough to tell a script, and a longer line only takes longer. */
const searchValue = ({ best }: Entry) =>
  (1.1 - qualityOf(best)) *
  Math.min(lengthOf(best.box), 5 - lengthOf(best.box) / 50);

/** The likeliest first, going by what the main reader made of the line. */
function candidatesFor({ main, best }: Entry, untried: Alphabet[]) {
  const text = textOf(main.words);
  const isHesitant = qualityOf(main) < 0.95 && letterCount(text) > 3;
  const shown = untried.filter(
    ({ showsIn, passesFor, script }) =>
      best === main &&
      (showsIn?.(text) ||
        (isHesitant && script !== 'Latin' && passesFor?.(text))),
  );
  if (!isPoorlyRead(best)) {
    return shown;
  }
  const isGarbled = letterCount(text) > lengthOf(main.box) / 2;
  const foreign = untried.filter(({ script }) => script !== 'Latin');
  return union(
    shown,
    partition(foreign, ({ garbles = false }) => garbles === isGarbled).flat(),
  );
}

async function identify(entry: Entry, candidates: Alphabet[], scan: Scan) {
  const attempts: Attempt[] = [];
  for (const some of chunk(candidates, scan.lanes)) {
    attempts.push(...(await attempt([entry], some, scan)));
    if (attempts.some(({ evidence }) => evidence >= CONCLUSIVE)) {
      break;
    }
  }
  const [best, next] = orderBy(attempts, ['evidence'], ['desc']);
  // Less will do where no other reader came close.
  const needed = next
    ? clamp(next.evidence + CLEAR_LEAD, 0.8, CONVINCING)
    : CONVINCING;
  return best && best.evidence >= needed ? best.alphabet : undefined;
}
