import { LATIN, type Alphabet } from '../alphabets';
import { partOf } from '../box';
import type { Scan } from '../scan';
import type { Reading, Word } from '../types';
import { confidenceOf, letterCount, qualityOf, SURE, textOf } from '../words';

const LATIN_OR_FIGURE = /^[!-~\u00a1-\u00ff€]+$/;
/** How much more confident the main reader must be, since it sees only part of such a line. */
const LEAD = 0.1;
const CERTAIN = 0.99;
/** In line heights, on each side of a word that is read alone. */
const ROOM = 0.2;

const liesWithin = ({ start, end }: Word, word: Word) =>
  Math.min(end, word.end) - Math.max(start, word.start) > (end - start) * 0.7;

/** Most script readers know no Latin, so a name or a number among their words is taken from the main reader. */
export function mend(
  reading: Reading,
  mainWords: Word[],
  alphabet: Alphabet,
): Reading {
  if (alphabet.script === 'Latin') {
    return reading;
  }
  let { words } = reading;
  for (const word of mainWords) {
    const rivals = words.filter(other => liesWithin(other, word));
    const isOwnWord =
      letterCount(word.text) > 2 && !alphabet.passesFor?.(word.text);
    const wins =
      (isOwnWord && word.confidence > CERTAIN) ||
      word.confidence > Math.max(0.85, confidenceOf(rivals) + LEAD);
    // Two quotes around a word that it passed over are no word.
    const isWhole =
      word.end - word.start < word.text.length * reading.box.height;
    if (wins && isWhole && LATIN_OR_FIGURE.test(word.text)) {
      words = words.flatMap(other =>
        other === rivals[0] ? [word] : rivals.includes(other) ? [] : [other],
      );
    }
  }
  return { ...reading, words };
}

/** The main reader may pass over a whole line for its script, Latin words and all. Shown a word alone, it reads it. */
export async function mendDoubtfulWords(
  reading: Reading,
  alphabet: Alphabet,
  scan: Scan,
) {
  const { box } = reading;
  const room = ROOM * box.height;
  const doubtful = reading.words.filter(
    ({ confidence, start, end }) =>
      confidence < SURE && end - start > box.height,
  );
  const alone = await scan.read(
    doubtful.map(({ start, end }) => ({
      box: partOf(box, start - room, end + room),
      alphabet: LATIN,
    })),
  );
  const mainWords = doubtful.map((word, index) => ({
    ...word,
    text: textOf(alone[index]!.words),
    confidence: qualityOf(alone[index]!),
  }));
  return mend(
    reading,
    mainWords.filter(word => word.confidence > 0.95),
    alphabet,
  );
}
