import type { LanguageCode } from '@wayword/contract/languages';

export interface Quantity {
  /** What it may stand for. "4.50" is [4.5], or [4, 50] as in "4 euros 50". */
  readings: number[][];
  inDigits: boolean;
  /** The 5 of "5 million". */
  unscaled?: number[];
  /** A time of day, which languages word in many ways. */
  isTime?: boolean;
  /** Its hour from 0 to 24, where the text leaves no doubt. */
  hour?: number;
}

/** Digits of any script, with the separators inside a number. */
export const NUMERAL =
  /\p{Nd}{1,3}(?:[ \u00a0\u202f'’]\p{Nd}{3})+(?!\p{Nd})(?:[.,]\p{Nd}+)?|\p{Nd}+(?:[.,:٫٬]\p{Nd}+)*/gu;

/** Each script's digits are ten code points in a row, starting at 0 or 6 in hexadecimal. */
export const toAsciiDigits = (text: string) =>
  text.replace(/\p{Nd}/gu, digit => {
    const code = digit.codePointAt(0) as number;
    const startsAtZero = /\p{Nd}/u.test(String.fromCodePoint(code & ~15));
    return String((code & 15) - (startsAtZero ? 0 : 6));
  });

const GROUPED = /^[1-9]\d{0,2}([^\d:])(?:\d{2,3}\1)*\d{3}$/;
const YEAR = /^(?:19|20)\d\d$/;
const TIME_OF_DAY =
  /\d(?::\d\d| ?(?:[ap]\.? ?m\b|h(?:\b|\d|eure|or[ae]|od)|uhr|uur|час|год|[時时点點시]))|\b(?:las|alle|kl\.?|klo) \d/i;

export const tellsTime = (text: string) => TIME_OF_DAY.test(text);

/** The ways to read a numeral in ASCII digits. `after` is the text that follows it. */
function readingsOf(numeral: string, after: string): number[][] {
  const groups = numeral.split(/\D/);
  const [first = 0, ...rest] = groups.map(Number);
  if (GROUPED.test(numeral)) {
    const whole = [Number(groups.join(''))];
    // With spaces it may be a phone number, or a row of numbers.
    return numeral.includes(' ') ? [whole, [first, ...rest]] : [whole];
  }
  const fraction = rest.length > 0 ? groups.pop() : '0';
  const value = Number(`${groups.join('')}.${fraction}`);
  const readings = [[value]];
  if (!/^\d+([.,]\d)?$/.test(numeral)) {
    readings.push([first, ...rest.filter(Boolean)]);
  }
  if (/^[km]\b/i.test(after)) {
    readings.push([Math.round(value * (/^k/i.test(after) ? 1e3 : 1e6))]);
  }
  if (YEAR.test(numeral)) {
    readings.push([first % 100]);
  }
  return readings;
}

export const readAmount = (numeral: string, after: string): Quantity => ({
  readings: readingsOf(numeral, after),
  inDigits: true,
});

/** Reads a numeral that may be a time on both the 12-hour and the 24-hour clock. */
export function readTime(
  numeral: string,
  after: string,
  lang: LanguageCode,
): Quantity {
  const amount = readAmount(numeral, after);
  if (!/^(?:[01]?\d|2[0-4])(?:[.:][0-5]\d)?$/.test(numeral)) {
    return amount;
  }
  const [written = 0, minutes = 0] = numeral.split(/\D/).map(Number);
  // German "am" is a preposition.
  const half =
    lang === 'de'
      ? undefined
      : /^ ?([ap])\.? ?m\b/.exec(after.toLowerCase())?.[1];
  if (!half && written <= 12) {
    return { ...amount, isTime: true };
  }
  const hour = half ? (written % 12) + (half === 'p' ? 12 : 0) : written;
  const otherClock = [half ? hour : hour - 12, ...(minutes ? [minutes] : [])];
  return {
    ...amount,
    readings: [...amount.readings, otherClock],
    isTime: true,
    hour,
  };
}
