import {
  languageOf,
  type LanguageCode,
  type Script,
} from '@wayword/contract/languages';

/** A way of writing that has a reader of its own. */
export interface Alphabet {
  script: Script;
  /** Only these languages, where the script has others. */
  only?: LanguageCode[];
  /** Matches a word of this alphabet. */
  letters: RegExp;
  /** tesseract's data by language, for when PP-OCR has no reader of the script. */
  data: Partial<Record<LanguageCode, string>>;
  /** The main reader makes wrong letters of it, where it passes over the others. */
  garbles?: boolean;
  /** Whether the main reader could have made this text of it, and been confident. */
  passesFor?: (text: string) => boolean;
  /** Whether the main reader's text, however confident, points to it. */
  showsIn?: (text: string) => boolean;
}

/** English that signs everywhere add, and that Greek or Cyrillic capitals could spell. */
const SIGN_ENGLISH = /^(EXIT|TAXI|OPEN|MEN|ATM|TEA|THE|NO|IN)$/i;

const mostlyMadeOf = (lookalikes: string) => (text: string) => {
  const words = text.match(/\p{L}+/gu) ?? [];
  const alike = words.filter(
    word =>
      !SIGN_ENGLISH.test(word) &&
      [...word].every(letter => lookalikes.includes(letter)),
  );
  return alike.join('').length * 2 > words.join('').length;
};

const VIETNAMESE_SYLLABLE =
  /^(ngh?|[cgknpt]h|tr|[b-dđghk-np-tvx])?[aeiouy]{0,3}(ng|[cn]h|[cmnpt])?$/i;

/** The main reader drops most vowels with tones, which leaves words of one syllable or none. */
function looksVietnamese(text: string) {
  const words =
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[a-zđ'’]+/gi) ?? [];
  const syllables = words.filter(word => VIETNAMESE_SYLLABLE.test(word));
  const hasAccents = /[àáâãèéêìíòóôõùúýăđĩũơư]/i.test(text);
  // Beside a figure, a word with no vowel is a unit.
  const lostVowels =
    !/\d/.test(text) && syllables.some(word => /^[^aeiouy]{2,}$/i.test(word));
  return syllables.length > words.length * 0.6 && (hasAccents || lostVowels);
}

export const LATIN: Alphabet = {
  script: 'Latin',
  letters: /\p{sc=Latin}/u,
  data: { en: 'eng', es: 'spa', fr: 'fra', de: 'deu' },
};

/** PP-OCR's main reader knows these as well as Latin. */
export const CJK: Alphabet[] = [
  {
    script: 'Kana',
    letters: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u,
    data: { ja: 'jpn' },
  },
  { script: 'Han', letters: /\p{sc=Han}/u, data: { zh: 'chi_sim' } },
];

/** In the order that they are tried in. */
export const OTHER_ALPHABETS: Alphabet[] = [
  {
    script: 'Arabic',
    letters: /\p{sc=Arabic}/u,
    data: { ar: 'ara', fa: 'fas' },
  },
  { script: 'Hangul', letters: /[가-힣]/, data: { ko: 'kor' } },
  {
    script: 'Cyrillic',
    letters: /\p{sc=Cyrillic}/u,
    // The Kyrgyz data knows all of Russian's letters, and most of Central Asia's.
    data: { ru: 'kir', uk: 'ukr' },
    passesFor: mostlyMadeOf('ABCEHKMOPTXYacekmnoprtuxy'),
  },
  {
    script: 'Thai',
    letters: /\p{sc=Thai}/u,
    data: { th: 'tha' },
    garbles: true,
  },
  {
    script: 'Devanagari',
    letters: /\p{sc=Devanagari}/u,
    data: { hi: 'hin' },
    garbles: true,
  },
  {
    script: 'Hebrew',
    letters: /\p{sc=Hebrew}/u,
    data: { he: 'heb' },
    garbles: true,
  },
  {
    script: 'Bengali',
    letters: /\p{sc=Bengali}/u,
    data: { bn: 'ben' },
    garbles: true,
  },
  {
    script: 'Greek',
    letters: /\p{sc=Greek}/u,
    data: { el: 'ell' },
    passesFor: mostlyMadeOf('ABEHIKMNOPTXYZaiknoptuvx'),
    // The main reader knows Greek's bare letters, and drops those with accents.
    showsIn: text => /\p{sc=Greek}/u.test(text),
  },
  {
    script: 'Latin',
    only: ['vi'],
    // Its own vowels, in a word's first and only syllable.
    letters: /^\P{L}*[b-dđghk-np-tvx]*[iouy]*[ơư\u1ea0-\u1ef9]/iu,
    data: { vi: 'vie' },
    passesFor: text => LATIN.letters.test(text),
    showsIn: looksVietnamese,
  },
];

export const isAlphabetOf = ({ script, only }: Alphabet, lang: LanguageCode) =>
  only?.includes(lang) ?? languageOf(lang).scripts[0] === script;
