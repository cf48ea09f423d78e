import { languageOf } from '@wayword/contract/languages';
import type { LanguageCode, Script } from '@wayword/contract/languages';
import { scriptsIn } from '@wayword/contract/scripts';
import { romanize } from 'es-hangul';
import { readAlphabetic } from './alphabetic';
import { readJapanese } from './romaji';

type Reader = (text: string, lang: LanguageCode) => string | Promise<string>;

/** Chinese and Japanese punctuation, set as in Latin text. */
const respace = (text: string) =>
  text
    .replaceAll('。', '. ')
    .replaceAll('、', ', ')
    .replace(/[「『《]/g, '“')
    .replace(/[」』》]/g, '”')
    .replace(/[ ・]+/g, ' ')
    .replace(/(?<=^|[(“]) | (?=$|[.,!?:;)”])/gm, '');

/**
 * Arabic and Hebrew leave their vowels unwritten, and Thai and the Indian
 * scripts are not read letter by letter. A reading of those would mislead.
 */
const READERS: Partial<Record<Script, Reader>> = {
  // Its dictionary waits for the first Chinese text.
  Han: async text => respace((await import('./pinyin')).readChinese(text)),
  Kana: text => respace(readJapanese(text)),
  Hangul: text => text.replace(/[가-힣]+/g, word => romanize(word)),
  Cyrillic: readAlphabetic,
  Greek: readAlphabetic,
};

/** How a text sounds, in Latin letters. There is none unless all of it can be read. */
export async function readingOf(text: string, lang: LanguageCode) {
  const plain = text.normalize('NFKC');
  const isLatin = (written: string) =>
    scriptsIn(written).every(script => script === 'Latin');
  if (isLatin(plain)) {
    return undefined;
  }
  const reading = await READERS[languageOf(lang).scripts[0]]?.(plain, lang);
  return reading && isLatin(reading) ? reading.normalize() : undefined;
}

/** The readings of a text and of its translation, as replies name them. */
export const readingsOf = async (
  task: { text: string; source: LanguageCode; target: LanguageCode },
  translation: string,
) => ({
  romanization: await readingOf(translation, task.target),
  sourceRomanization: await readingOf(task.text, task.source),
});
