import { afterAll, beforeAll, expect, it } from 'vitest';
import { createCpu } from '../../server/src/engines/cpu';
import { resample } from '../../server/src/engines/whisper/audio/resample';
import { openWav } from '../../server/src/engines/whisper/audio/wav';
import { transcribe } from '../../server/src/jobs/transcribe';
import { createModelStore } from '../../server/src/models/store';
import { testTranscribe } from '../models/transcribe';
import {
  joined,
  pinkNoise,
  RATE,
  silence,
  tone,
  toWav,
} from '../server/speech/sounds';
import { describeWith } from '../support/prerequisites';
import { synthesiseSpeech } from '../support/synthesiseSpeech';

function spoken(text, rate = RATE) {
  const wav = openWav(synthesiseSpeech(text));
  return resample(wav.toMono(), wav.rate, rate);
}

describeWith(['espeak-ng'], 'speech to text on a real model', () => {
  let engine;
  const hear = (audio, { lang, signal = new AbortController().signal } = {}) =>
    transcribe(work => work(engine), { audio, lang }, { signal });

  beforeAll(async () => {
    const prepared = await testTranscribe.prepare(createModelStore());
    engine = await prepared.load(createCpu(1).share());
  });
  afterAll(() => engine?.dispose());

  it.each([
    ['en-us', 'Good morning', /^good morning\W?$/i, 'en'],
    ['es', '¿Dónde está la estación?', /la estación/i, 'es'],
  ])(
    'writes down %s and names the language',
    async (voice, text, right, lang) => {
      expect(await hear(synthesiseSpeech(text, voice))).toEqual({
        text: expect.stringMatching(right),
        detectedLang: lang,
      });
    },
  );

  it.each([
    { rate: 8000, depth: '8', channels: 1 },
    { rate: 44_100, depth: '24', channels: 2 },
    { rate: 48_000, depth: '32f', channels: 2 },
  ])('reads $depth bits at $rate Hz', async format => {
    const audio = toWav(spoken('Thank you very much', format.rate), format);
    expect((await hear(audio)).text).toMatch(/thank you very much/i);
  });

  it('hears a clip that peaks at -50 dB', async () => {
    const quiet = spoken('Where is the train station?').map(x => x / 300);
    expect((await hear(toWav(quiet))).text).toMatch(/train station/i);
  });

  it.each([
    ['silence', silence(4)],
    ['faint noise', pinkNoise(4, -45)],
    ['loud noise', pinkNoise(9, -18)],
    ['mains hum', tone(3, { hertz: 100 })],
    ['beeps', joined(tone(0.3), silence(0.5), tone(0.3), silence(1))],
  ])('finds no words in %s, with or without a hint', async (_, sound) => {
    expect(await hear(toWav(sound))).toEqual({ text: '' });
    expect(await hear(toWav(sound), { lang: 'es' })).toEqual({ text: '' });
  });

  it('hears a whole minute, in order', async () => {
    const days = [
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
      'Saturday',
      'Sunday',
    ];
    const plans = [
      'we will take the early train to the city and look for a small hotel near the old station',
      'my sister wants to visit the museum and then have a cup of coffee with her friends by the river',
      'the weather should be good enough for a long walk in the mountains with all of the children',
      'I have to go to the bank and the post office before they close at five in the afternoon',
      'there is a market in the main square where you can buy fresh fruit and very good cheese',
      'everyone is invited to dinner at a little restaurant on the other side of the bridge',
      'we will pack our bags and call a taxi to the airport because it is time to go home',
    ];
    const minute = silence(60);
    days.forEach((day, at) =>
      minute.set(spoken(`On ${day}, ${plans[at]}.`), at * 8.8 * RATE),
    );
    const { text } = await hear(toWav(minute));
    expect(text.match(/\w+day/g)).toEqual(days);
    expect(text).toMatch(/go home\W?$/);
  });

  it('keeps requests apart, and goes on after one is cancelled', async () => {
    const leaving = new AbortController();
    const replies = Promise.allSettled([
      hear(synthesiseSpeech('Never mind'), leaving),
      hear(synthesiseSpeech('Good morning')),
      hear(synthesiseSpeech('Thank you very much')),
    ]);
    setImmediate(() => leaving.abort());
    expect(await replies).toMatchObject([
      { reason: { name: 'AbortError' } },
      { value: { text: expect.stringMatching(/good morning/i) } },
      { value: { text: expect.stringMatching(/thank you/i) } },
    ]);
  });

  it('refuses a language that Whisper lacks', async () => {
    await expect(hear(toWav(tone(1)), { lang: 'ga' })).rejects.toMatchObject({
      code: 'unsupported_language',
    });
  });
});
