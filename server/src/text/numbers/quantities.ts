import type { LanguageCode } from '@wayword/contract/languages';
import {
  NUMERAL,
  readAmount,
  readTime,
  tellsTime,
  toAsciiDigits,
} from './numerals';
import type { Quantity } from './numerals';
import { readNumberWords } from './terms';
import { monthsOf, plainLetters } from './vocabulary';

const valueOf = ({ readings }: Quantity) => readings[0]?.[0] as number;
const isScale = (term: Quantity) =>
  !term.inDigits && /^100+$/.test(String(valueOf(term)));

/** Whether two neighbours belong to one number. */
function continues(previous: Quantity, next: Quantity) {
  if (previous.inDigits || next.inDigits) {
    return isScale(previous) || isScale(next);
  }
  const [a, b] = [valueOf(previous), valueOf(next)];
  return isScale(next) || (a % 10 === 0 && b < a) || (a < 10 && b < 10);
}

/** Adds up the terms of "two hundred five", "5.69 million" or "1万6千". */
function combine(terms: Quantity[], lang: LanguageCode): Quantity {
  if (terms.length === 1) {
    return terms[0] as Quantity;
  }
  const values = terms.map(valueOf);
  // Years and room numbers may be said digit by digit.
  if (values.every(value => value < 10)) {
    return { readings: [[Number(values.join(''))], values], inDigits: false };
  }
  const digits = terms.filter(term => term.inDigits).map(valueOf);
  let total = 0;
  // Swahili says "million 5".
  for (const term of lang === 'sw' && digits.length > 0
    ? terms.toReversed()
    : terms) {
    const value = valueOf(term);
    const count = total % value;
    total += isScale(term) && count ? count * value - count : value;
  }

  const readings = [[Number(total.toPrecision(12))]];
  return digits.length > 0
    ? { readings, inDigits: true, unscaled: digits }
    : { readings, inDigits: false };
}

const TERM = new RegExp(
  `(${NUMERAL.source})|(\\p{L}[\\p{L}\\p{M}\\p{Cf} -]*)|\\S`,
  'gu',
);

/** Each numeral and word in order, with `undefined` for what is no number. */
function termsOf(text: string, lang: LanguageCode) {
  const readNumeral = tellsTime(text) ? readTime : readAmount;
  return [...text.matchAll(TERM)].flatMap(
    ({ 1: numeral, 2: phrase, index }) => {
      if (numeral) {
        return readNumeral(numeral, text.slice(index + numeral.length), lang);
      }
      return phrase
        ? readNumberWords(phrase, lang).map(value =>
            Number.isNaN(value)
              ? undefined
              : { readings: [[value]], inDigits: false },
          )
        : undefined;
    },
  );
}

/** Every number in a text, whether in digits, in words or in both. */
export function quantitiesIn(text: string, lang: LanguageCode): Quantity[] {
  const runs: Quantity[][] = [];
  termsOf(toAsciiDigits(text), lang).forEach((term, index, terms) => {
    const previous = terms[index - 1];
    if (term && previous && continues(previous, term)) {
      runs.at(-1)?.push(term);
    } else if (term) {
      runs.push([term]);
    }
  });
  return runs.map(run => combine(run, lang));
}

const ROMAN_UNITS = [
  '',
  'I',
  'II',
  'III',
  'IV',
  'V',
  'VI',
  'VII',
  'VIII',
  'IX',
];

/** Numbers that a text names in passing, and that another language may write in digits: "July", "XIV". */
export function impliedNumbers(text: string, lang: LanguageCode): number[] {
  const words = text.split(/[\s'’-]+/).map(plainLetters);
  const months = monthsOf(lang).flatMap((name, index) =>
    name &&
    words.some(
      word =>
        word.startsWith(name.slice(0, Math.max(3, name.length - 3))) ||
        word === name.slice(0, 3),
    )
      ? index + 1
      : [],
  );
  const roman = Array.from(
    text.matchAll(/\b(?=[IVX]{2}|[VX])(X{0,3})(I[XV]|V?I{0,3})e?\b/g),
    ([, tens = '', units = '']) =>
      10 * tens.length + ROMAN_UNITS.indexOf(units),
  );
  return [...months, ...roman];
}
