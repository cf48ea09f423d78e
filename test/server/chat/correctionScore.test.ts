import { expect, it } from 'vitest';
import { editsLeft, rewriteIn } from '../../../bench/routes/tutor/corrections';

const SENTENCE = 'She go to school every day.';
const CORRECTED = 'she goes to school every day';

it.each([
  [
    'You wrote "She go to school every day". Say **She goes to school every day.**',
    CORRECTED,
  ],
  ['Corrected sentence: She **goes** to school every day.', CORRECTED],
  ['**She go to school every day.** is right.', undefined],
  ['The part "to school every day" is fine.', undefined],
  ['Well done! Try **We walk home at night.**', undefined],
])('the benchmark reads the correction in %j', (reply, rewrite) => {
  expect(rewriteIn(reply, SENTENCE)).toBe(rewrite);
});

it('the benchmark counts edits to the nearest correction', () => {
  expect(editsLeft(SENTENCE, ['She went to school daily.', CORRECTED])).toBe(2);
});
