import { afterAll, beforeAll, expect, it } from 'vitest';
import { createCpu } from '../../server/src/engines/cpu';
import { translate } from '../../server/src/jobs/translate';
import { lookUpWord } from '../../server/src/jobs/word';
import { createModelStore } from '../../server/src/models/store';
import { testTranslate } from '../models/translate';
import { describeWith } from '../support/prerequisites';

describeWith(['pip'], 'translation on its test model', () => {
  let engine;

  beforeAll(async () => {
    const prepared = await testTranslate.prepare(createModelStore());
    engine = await prepared.load(createCpu(1).share());
  });
  afterAll(() => engine?.dispose());

  async function run(job, request) {
    const updates = [];
    const reply = await job(
      work => work(engine),
      { source: 'en', target: 'es', ...request },
      {
        signal: new AbortController().signal,
        onUpdate: ({ text }) => updates.push(text),
      },
    );
    return { ...reply, updates };
  }

  it('detects the language, and streams sentence by sentence', async () => {
    const reply = await run(translate, {
      text: 'The water is cold. Where is the station?',
      source: 'auto',
    });
    expect(reply.detectedLang).toBe('en');
    expect(reply.updates).toEqual([
      expect.stringMatching(/agua/),
      expect.stringMatching(/estación\?$/),
    ]);
    expect(reply.updates.join('')).toBe(reply.translatedText);
  });

  it('keeps the rows and prices of a menu', async () => {
    const { translatedText } = await run(translate, {
      text: 'milk 1.50\nwater 2.00\n\nred wine 4.75',
    });
    expect(translatedText).toMatch(
      /^leche 1\.50\nagua 2\.00\n\n.*vino.* 4\.75$/i,
    );
  });

  it('keeps an address, a number and an emoji', async () => {
    const { translatedText } = await run(translate, {
      text: 'Room 214 is ready. 🔑 Please write to front.office@example.org today.',
      target: 'fr',
    });
    expect(translatedText).toMatch(/214.*🔑.*front\.office@example\.org/u);
    expect(translatedText).not.toMatch(/ready|write/);
  });

  it('looks up a word, with its reading', async () => {
    expect(
      await run(lookUpWord, { word: 'water', target: 'ru' }),
    ).toMatchObject({
      translation: expect.stringMatching(/^вода$/i),
      romanization: expect.stringMatching(/^voda$/i),
    });
  });
});
