import { describe, expect, it } from 'vitest';
import { toPieces } from '../../../server/src/engines/whisper/audio/pieces';
import { resample } from '../../../server/src/engines/whisper/audio/resample';
import { openWav } from '../../../server/src/engines/whisper/audio/wav';
import { toWindow } from '../../../server/src/engines/whisper/window';
import { joined, RATE, silence, tone, toWav } from './sounds';

const peakOf = samples =>
  samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);
const gap = (a, b) => peakOf(a.map((x, at) => x - b[at]).slice(50, -50));
const secondsOf = pieces => pieces.map(piece => piece.length / RATE);

describe('reading a WAV file', () => {
  const sound = tone(0.1);

  it.each([
    ['8', 1],
    ['16', 2],
    ['24', 2],
    ['24', 6],
    ['32', 1],
    ['32f', 2],
    ['64', 1],
  ])('reads %s bits in %i channels', (depth, channels) => {
    const wav = openWav(toWav(sound, { depth, channels }));
    expect(wav).toMatchObject({ rate: RATE, seconds: 0.1 });
    expect(gap(sound, wav.toMono())).toBeLessThan(0.01);
  });

  it('reads floats under an extensible header', () => {
    const plain = toWav(sound, { depth: '32f' });
    const floatGuid = '0300000000001000800000aa00389b71';
    const extension = Buffer.from(`1600200004000000${floatGuid}`, 'hex');
    const file = Buffer.concat([
      plain.subarray(0, 36),
      extension,
      plain.subarray(36),
    ]);
    file.writeUInt32LE(40, 16);
    file.writeUInt16LE(0xfffe, 20);
    expect(openWav(file).toMono()).toEqual(sound);
  });

  it('skips other chunks, of odd length too', () => {
    const file = toWav(sound);
    const extra = Buffer.from('LIST\x03\0\0\0abc\0');
    expect(
      openWav(Buffer.concat([file.subarray(0, 36), extra, file.subarray(36)]))
        .seconds,
    ).toBe(0.1);
  });

  it.each([0, 0xffffffff])(
    'reads a streamed file of length %i to its end',
    length => {
      const file = toWav(sound);
      file.writeUInt32LE(length, 40);
      expect(openWav(file).seconds).toBe(0.1);
    },
  );

  it('keeps wild floats in range', () => {
    const file = toWav(sound, { depth: '32f' });
    [NaN, Infinity, -1e30].forEach((x, at) =>
      file.writeFloatLE(x, 44 + at * 4),
    );
    expect([...openWav(file).toMono().slice(0, 3)]).toEqual([0, 1, -1]);
  });
});

describe('resampling', () => {
  it.each([8000, 11_025, 22_050, 44_100, 48_000, 96_000])(
    'keeps a tone recorded at %i Hz',
    rate => {
      const result = resample(tone(1, { rate }), rate, RATE);
      expect(result).toHaveLength(RATE);
      expect(gap(result, tone(1))).toBeLessThan(0.005);
    },
  );

  it('removes a tone that is too high, rather than folding it down', () => {
    const high = tone(1, { hertz: 12_000, rate: 48_000 });
    expect(gap(resample(high, 48_000, RATE), silence(1))).toBeLessThan(0.005);
  });
});

describe('cutting a recording into pieces', () => {
  it.each([
    ['nothing', silence(0)],
    ['silence', silence(4)],
    ['a steady offset', silence(4).fill(0.2)],
    ['a click', joined(silence(1), tone(0.02), silence(1))],
  ])('finds none in %s', (_, sound) => {
    expect(toPieces(sound)).toEqual([]);
  });

  it('shortens long silences, and keeps a margin round each sound', () => {
    const sound = joined(silence(5), tone(1), silence(30), tone(1), silence(5));
    expect(secondsOf(toPieces(sound))).toEqual([3.2]);
  });

  it('keeps a soft voice beside a loud one', () => {
    const sound = joined(tone(2), silence(3), tone(2, { level: 0.005 }));
    expect(secondsOf(toPieces(sound))).toEqual([4.6]);
  });

  it('brings quiet and loud sound to one level', () => {
    const [quiet] = toPieces(tone(1, { level: 0.001 }));
    const [loud] = toPieces(tone(1, { level: 0.9 }));
    expect(peakOf(quiet)).toBeCloseTo(peakOf(loud));
  });

  it('cuts in the pauses', () => {
    const sound = joined(
      tone(9),
      silence(0.5),
      tone(12),
      silence(0.5),
      tone(8),
    );
    expect(secondsOf(toPieces(sound))).toEqual([9.28, 12.5, 8.22]);
  });

  it('loses nothing of a minute with no pause', () => {
    const seconds = secondsOf(toPieces(tone(60)));
    expect(seconds.reduce((sum, x) => sum + x)).toBeCloseTo(60);
    expect(Math.max(...seconds)).toBeLessThanOrEqual(16);
  });
});

it.each([1, 17])(
  'a window with a stride of %i weighs as much as 30 s',
  stride => {
    const { positions, bias } = toWindow(tone(2), stride);
    const weight = bias.reduce((sum, x) => sum + Math.exp(x), 0);
    expect(Math.abs(weight - 1500)).toBeLessThan(stride);
    expect(new Set(positions).size).toBe(positions.length);
    expect(Math.max(...positions)).toBeLessThan(1500);
  },
);
