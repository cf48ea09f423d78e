import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitWords } from '../../../server/src/jobs/tokens';

const joined = tokens => tokens.map(token => token.text).join('');

it.each([
  [
    'fr',
    "Aujourd’hui, l’école est 'fermée'.",
    'Aujourd’hui l’ école est fermée',
  ],
  ['it', "Un po' dell'acqua", "Un po dell' acqua"],
  ['en', "Don't pay 12 at example.org/shop 😀", "Don't pay at"],
  ['zh', '我想明天去上海。', '我 想 明天 去 上海'],
  ['zh', '她在研究生命。', '她 在 研究 生命'],
  ['zh', '请问火车站在哪个门', '请问 火车站 在 哪个 门'],
  ['zh-Hant', '請問火車站在哪個門', '請問 火車站 在 哪個 門'],
  ['zh', '今天天气很好，有Wi-Fi', '今天 天气 很 好 有 Wi Fi'],
  ['th', 'เขาชอบกาแฟ', 'เขา ชอบ กาแฟ'],
  ['ja', '昨日、京都へ行きました。', '昨日 京都 へ 行きました'],
])('finds the words in %s: %s', (source, text, words) => {
  const { tokens } = splitWords({ text, source });
  expect(tokens.filter(token => token.isWord).map(token => token.text)).toEqual(
    words.split(' '),
  );
  expect(joined(tokens)).toBe(text);
});

it('detects the language when asked to', () => {
  expect(
    splitWords({ text: 'Wo ist der Hafen?', source: 'auto' }).detectedLang,
  ).toBe('de');
});

it('rebuilds any text from its tokens', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      ...'l’ \n。行きたー々ｶﾞ𠮷我的們乾\uf900😀',
      'a@example.org',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30 }),
      fc.constantFrom('ja', 'zh', 'zh-Hant', 'fr'),
      (text, source) => {
        expect(joined(splitWords({ text, source }).tokens)).toBe(text);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});
