import type { LanguageCode } from '@wayword/contract/languages';
import { readNumberWords } from './terms';
import { monthsOf, plainLetters } from './vocabulary';

export interface Quantity {
  /** What it may stand for. "4.50" is [4.5], or [4, 50] as in "4 euros 50". */
  readings: number[][];
  inDigits: boolean;
  /** The 5 of "5 million". */
  unscaled?: number[];
  /** A time of day, which languages word in many ways. */
  isTime?: boolean;
}

/** Digits of any script, with the separators inside a number. */
export const NUMERAL =
  /\p{Nd}{1,3}(?:[ \u00a0\u202f'’]\p{Nd}{3})+(?!\p{Nd})(?:[.,]\p{Nd}+)?|\p{Nd}+(?:[.,:٫٬]\p{Nd}+)*/gu;

const AFTERNOON = /^ ?p\.? ?m\b/i;
const HOUR =
  /^ ?(?:[ap]\.? ?m\b|h(?:\b|\d|eure|or[ae]|od)|uhr|uur|час|год|[時时点點시])/i;

/** Each script's digits are ten code points in a row, starting at 0 or 6 in hexadecimal. */
const toAsciiDigits = (text: string) =>
  text.replace(/\p{Nd}/gu, digit => {
    const code = digit.codePointAt(0) as number;
    const startsAtZero = /\p{Nd}/u.test(String.fromCodePoint(code & ~15));
    return String((code & 15) - (startsAtZero ? 0 : 6));
  });

function readNumeral(numeral: string, after: string): Quantity {
  const groups = numeral.split(/\D/);
  const parts = groups.map(Number);
  const [first = 0, ...rest] = parts;
  const isGrouped = /^[1-9]\d{0,2}([^\d:])(?:\d{2,3}\1)*\d{3}$/.test(numeral);
  if (isGrouped) {
    // With spaces it may be a phone number, or a row of numbers.
    return {
      readings: [
        [Number(groups.join(''))],
        ...(numeral.includes(' ') ? [parts] : []),
      ],
      inDigits: true,
    };
  }
  const fraction = groups.length > 1 ? groups.pop() : '0';
  const value = Number(`${groups.join('')}.${fraction}`);
  const readings = [[value]];
  const minutes = rest.filter(Boolean);
  if (groups.length > 1 || fraction?.length !== 1 || numeral.includes(':')) {
    readings.push([first, ...minutes]);
  }
  const isTime = first <= 24 && (numeral.includes(':') || HOUR.test(after));
  if (isTime && (first > 12 || AFTERNOON.test(after))) {
    readings.push([first > 12 ? first - 12 : first + 12, ...minutes]);
  }
  if (/^[km]\b/i.test(after)) {
    readings.push([value * (/^k/i.test(after) ? 1e3 : 1e6)]);
  }
  if (/^(19|20)\d\d$/.test(numeral)) {
    readings.push([first % 100]);
  }
  return { readings, inDigits: true, isTime };
}

const valueOf = ({ readings }: Quantity) => readings[0]?.[0] as number;
const inWords = (value: number): Quantity => ({
  readings: [[value]],
  inDigits: false,
});
const isScale = (term?: Quantity) =>
  term !== undefined && !term.inDigits && /^100+$/.test(String(valueOf(term)));

/** Adds up the terms of "two hundred five", "5.69 million" or "1万6千". */
function combine(terms: Quantity[], lang: LanguageCode): Quantity {
  if (terms.length === 1) {
    return terms[0] as Quantity;
  }
  let total = 0;
  // Swahili says "million 5".
  for (const term of lang === 'sw' ? terms.toReversed() : terms) {
    const value = valueOf(term);
    const count = total % value;
    total += isScale(term) && count ? count * value - count : value;
  }
  return {
    readings: [[Number(total.toPrecision(12))]],
    unscaled: terms.filter(term => term.inDigits).map(valueOf),
    inDigits: terms.some(term => term.inDigits),
  };
}

const TERM = new RegExp(
  `(${NUMERAL.source})|(\\p{L}[\\p{L}\\p{M} -]*)|\\S`,
  'gu',
);

/** Every number in a text, whether in digits, in words or in both. */
export function quantitiesIn(original: string, lang: LanguageCode): Quantity[] {
  const text = toAsciiDigits(original);
  const terms = [...text.matchAll(TERM)].flatMap(
    ({ 1: numeral, 2: phrase, index }) => {
      if (numeral) {
        return readNumeral(numeral, text.slice(index + numeral.length));
      }
      return phrase
        ? readNumberWords(phrase, lang).map(value =>
            value ? inWords(value) : undefined,
          )
        : undefined;
    },
  );
  const runs: Quantity[][] = [];
  terms.forEach((term, index) => {
    const previous = terms[index - 1];
    if (term && previous && (isScale(term) || isScale(previous))) {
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
