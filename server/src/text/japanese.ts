import { createRequire } from 'node:module';
import { once } from 'es-toolkit';
import type * as Lindera from 'lindera-wasm-nodejs-ipadic';

/** An entry of the IPA dictionary. A word that it lacks has no reading. */
export interface Morpheme {
  surface: string;
  partOfSpeech: string;
  partOfSpeechSubcategory1?: string;
  pronunciation?: string;
}

/** The dictionary takes 130 MB, so it waits for the first Japanese text. */
const tokenizer = once(() => {
  const lindera: typeof Lindera = createRequire(import.meta.url)(
    'lindera-wasm-nodejs-ipadic',
  );
  const builder = new lindera.TokenizerBuilder();
  builder.setDictionary('embedded://ipadic');
  return builder.build();
});

export const isNumeral = (morpheme: Morpheme) =>
  morpheme.partOfSpeechSubcategory1 === '数';

/** Whether `next` is an ending of the verb or adjective before it, as in 行き・まし・た, or the counter of a number. */
function isEnding(previous: Morpheme, next: Morpheme) {
  const isSuffix = next.partOfSpeechSubcategory1 === '接尾';
  if (isNumeral(previous)) {
    return isSuffix || isNumeral(next);
  }
  return (
    ['動詞', '形容詞', '助動詞'].includes(previous.partOfSpeech) &&
    (isSuffix ||
      (next.partOfSpeech === '助動詞' && !/^で[すし]/.test(next.surface)) ||
      (next.partOfSpeechSubcategory1 === '接続助詞' &&
        /^[てでば]$/.test(next.surface)))
  );
}

/** A run of Japanese letters, as one group. */
export const JAPANESE_RUN =
  /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}][\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ーｰﾞﾟ]*)/gu;

/** Splits a run of Japanese letters into words, each with its endings. */
export function japaneseWords(run: string): Morpheme[][] {
  const words: Morpheme[][] = [];
  for (const morpheme of tokenizer().tokenize(run) as Morpheme[]) {
    const word = words.at(-1) ?? [];
    const previous = word.at(-1);
    if (previous && isEnding(previous, morpheme)) {
      word.push(morpheme);
    } else {
      words.push([morpheme]);
    }
  }
  return words;
}
