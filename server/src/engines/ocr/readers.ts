import type { LanguageCode } from '@wayword/contract/languages';
import { maxBy, memoize, uniqBy } from 'es-toolkit';
import { CJK, LATIN, OTHER_ALPHABETS, type Alphabet } from './alphabets';
import type { PaddleFiles, ReaderFiles } from './models';
import { openPaddleReader } from './paddle/reader';
import { createTesseractReader } from './tesseract/reader';
import type { LineReader, Reading } from './types';
import { qualityOf, textOf } from './words';

const FLAWLESS = 0.96;
/** Under this quality the script is wrong, not just the language. */
const RIGHT_SCRIPT = 0.78;
/** What a script's commonest language is given over the others. */
const HEAD_START = 0.015;

/** For a language that is not known: each of a script's readers in turn, until one doubts no word. */
const bestOf =
  (readers: LineReader[]): LineReader =>
  async (photo, box) => {
    const readings: Reading[] = [];
    for (const read of readers) {
      const reading = await read(photo, box);
      readings.push(reading);
      const isOtherScript = qualityOf(reading) < RIGHT_SCRIPT;
      if (
        isOtherScript ||
        reading.words.every(word => word.confidence >= FLAWLESS)
      ) {
        break;
      }
    }
    // A reader that only repeats an earlier one's words must not clear the doubt on them.
    return maxBy(
      uniqBy(readings, ({ words }) => textOf(words)),
      reading =>
        qualityOf(reading) + (reading === readings[0] ? HEAD_START : 0),
    )!;
  };

export type Readers = ReturnType<typeof createReaders>;

/** The best reader that can be had for each alphabet. Each loads when it is first needed. */
export function createReaders(files: PaddleFiles | undefined, threads: number) {
  const paddle = memoize((reader: ReaderFiles) =>
    openPaddleReader(reader, threads),
  );
  const tesseract = memoize(createTesseractReader);

  return {
    /** Those that the main reader, which is Latin's, can't read. */
    alphabets: files ? OTHER_ALPHABETS : [...OTHER_ALPHABETS, ...CJK],

    readerOf(alphabet: Alphabet, lang?: LanguageCode): LineReader {
      const own =
        alphabet === LATIN
          ? files?.reader
          : files?.scriptReaders[alphabet.script];
      if (own) {
        return async (photo, box) => (await paddle(own))(photo, box);
      }
      const hinted = lang && alphabet.data[lang];
      return hinted
        ? tesseract(hinted)
        : bestOf(Object.values(alphabet.data).map(data => tesseract(data)));
    },
  };
}
