import type { Alphabet } from './alphabets';
import type { Reading, Word } from './types';
import { confidenceOf, letterCount } from './words';

const LATIN_OR_FIGURE = /^[!-~\u00a1-\u00ff€]+$/;
/** How much more confident the main reader must be, since it sees only part of such a line. */
const LEAD = 0.1;
const CERTAIN = 0.99;

const liesWithin = ({ start, end }: Word, word: Word) =>
  Math.min(end, word.end) - Math.max(start, word.start) > (end - start) * 0.7;

/** Most script readers know no Latin, so a name or a number among their words is taken from the main reader. */
export function mend(
  reading: Reading,
  main: Reading,
  alphabet: Alphabet,
): Reading {
  let { words } = reading;
  for (const word of main.words) {
    const rivals = words.filter(other => liesWithin(other, word));
    const isOwnWord =
      letterCount(word.text) > 2 && !alphabet.passesFor?.(word.text);
    const wins =
      (isOwnWord && word.confidence > CERTAIN) ||
      word.confidence > Math.max(0.85, confidenceOf(rivals) + LEAD);
    if (wins && LATIN_OR_FIGURE.test(word.text)) {
      words = words.flatMap(other =>
        other === rivals[0] ? [word] : rivals.includes(other) ? [] : [other],
      );
    }
  }
  return { ...reading, words };
}
