import { expect, it } from 'vitest';
import { toChineseScript } from '../../../server/src/text/chinese';

it.each([
  ['效果显著', 'zh', '效果显著'],
  ['台北離這裡很近', 'zh-Hant', '台北離這裡很近'],
  ['他看著我', 'zh', '他看着我'],
  ['面包', 'zh-Hant', '麵包'],
  ['火車站在这里', 'zh', '火车站在这里'],
])('%s in %s is %s', (text, script, converted) => {
  expect(toChineseScript(text, script)).toBe(converted);
});
