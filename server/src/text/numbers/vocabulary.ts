import type { LanguageCode } from '@wayword/contract/languages';
import { memoize } from 'es-toolkit';
import { localesOf } from '../cldr';
import { spellingsOf } from './spell';

const range = (count: number, step = 1) =>
  Array.from({ length: count }, (_, index) => (index + 1) * step);

/** Spellings differ in case, accents, spaces and hyphens: "dieciséis", "vingt et un". */
export const plainLetters = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u0653-\u0655\u093c]|[^\p{L}\p{M}]/gu, '')
    .normalize();

/** The words of "2 thousand", "2 Mio." and "2万", in each plural form. */
function scaleWords(locale: string): [string, number][] {
  return (['long', 'short'] as const).flatMap(compactDisplay => {
    const format = new Intl.NumberFormat(locale, {
      notation: 'compact',
      compactDisplay,
      numberingSystem: 'latn',
    });
    return range(10)
      .flatMap(power =>
        [1, 1.5, 2, 5].map((count): [string, number] => {
          const value = count * 10 ** (power + 2);
          const written = format.format(value);
          const digits = format
            .formatToParts(value)
            .filter(({ type }) => type === 'integer')
            .map(part => part.value)
            .join('');
          return [written, 10 ** (power + 3 - (digits.length || 1))];
        }),
      )
      .reverse();
  });
}

/** NaN marks a word that only looks like a number: 千克 is a kilogram. */
const CHINESE = {
  两: 2,
  兩: 2,
  百: 100,
  千: 1000,
  千克: NaN,
  千米: NaN,
  千卡: NaN,
  千瓦: NaN,
  百分: NaN,
};

/** Common number words that CLDR's lists lack. */
const MORE: Partial<Record<LanguageCode, Record<string, number>>> = {
  en: { hundred: 100, dozen: 12, twice: 2, bn: 1e9, lakh: 1e5, crore: 1e7 },
  de: { hundert: 100 },
  es: { ciento: 100 },
  pt: { cento: 100 },
  it: { mila: 1000 },
  ar: { مئة: 100, ملايين: 1e6 },
  hi: { मिलियन: 1e6, बिलियन: 1e9 },
  gu: { મિલિયન: 1e6, બિલિયન: 1e9 },
  ja: { 千: 1000 },
  ko: { 만큼: NaN, 만두: NaN, 조각: NaN },
  zh: CHINESE,
  'zh-Hant': CHINESE,
};

/** A language's words for 0 to 99, the hundreds, and the scales above, in plain letters. */
export const numberWordsOf = memoize((lang: LanguageCode) => {
  const spelt = [0, ...range(99), ...range(10, 100), 2000].flatMap(value =>
    [
      ...(value <= 31 ? spellingsOf(value, lang, 'ordinal') : []),
      ...spellingsOf(value, lang, 'numbering'),
      ...spellingsOf(value, lang, 'cardinal'),
    ].map((word): [string, number] => [word, value]),
  );
  return new Map(
    [
      ...localesOf(lang).flatMap(scaleWords),
      ...spelt,
      ...Object.entries(MORE[lang] ?? {}),
    ]
      .map(([word, value]) => [plainLetters(word), value] as const)
      // "5 m" is five metres more often than five million.
      .filter(([word]) => !/^(?:\p{Ll}?|km|m[mil])$/u.test(word))
      // A long word for a scale is known by its stem, whatever its ending.
      .flatMap(
        ([word, value]) =>
          [
            [word, value],
            [
              value >= 1000 && word.length > 6 ? word.slice(0, -1) : word,
              value,
            ],
          ] as const,
      ),
  );
});

/** The names of the months in plain letters, January first. */
export const monthsOf = memoize((lang: LanguageCode) => {
  const format = new Intl.DateTimeFormat(lang, {
    month: 'long',
    calendar: 'gregory',
  });
  return range(12).map(month =>
    plainLetters(
      format.format(new Date(2000, month - 1, 15)).replace(/.*\d.*/, ''),
    ),
  );
});
