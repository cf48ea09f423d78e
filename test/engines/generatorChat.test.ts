import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { testTutor } from '../models/tutor';
import { behavesAsChatModel, generatorFrom, user } from './generatorSupport';

const RULES = 'You are a patient tutor who answers in a few words. '.repeat(6);
const introduction = name => [
  { role: 'system', text: RULES },
  user(`My dog is called ${name}. What is my dog called?`),
];

describe('the generator on the test tutor', () => {
  const model = generatorFrom(testTutor);
  const stepsToFirstWord = generation =>
    model.stepsFor(() => model.generate({ ...generation, maxTokens: 1 }));

  it('reads only what is new in a follow-up, even after another conversation', async () => {
    const question = user(`${'I like trains. '.repeat(20)}What do I like?`);
    const { text } = await model.generate({ prompt: [question], maxTokens: 4 });
    await model.generate({ prompt: [user('Hello!')], maxTokens: 1 });
    const prompt = [question, { role: 'assistant', text }, user('Why?')];
    expect(await stepsToFirstWord({ prompt })).toBe(1);
  });

  it('shares an instruction between conversations, and none of their text', async () => {
    const instruction = RULES;
    const first = await model.generate({
      instruction,
      prompt: introduction('Biscuit'),
    });
    expect(first.text).toContain('Biscuit');
    const prompt = introduction('Rex');
    expect(await stepsToFirstWord({ instruction, prompt })).toBe(1);
    const stranger = await model.generate({
      instruction,
      prompt: [prompt[0], user('What is my dog called?')],
    });
    expect(stranger.text).not.toMatch(/Biscuit|Rex/);
  });

  it('stops reading a long prompt within one step', async () => {
    const stop = new AbortController();
    const last = model.steps + 2;
    model.onStep = () => model.steps === last && stop.abort();
    await expect(
      model.generate({
        prompt: [user('word '.repeat(3000))],
        signal: stop.signal,
      }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    await sleep(500);
    expect(model.steps).toBe(last);
  });

  it('samples afresh each time, unless it is given a seed', async () => {
    const sample = async seed =>
      (
        await model.generate({
          prompt: 'A',
          temperature: 2,
          maxTokens: 6,
          seed,
        })
      ).text;
    expect(await sample()).not.toBe(await sample());
    expect(await sample(7)).toBe(await sample(7));
    expect(await sample(7)).not.toBe(await sample(8));
  });

  behavesAsChatModel(model);

  it('fails what is under way when it is unloaded', async () => {
    const unloaded = model.generate({
      prompt: [user('Tell me a long story.')],
      onText: () => model.generator.dispose(),
    });
    await expect(unloaded).rejects.toThrow('unloaded');
  });
});
