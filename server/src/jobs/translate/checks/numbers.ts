import { writesSpaces } from '@wayword/contract/scripts';
import { impliedNumbers, quantitiesIn } from '../../../text/numbers/quantities';
import type { Quantity } from '../../../text/numbers/numerals';
import { spellsNumbers } from '../../../text/numbers/spell';
import { doubt, wrong } from './findings';
import type { Check, Side } from './findings';

/** Translators turn these into metric units. */
const IMPERIAL: [RegExp, (value: number) => number][] = [
  [/([\d,.]+)[ -]?(?:miles?|mph)\b/gi, miles => miles * 1.609],
  [/([\d,.]+)[ -]?(?:feet|foot|ft)\b/gi, feet => feet * 0.3048],
  [/([\d,.]+)[ -]?inch/gi, inches => inches * 2.54],
  [/([\d,.]+) ?(?:°F|degrees Fahrenheit)/gi, degrees => (degrees - 32) / 1.8],
];
const ROUNDING = 0.04;

/** Above this, a number can't be a word such as "both" or "Monday" put in digits. */
const SMALL = 12;

/** The values of every reading. One that comes in two readings counts once. */
const valuesOf = (quantities: Quantity[]) =>
  quantities.flatMap(({ readings }) =>
    readings.reduce((values, reading) => [
      ...values,
      ...reading.filter(value => !values.includes(value)),
    ]),
  );

/** "One" comes and goes with the article. */
const isOne = (quantity: Quantity) => valuesOf([quantity]).join() === '1';

/** The quantities that `values` can't account for. Each value serves once. */
function unmatched(quantities: Quantity[], values: number[]) {
  const left = [...values];
  const count = (list: number[], value: number) =>
    list.filter(each => each === value).length;
  const digitsFirst = quantities.toSorted(
    (a, b) => Number(b.inDigits) - Number(a.inDigits),
  );
  return digitsFirst.filter(({ readings }) => {
    const match = readings.find(reading =>
      reading.every(value => count(reading, value) <= count(left, value)),
    );
    match?.forEach(value => left.splice(left.indexOf(value), 1));
    return !match;
  });
}

/** Whether morning has become evening, or evening morning. */
function flipsHour(before: Quantity[], after: Quantity[]) {
  const onlyIn = (these: Quantity[], others: Quantity[]) =>
    these
      .flatMap(({ hour }) => hour ?? [])
      .filter(hour => others.every(other => other.hour !== hour));
  return onlyIn(before, after).some(hour =>
    onlyIn(after, before).includes((hour + 12) % 24),
  );
}

/** Both numbers of each imperial measure in `text` that `others` gives in metric. */
function conversions(text: string, others: Quantity[]) {
  return IMPERIAL.flatMap(([unit, toMetric]) =>
    [...text.matchAll(unit)].flatMap(([, digits = '']) => {
      const value = Number(digits.replaceAll(',', ''));
      const metric = valuesOf(others).find(
        other => Math.abs(other / toMetric(value) - 1) < ROUNDING,
      );
      return metric ? [value, metric] : [];
    }),
  );
}

/** "Half past two" is "halb drei" in German, and "quinze jours" are two weeks. */
const IDIOM =
  /\b(?:h[aá]l[bfv]|viertel|puoli|pool|wpół|půl|pol\b|fél|pus|setengah|quin[zcd])|пол(?:овин|[а-яё]+го)|пів|четверть/i;

/** Every number must be on both sides, in any form: 10,000 may be 1万, and 7 pm 19:00. */
export const checkNumbers: Check = (source, result) => {
  const sides = [source, result];
  const knowsWords = sides.every(({ lang }) => spellsNumbers(lang));
  const [before = [], after = []] = sides.map(({ text, lang }) =>
    quantitiesIn(text, lang).map(each =>
      // Where we lack a language's number words, its word for "million" may go unseen.
      each.unscaled && !knowsWords
        ? { ...each, readings: [...each.readings, each.unscaled] }
        : each,
    ),
  );
  if (before.length + after.length === 0) {
    return false;
  }
  const converted = [
    ...conversions(source.text, after),
    ...conversions(result.text, before),
  ];
  const missing = (
    quantities: Quantity[],
    others: Quantity[],
    { text, lang }: Side,
  ) =>
    unmatched(quantities, [
      ...valuesOf(others),
      ...impliedNumbers(text, lang),
      ...converted,
    ]);
  const lost = missing(before, after, result);
  const gained = missing(after, before, source);
  const newDigits = gained.filter(each => each.inDigits && !isOne(each));
  const newAmounts = valuesOf(newDigits.filter(({ isTime }) => !isTime));
  const isSwapped =
    lost.length > 0 &&
    gained.length > 0 &&
    !sides.some(({ text }) => IDIOM.test(text)) &&
    // Without spaces, a number word can't be told from part of another word.
    (newAmounts.length > 0 || sides.every(({ lang }) => writesSpaces(lang)));
  if (
    lost.some(({ inDigits }) => inDigits) ||
    flipsHour(before, after) ||
    (isSwapped && !lost.every(isOne) && !gained.every(isOne)) ||
    (knowsWords && newAmounts.some(value => value > SMALL))
  ) {
    return wrong('number');
  }
  // A long sentence always has an article to spare.
  return (
    ((isSwapped && source.words.length < 10) || newDigits.length > 0) &&
    doubt('number')
  );
};

const CURRENCY = /\p{Sc}/gu;
const EURO = /\beuros?\b|евро(?![а-я])|[欧歐]元|ユーロ|유로/gi;
const DOLLAR = /\bd[oó]ll?ar|доллар|美元|ドル|달러/gi;
const SIGN = /(?<![\p{L}\p{N}])[+−-](?=\p{Nd})/gu;

/** Either may be put in words, but one currency must not turn into another. */
export const checkSigns: Check = (source, result) => {
  const [before = '', after = ''] = [source, result].map(({ text }) =>
    text.normalize('NFKC').replace(EURO, '€').replace(DOLLAR, '$'),
  );
  const lacks = (pattern: RegExp, from: string, other: string) =>
    from.match(pattern)?.some(mark => !other.includes(mark));
  if (lacks(CURRENCY, before, after) && lacks(CURRENCY, after, before)) {
    return wrong('number');
  }
  return lacks(SIGN, before, after) && doubt('number');
};
