import { LANGUAGES } from '@wayword/contract/languages';
import {
  isRightToLeft,
  isWrittenIn,
  scriptsIn,
  writesSpaces,
} from '@wayword/contract/scripts';

test('scripts are listed by their share of the letters', () => {
  expect(scriptsIn('Пароль от Wi-Fi: 水')).toEqual([
    'Cyrillic',
    'Latin',
    'Han',
  ]);
  expect(scriptsIn('駅はどこですか')).toEqual(['Kana', 'Han']);
  expect(scriptsIn('12:30 ٣ 😀 ?')).toEqual([]);
});

test('every language writes its own name in its usual script', () => {
  expect(
    LANGUAGES.filter(({ code, nativeName }) => !isWrittenIn(nativeName, code)),
  ).toEqual([]);
  expect(isWrittenIn('你好 PIN', 'ko')).toBe(false);
});

test.each([
  ['18:40 البوابة B7', true],
  ['"שלום"', true],
  ['Gate بوابة', false],
  ['123', false],
])('%s runs right to left: %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('languages without spaces between words are known', () => {
  expect(
    ['en', 'ko', 'zh-Hant', 'ja', 'th', 'km'].filter(writesSpaces),
  ).toEqual(['en', 'ko']);
});
