import { LlamaContextSequence } from 'node-llama-cpp';
import { expect, it, vi } from 'vitest';
import { examplePrompter, testTranslate } from '../models/translate';
import { describeWith } from '../support/prerequisites';
import { generatorFrom } from './generatorSupport';

describeWith(['pip'], 'the generator on the test translator', () => {
  const model = generatorFrom(testTranslate);
  const translate = (text, target, generation = {}) =>
    model.generate({
      ...examplePrompter({ text, source: 'en', target }),
      ...generation,
    });

  it('gives no reply a token of another', async () => {
    const words =
      'cat dog sun red two oak tea sky fox ice map owl pen egg jam bus'.split(
        ' ',
      );
    // Uneven prompts end at different times, and there are more of them than lanes.
    const replies = await Promise.all(
      words.map((word, at) =>
        model.generate({
          prompt: ` ${word}`.repeat(7 + (at % 4)),
          maxTokens: 3,
        }),
      ),
    );
    expect(replies).toEqual(
      words.map(word => ({ text: ` ${word}`.repeat(3), cutOff: true })),
    );
  });

  it('reads an instruction once, and writes many sentences in the steps of one', async () => {
    await translate('Hello.', 'es');
    const numbers = [2, 3, 4, 5, 6, 7, 8, 9];
    const steps = await model.stepsFor(async () => {
      const replies = await Promise.all(
        numbers.map(number => translate(`I have ${number} books.`, 'es')),
      );
      expect(replies.map(reply => reply.text)).toEqual(
        numbers.map(number => expect.stringContaining(`${number} libros`)),
      );
    });
    expect(steps).toBeLessThan(14);
  });

  it('keeps the instructions of different languages apart', async () => {
    const replies = await Promise.all(
      ['de', 'es', 'de', 'es'].map(target =>
        translate('The water is cold.', target),
      ),
    );
    expect(replies.map(({ text }) => text.match(/Wasser|agua/)?.[0])).toEqual([
      'Wasser',
      'agua',
      'Wasser',
      'agua',
    ]);
  });

  it('starts no new evaluation for a sentence, since each one holds on to memory', async () => {
    const started = vi.spyOn(
      LlamaContextSequence.prototype,
      'evaluateWithMetadata',
    );
    for (const seed of [1, 2, 3]) {
      await translate('Thank you.', 'es', { maxTokens: 2 });
      await translate('Thank you.', 'es', {
        maxTokens: 2,
        temperature: 1,
        seed,
      });
    }
    expect(started).toHaveBeenCalledOnce();
  });

  it('counts tokens, and refuses a prompt that it would have to cut', async () => {
    const prompt = '𠮷𩸽'.repeat(200);
    expect(await model.generator.fits(prompt, 1)).toBe(false);
    expect(await model.generator.fits('Hello', 1000)).toBe(true);
    expect(await model.generator.fits('Hello', 1024)).toBe(false);
    await expect(model.generate({ prompt })).rejects.toMatchObject({
      code: 'too_large',
    });
  });

  it('lets a fault or an abort cost only its own reply', async () => {
    const stop = new AbortController();
    const fault = new Error('The listener broke.');
    const results = await Promise.allSettled(
      [
        { signal: AbortSignal.abort() },
        { signal: stop.signal, onText: () => stop.abort() },
        {
          onText() {
            throw fault;
          },
        },
        {},
      ].map(generation => translate('The water is cold.', 'es', generation)),
    );
    expect(results).toMatchObject([
      { reason: { name: 'AbortError' } },
      { reason: { name: 'AbortError' } },
      { reason: fault },
      { value: { text: expect.stringContaining('agua') } },
    ]);
  });
});
