import { describe, expect, it } from 'vitest';
import { decodeLine } from '../../../server/src/engines/ocr/paddle/decode';
import { skippedShare } from '../../../server/src/engines/ocr/paddle/skipped';
import { respell } from '../../../server/src/engines/ocr/tesseract/spelling';
import { textOf } from '../../../server/src/engines/ocr/words';

/** One character a frame, six frames to a line height; _ is the blank. */
function decode(frames) {
  const symbols = ['_', ...new Set(frames.replace(/[_ ]/g, '')), ' '];
  const scores = [...frames].flatMap(frame =>
    symbols.map(symbol => Number(symbol === frame)),
  );

  return decodeLine(Float32Array.from(scores), symbols, frames.length / 6);
}
const backwards = text => [...text].reverse().join('');

describe('decodeLine', () => {
  it('counts a held symbol once, and a repeated one twice', () => {
    expect(textOf(decode('_ttol_ll_  _rooad_').words)).toBe('toll road');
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

describe('skippedShare', () => {
  /** Ten heights long, with level stripes for ink in the first `inked` of them. */
  const line = inked => ({
    width: 480,
    height: 48,
    data: Uint8Array.from({ length: 480 * 48 * 3 }, (_, at) =>
      (at / 3) % 480 < inked * 48 && Math.floor(at / 3 / 480) % 2 ? 0 : 255,
    ),
  });
  const places = [0.5, 1, 1.5];

  it('counts ink that got no character', () => {
    expect(skippedShare(line(10), places, 10)).toBeCloseTo(0.8, 1);
  });

  it('does not count bare paper', () => {
    expect(skippedShare(line(2), places, 10)).toBe(0);
  });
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
