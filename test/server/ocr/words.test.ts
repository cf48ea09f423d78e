import { describe, expect, it } from 'vitest';
import { decodeLine } from '../../../server/src/engines/ocr/paddle/decode';
import { respell } from '../../../server/src/engines/ocr/tesseract/spelling';
import { textOf } from '../../../server/src/engines/ocr/words';

/** One character a frame, six frames to a line height; _ is the blank. */
function decode(frames) {
  const symbols = ['_', ...new Set(frames.replace(/[_ ]/g, '')), ' '];
  const scores = [...frames].flatMap(frame =>
    symbols.map(symbol => Number(symbol === frame)),
  );
  const box = { x: 0, y: 0, width: frames.length, height: 6, angle: 0 };
  return decodeLine(Float32Array.from(scores), symbols, box);
}
const backwards = text => [...text].reverse().join('');

describe('decodeLine', () => {
  it('counts a held symbol once, and a repeated one twice', () => {
    const { words, skipped } = decode('_ttol_ll_  _rooad_');
    expect(textOf(words)).toBe('toll road');
    expect(skipped).toBe(0);
  });

  it('notices a stretch that the model passed over', () => {
    expect(decode('_4_5_0' + '_'.repeat(18)).skipped).toBeGreaterThan(0.7);
  });

  it.each([
    [[backwards('الطوارئ'), backwards('مخرج')], 'مخرج الطوارئ'],
    [[backwards('درهم'), '12.50', backwards('شاي')], 'شاي 12.50 درهم'],
    [
      ['Gate', '17', backwards('البوابة'), backwards('إلى')],
      'إلى البوابة Gate 17',
    ],
    [['25' + backwards('رقم')], 'رقم25'],
    [
      ['Emergency', 'exit', 'only', backwards('طوارئ'), backwards('مخرج')],
      'Emergency exit only مخرج طوارئ',
    ],
  ])(
    'puts Arabic that comes from left to right into reading order (%#)',
    (seen, text) => {
      expect(textOf(decode(seen.join(' ')).words)).toBe(text);
    },
  );
});

describe('respell', () => {
  it.each([
    ['εἶναι', 'είναι'],
    ['محطةالقطار', 'محطة القطار'],
    ['نعم,', 'نعم،'],
    ['ভাষ৷', 'ভাষা'],
    ['น้\u0e4d\u0e32', 'น้ำ'],
    ['\u00b5όνο', 'μόνο'],
    ['1,50', '1,50'],
  ])('writes %s as %s', (read, right) => {
    expect(respell(read)).toBe(right);
  });
});
