import { ApiError } from '@wayword/contract/errors';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { openWav } from '../../../server/src/engines/whisper/audio/wav';
import { transcribe } from '../../../server/src/jobs/transcribe';
import { tone, toWav } from './sounds';

const context = { signal: new AbortController().signal };
const clip = toWav(tone(0.1));

const hearing = (reply, request = {}) =>
  transcribe(
    work => work({ transcribe: async () => reply }),
    { audio: clip, ...request },
    context,
  );

function withField(at, value, bytes = 4) {
  const file = Buffer.from(clip);
  file.writeUIntLE(value, at, bytes);
  return file;
}
const lasting = seconds =>
  Buffer.concat([withField(40, seconds * 32_000)], 44 + seconds * 32_000);

describe('the transcript', () => {
  it.each([
    ['[MUSIC]', ''],
    ['♪ ... ♪', ''],
    ['（拍手）', ''],
    ['(door slams) one ticket please', 'one ticket please'],
    ['Left *coughs* or right?', 'Left or right?'],
    ['What is 2 * 3 * 4?', 'What is 2 * 3 * 4?'],
  ])('of "%s" is "%s"', async (text, right) => {
    expect((await hearing({ text, detectedLang: 'en' })).text).toBe(right);
  });

  it('names no language when nobody spoke', async () => {
    expect(await hearing({ text: '[wind]', detectedLang: 'nn' })).toEqual({
      text: '',
    });
  });

  it.each([
    [undefined, '这个车站'],
    ['zh', '这个车站'],
    ['zh-Hant', '這個車站'],
  ])('of Chinese asked for as %s is %s', async (lang, text) => {
    expect(
      await hearing({ text: '這個车站', detectedLang: 'zh' }, { lang }),
    ).toEqual({ text, detectedLang: lang ?? 'zh' });
  });

  it('of Japanese keeps its characters', async () => {
    const reply = { text: '電車の時間', detectedLang: 'ja' };
    expect(await hearing(reply)).toEqual(reply);
  });
});

describe('an upload', () => {
  it.each([
    ['is empty', Buffer.alloc(0), 'unsupported_media'],
    ['is another format', Buffer.from('RIFF0000WEBPVP8 '), 'unsupported_media'],
    ['is compressed', withField(20, 0x55, 2), 'unsupported_media'],
    ['has no channels', withField(22, 0, 2), 'unsupported_media'],
    [
      'would grow 16,000-fold in resampling',
      withField(24, 1),
      'unsupported_media',
    ],
    ['is cut in its header', clip.subarray(0, 30), 'bad_request'],
    ['is cut in its sound', clip.subarray(0, 1000), 'bad_request'],
    ['claims gigabytes', withField(40, 3e9), 'bad_request'],
    [
      'is a million empty chunks',
      Buffer.concat([clip.subarray(0, 12)], 8e6),
      'bad_request',
    ],
    ['is too long', lasting(63), 'too_large'],
  ])('that %s is refused before the engine loads', async (_, audio, code) => {
    const withEngine = vi.fn();
    await expect(
      transcribe(withEngine, { audio }, context),
    ).rejects.toMatchObject({ code });
    expect(withEngine).not.toHaveBeenCalled();
  });

  it('may run two seconds over the minute', async () => {
    expect(
      (await hearing({ text: 'Hello' }, { audio: lasting(62) })).text,
    ).toBe('Hello');
  });

  it('with a damaged header is read or refused, and nothing else', () => {
    fc.assert(
      fc.property(fc.nat(43), fc.nat(255), (at, byte) => {
        try {
          return openWav(withField(at, byte, 1))
            .toMono()
            .every(Number.isFinite);
        } catch (error) {
          return error instanceof ApiError;
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
