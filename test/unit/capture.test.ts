import { uploadFormat } from '../../src/scan/uploadFormat';
import { discardAfter } from '../../src/services/discardAfter';
import { listeningLocale } from '../../src/speech/locale';

test.each([
  ['a 48-megapixel photo', [8064, 6048], [2048, 1536]],
  ['a small picture', [640, 480], [640, 480]],
  ['a long receipt', [1024, 12288], [512, 6144]],
])('%s is sent at a legible size', (_, [width, height], sent) => {
  const format = uploadFormat({ width, height });
  expect([format.width, format.height]).toEqual(sent);
});

test.each([
  ['es', 'en-GB', 'es-ES'],
  ['es', 'es_MX', 'es-MX'],
  ['en', 'en', 'en-US'],
  ['sr', 'sr-Latn-BA', 'sr-BA'],
  ['no', 'en-GB', 'nb-NO'],
  ['tl', 'en-GB', 'fil-PH'],
  ['zh-Hant', 'zh-Hant-HK', 'zh-TW'],
  ['eo', 'en-GB', 'eo'],
])('%s on a phone set to %s is listened for as %s', (lang, device, locale) => {
  expect(listeningLocale(lang, device)).toBe(locale);
});

test('a result stands although its file could not be deleted', async () => {
  const file = { discard: () => Promise.reject(new Error('locked')) };
  await expect(discardAfter(file, async () => 'text')).resolves.toBe('text');
});
