/** What tesseract's data writes but the languages never do. */
const SLIPS: [RegExp, string][] = [
  [/[\u200e\u200f]/g, ''],
  // Its Arabic has no comma of its own, and misses the narrow space after a letter that ends words.
  [/(?<=\p{sc=Arabic}),/gu, '،'],
  [/ة(?=\p{L})/gu, 'ة '],
  // Two guesses at one final Hebrew letter.
  [/[ךםןףץ](?=[ךםןףץ])/g, ''],
  // The micro sign in place of the letter mu.
  [/\u00b5(?=\p{sc=Greek})|(?<=\p{sc=Greek})\u00b5/gu, '\u03bc'],
  // A Bengali numerator sign in place of the vowel that looks like it.
  [/(?<=[\p{L}\p{M}])৷/gu, 'া'],
  // A Thai vowel in two halves.
  [/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33'],
];

/** Its Greek mixes in ancient accents, which all became one, and breathings, which went. */
const modernGreek = (letter: string) =>
  letter
    .normalize('NFD')
    .replace(/[\u0300\u0342]/, '\u0301')
    .replace(/[\u0313\u0314\u0345\u1fbd-\u1fff]/g, '')
    .normalize();

export const respell = (word: string) =>
  SLIPS.reduce(
    (text, [slip, right]) => text.replace(slip, right),
    word.replace(/[\u1f00-\u1fff]/g, modernGreek),
  );
