import { languageOf } from '@wayword/contract/languages';
import type { LanguageCode } from '@wayword/contract/languages';
import { isWrittenIn, scriptsIn } from '@wayword/contract/scripts';
import { detectLanguage, mainScript } from '../../../text/detect';
import { isSentence } from '../wording';
import { doubt, wrong } from './findings';
import type { Check } from './findings';

/** "iPhone", "Wi-Fi", "WC" and "B7" are the same in any script. */
const BRAND =
  /^\S*\p{Ll}-?\p{Lu}\S*(?: [\p{Lu}\d]\S*)*$|^\P{L}*\p{Lu}{1,3}\P{L}*$/u;

export const checkScript: Check = (source, result) => {
  if (result.words.length > 0 && !isWrittenIn(result.text, result.lang)) {
    return result.lower.every(word => source.lower.includes(word))
      ? (BRAND.test(result.text.trim()) ? doubt : wrong)('untranslated')
      : wrong('wrongScript');
  }
  const allowed = ['Latin', ...languageOf(result.lang).scripts];
  const strays = scriptsIn(result.text).filter(
    script => !allowed.includes(script),
  );
  const areQuoted = strays.every(
    script =>
      script !== mainScript(result.text) &&
      scriptsIn(source.text).includes(script),
  );
  return strays.length > 0 && (areQuoted ? doubt : wrong)('wrongScript');
};

/** Names, dishes and cognates run to about this many words, and may rightly stay as they are. */
const NAME_WORDS = 3;

const readsAs = (words: string[], expected: LanguageCode) =>
  detectLanguage(words.join(' '), [expected]);

const withoutNames = (words: string[]) =>
  words.filter(word => !/^\p{Lu}\p{Ll}/u.test(word));

const checkEcho: Check = (source, { words, lang }) => {
  const fewest = isSentence(source.text) ? 1 : NAME_WORDS;
  if (words.length === 1 || withoutNames(words).length < fewest) {
    return doubt('untranslated');
  }
  // A text may hold a sentence that is in the target language already.
  const actual = readsAs(words, lang);
  return (
    actual !== lang && (actual === source.lang ? wrong : doubt)('untranslated')
  );
};

export const checkLanguage: Check = (source, result) => {
  const isCopied = (word: string) => source.lower.includes(word.toLowerCase());
  if (result.words.length > 0 && result.words.every(isCopied)) {
    return checkEcho(source, result);
  }
  const ordinary = withoutNames(result.words);
  if (ordinary.length < NAME_WORDS) {
    return false;
  }
  const copied = ordinary.filter(isCopied);
  const isHalfCopied = copied.length >= ordinary.length / 2;
  const actual = readsAs(result.words, result.lang);
  // Models answer and refuse in English, or in the language that they were asked in.
  if (actual !== result.lang && (actual === 'en' || actual === source.lang)) {
    // Only English has no close relative to be taken for, and a dish keeps many of its words.
    const isSure =
      [actual, result.lang].includes('en') &&
      (isSentence(source.text) || !isHalfCopied);
    return (isSure ? wrong : doubt)('untranslated');
  }
  return (
    isHalfCopied &&
    copied.length >= NAME_WORDS &&
    readsAs(copied, result.lang) === source.lang &&
    doubt('untranslated')
  );
};
