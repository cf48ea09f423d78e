import type { LanguageCode } from './languages';

/** In these, I pairs with ı and İ with i. */
const DOTLESS_I: LanguageCode[] = ['tr', 'az'];

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** What Unicode does not take apart into a plain letter and a mark. */
const TYPED_AS: Record<string, string> = {
  ı: 'i',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  '’': "'",
};

/** Equal for texts that differ only in case or outer spaces. Accents count. */
export function foldCase(text: string, lang: LanguageCode) {
  const composed = text.trim().normalize('NFC');
  return (
    DOTLESS_I.includes(lang)
      ? composed.replace(/İ/g, 'i').replace(/I/g, 'ı')
      : composed
  ).toLowerCase();
}

/** Equal for texts that a person would type the same way into a search box. */
export const foldForSearch = (text: string) =>
  text
    .trim()
    .toLowerCase()
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ıđłøß’]/g, letter => TYPED_AS[letter] ?? letter);
