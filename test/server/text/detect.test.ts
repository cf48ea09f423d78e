import { LANGUAGES } from '@wayword/contract/languages';
import { isWrittenIn } from '@wayword/contract/scripts';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { detectLanguage } from '../../../server/src/text/detect';
import { SENTENCES } from './sentences';

it('reaches every listed language', () => {
  const codes = LANGUAGES.map(({ code }) => code);
  expect(
    LANGUAGES.map(({ code, nativeName }) =>
      detectLanguage(SENTENCES[code] ?? nativeName),
    ),
  ).toEqual(codes);
});

it.each([
  ['cheap shoes', 'en'],
  ['warm blanket', 'en'],
  ['Gift', 'en'],
  ['Taxi', 'en'],
  ['la cuenta', 'es'],
  ['Ausgang', 'de'],
  ['uscita', 'it'],
  ['sortie', 'fr'],
  ['kiitos', 'fi'],
  ['Моя комната грязная', 'ru'],
  ['Jeg finner ikke billetten', 'no'],
  ['Jeg kan ikke finde billetten', 'da'],
  ['Nemôžem nájsť lístok', 'sk'],
  ['Hello', 'en'],
  ['¡Hola!', 'es'],
  ['PLEASE DO NOT FEED THE BIRDS', 'en'],
  ['What does спасибо mean?', 'en'],
  ['请用 App 扫描 QR 码,然后输入 Wi-Fi 密码.', 'zh'],
  ['Где Starbucks?', 'ru'],
  ['iPhoneの充電器', 'ja'],
  ['東京駅', 'ja'],
  ['Gde je ovde voz za Beograd?', 'sr'],
  [
    'Mira esto ahora https://example.org/the-best-things-to-do-in-the-city',
    'es',
  ],
])('reads %s as %s', (text, lang) => {
  expect(detectLanguage(text)).toBe(lang);
});

it.each([
  ['非常口', 'ja'],
  ['非常口', 'zh'],
  ['pan', 'es'],
  ['hotel', 'cs'],
  ['Er du med?', 'no'],
  ['12:30', 'fr'],
])('gives the doubtful %s to a likely %s', (text, lang) => {
  expect(detectLanguage(text, [lang])).toBe(lang);
});

it('does not let a likely language win a clear case', () => {
  expect(detectLanguage('Où se trouve la gare ?', ['en', 'es'])).toBe('fr');
  expect(detectLanguage('Bahnhof', ['en', 'es'])).toBe('de');
  expect(detectLanguage('请勿吸烟', ['ja'])).toBe('zh');
});

it('always names a language whose script is in the text', () => {
  const word = fc.constantFrom(
    ...LANGUAGES.map(({ nativeName }) => nativeName),
    'x',
    'a@example.org',
  );
  const likely = fc.constantFrom(...LANGUAGES.map(({ code }) => code));
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), likely, (words, lang) => {
      const text = words.join(' ');
      return isWrittenIn(text, detectLanguage(text, [lang]));
    }),
    { seed: 1, numRuns: 300 },
  );
});
