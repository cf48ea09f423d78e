import { describe, expect, it, vi } from 'vitest';
import { createListener } from '../../../server/src/engines/whisper/listener';
import { createTranscriber } from '../../../server/src/engines/whisper/transcriber';
import { joined, silence, tone, toWav } from './sounds';

// Here a token is its own text.
const vocabulary = {
  start: 'start',
  end: 'end',
  noSpeech: 'noSpeech',
  task: [],
  languages: new Map(['en', 'nn', 'zh'].map(code => [code, code])),
  toText: tokens => tokens.join(' '),
};
const says =
  (...words) =>
  said => ({ [words[said.length] ?? 'end']: 1 });

/** `opening` and `next` give the chances of the first token and of each word. */
async function transcribe({
  opening = { en: 1 },
  next,
  sound = tone(2),
  lang,
}) {
  const network = vi.fn(
    async window => async branches =>
      branches.map(branch => {
        const trail = [...branch.trail, ...branch.tokens];
        const chances =
          trail.length === 1
            ? opening
            : next(trail.slice(2), window.positions.length / 50);
        const choices = Object.entries(chances).map(([token, chance]) => ({
          token,
          logProbability: Math.log(chance),
        }));
        return { trail, choices };
      }),
  );
  const run = createTranscriber(
    createListener(network, vocabulary),
    vocabulary,
  );
  return {
    ...(await run(toWav(sound), { lang })),
    passes: network.mock.calls.length,
  };
}

describe('the search', () => {
  it('gives up a first guess that leads nowhere', async () => {
    const chances = {
      '': { wreck: 0.6, recognise: 0.4 },
      wreck: { a: 0.2 },
      recognise: { speech: 0.9 },
    };
    const next = said => chances[said.join(' ')] ?? { end: 1 };
    expect(await transcribe({ next })).toEqual({
      text: 'recognise speech',
      detectedLang: 'en',
      passes: 1,
    });
  });

  it('redoes a loop with the whole window', async () => {
    const next = (said, seconds) =>
      seconds === 30 ? says('go', 'on')(said) : { go: 1 };
    expect(await transcribe({ next })).toMatchObject({
      text: 'go on',
      passes: 2,
    });
  });

  it('keeps one round of a loop that comes back', async () => {
    const next = said => ({
      [said.length === 0 ? 'so' : ['on', 'and'][said.length % 2]]: 1,
    });
    expect((await transcribe({ next })).text).toBe('so and on');
  });

  it('lets a speaker repeat a word', async () => {
    expect(
      await transcribe({ next: says('no', 'no', 'no', 'no', 'no') }),
    ).toMatchObject({ text: 'no no no no no', passes: 1 });
  });

  it('splits a piece with more tokens than the decoder holds', async () => {
    const next = (said, seconds) =>
      seconds > 12 ? { [`word${said.length}`]: 1 } : says('half')(said);
    const sound = joined(tone(7), silence(0.5), tone(7));
    expect((await transcribe({ next, sound })).text).toBe('half half');
  });

  it('gives up on a short piece whose text never ends', async () => {
    const next = said => ({ [`word${said.length}`]: 1 });
    await expect(transcribe({ next })).rejects.toMatchObject({
      code: 'bad_model_output',
    });
  });
});

it.each([
  [{ noSpeech: 0.9, en: 0.1 }, ''],
  [{ noSpeech: 0.4, nn: 0.6 }, ''],
  [{ noSpeech: 0.65, en: 0.2, zh: 0.15 }, ''],
  [{ noSpeech: 0.65, zh: 0.2, en: 0.15 }, 'yes'],
  [{ noSpeech: 0.8, en: 0.2 }, 'yes'],
  [{ noSpeech: 0.1, nn: 0.9 }, 'yes'],
])('tells noise from speech: %j gives "%s"', async (opening, text) => {
  expect((await transcribe({ opening, next: says('yes') })).text).toBe(text);
});

describe('a language hint', () => {
  it('wins over what is heard', async () => {
    expect(
      (await transcribe({ next: says('好'), lang: 'zh-Hant' })).detectedLang,
    ).toBe('zh');
  });

  it('that Whisper lacks is refused', async () => {
    await expect(transcribe({ lang: 'eo' })).rejects.toMatchObject({
      code: 'unsupported_language',
    });
  });
});
