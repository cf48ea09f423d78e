import { LANGUAGES } from '@wayword/contract/languages';
import { findLanguages } from '../../src/settings/findLanguages';
import { serverForm } from '../../src/settings/serverForm';

const addressOf = (address, allowsPlainHttp = true) =>
  serverForm({ serverAddress: '', allowsPlainHttp }).safeParse({
    address,
    token: '',
  }).data?.address;

test.each([
  ['http://127.0.0.1:8787/', 'http://127.0.0.1:8787'],
  [' http://127.0.0.1:8787 ', 'http://127.0.0.1:8787'],
  ['http://127.0.0.1:8787/translate', 'http://127.0.0.1:8787'],
  ['localhost:8787', 'http://localhost:8787'],
  ['[::1]:8787', 'http://[::1]:8787'],
  ['Example.org/wayword/health/', 'https://example.org/wayword'],
  ['not an address', undefined],
  ['ftp://example.org', undefined],
  ['', undefined],
])('the address "%s" means %s', (typed, address) => {
  expect(addressOf(typed)).toBe(address);
});

test('a release build uses HTTPS only', () => {
  expect(addressOf('http://example.org', false)).toBeUndefined();
  expect(addressOf('localhost:8787', false)).toBe('https://localhost:8787');
});

test.each([
  ['es', 'es'],
  ['ESPANOL', 'es'],
  ['germ', 'de'],
  ['日本', 'ja'],
  ['zh-hant', 'zh-Hant'],
  ['traditional', 'zh-Hant'],
])('searching languages for "%s" finds %s first', (query, code) => {
  expect(findLanguages(query)[0].code).toBe(code);
});

test('an empty search lists every language, at least 90', () => {
  expect(findLanguages('')).toEqual(LANGUAGES);
  expect(LANGUAGES.length).toBeGreaterThanOrEqual(90);
});
