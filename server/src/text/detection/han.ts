import type { LanguageCode } from '@wayword/contract/languages';

/** The characters in a block of a national two-byte encoding, from its first code to its last row. */
function repertoire(encoding: string, first: number, lastRow: number) {
  const bytes: number[] = [];
  for (let row = first >> 8; row <= lastRow; row++) {
    for (let cell = first & 0xff; cell < 0xff; cell++) {
      bytes.push(row, cell, 0x20);
    }
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)));
}

/** The characters in everyday use: GB 2312, and the first levels of Big5 and JIS X 0208. */
const EVERYDAY: Partial<Record<LanguageCode, Set<string>>> = {
  zh: repertoire('gbk', 0xb0a1, 0xf7),
  'zh-Hant': repertoire('big5', 0xa440, 0xc6),
  ja: repertoire('euc-jp', 0xb0a1, 0xcf),
};

/** A whole sentence of Japanese would have kana in it. */
const CHINESE_SENTENCE = /[我是，。？！]|\p{Script=Han}{12}/u;

/** One sign of another language outweighs any head start. */
const MISFIT = -10;

/** For text in Chinese characters alone: counts those that a language doesn't use against it. */
export function scoreByCharacters(text: string) {
  const characters = text.match(/\p{Unified_Ideograph}/gu) ?? [];
  return (lang: LanguageCode) =>
    MISFIT *
    (characters.filter(each => !EVERYDAY[lang]?.has(each)).length +
      Number(lang === 'ja' && CHINESE_SENTENCE.test(text)));
}
