import { languageOf } from '@wayword/contract/languages';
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
export const NAME_WORDS = 3;

export const checkLanguage: Check = (source, result) => {
  const isCopied = (word: string) => source.lower.includes(word.toLowerCase());
  const readsAs = (words: string[]) =>
    detectLanguage(words.join(' '), [result.lang]);
  const ordinary = result.words.filter(word => !/^\p{Lu}\p{Ll}/u.test(word));
  if (result.words.length > 0 && result.words.every(isCopied)) {
    const isProse =
      ordinary.length >= (isSentence(source.text) ? 1 : NAME_WORDS) &&
      result.words.length > 1;
    const lang = isProse && readsAs(result.words);
    return (
      lang !== result.lang &&
      (lang === source.lang ? wrong : doubt)('untranslated')
    );
  }
  if (ordinary.length < NAME_WORDS) {
    return false;
  }
  const lang = readsAs(result.words);
  // Models answer and refuse in English, or in the language that they were asked in.
  if (lang !== result.lang && (lang === 'en' || lang === source.lang)) {
    return (lang === 'en' || result.lang === 'en' ? wrong : doubt)(
      'untranslated',
    );
  }
  const copied = ordinary.filter(isCopied);
  const isHalfDone =
    copied.length >= Math.max(NAME_WORDS, ordinary.length / 2) &&
    readsAs(copied) === source.lang;
  return isHalfDone && doubt('untranslated');
};
