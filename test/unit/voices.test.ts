import { engineRate } from '../../src/speech/rate';
import { chooseVoices } from '../../src/speech/voices';

const voice = (locale, more = {}) => ({
  id: locale,
  locale,
  worksOffline: true,
  quality: 1,
  ...more,
});
const choose = (...locales) =>
  chooseVoices(locales.map(locale => voice(locale)));

test('old language codes match', () => {
  expect(choose('iw-IL', 'nb-NO', 'in_ID', 'fil-PH')).toEqual({
    he: 'iw-IL',
    no: 'nb-NO',
    id: 'in_ID',
    tl: 'fil-PH',
  });
});

test('Mandarin never gets a Cantonese voice', () => {
  expect(choose('zh-HK', 'zh-TW', 'zh-CN')).toEqual({
    zh: 'zh-CN',
    'zh-Hant': 'zh-TW',
  });
  expect(choose('zh-HK', 'zh_Hant_HK', 'yue-HK')).toEqual({});
});

test('a voice that needs the network does not count', () => {
  expect(chooseVoices([voice('es-ES', { worksOffline: false })])).toEqual({});
});

test("the language's usual region wins, then quality", () => {
  const voices = [
    voice('fr-CA', { quality: 9 }),
    voice('fr-FR'),
    voice('fr-FR', { id: 'best', quality: 2 }),
  ];
  expect(chooseVoices(voices)).toEqual({ fr: 'best' });
});

test('normal speed is 0.5 on iOS and 1 on Android', () => {
  expect([0.5, 1, 1.5].map(rate => engineRate(rate, 'ios'))).toEqual([
    0.25, 0.5, 0.75,
  ]);
  expect(engineRate(1, 'android')).toBe(1);
});
