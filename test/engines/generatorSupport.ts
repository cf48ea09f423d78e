import { afterAll, beforeAll, expect, it } from 'vitest';
import { createModelStore } from '../../server/src/models/store';

export const user = text => ({ role: 'user', text });

/** Loads a generator for a suite, on one thread whose turns are counted. */
export function generatorFrom(source) {
  let engine;
  const model = {
    steps: 0,
    onStep: () => {},
    get generator() {
      return engine.generator ?? engine;
    },
    generate: generation =>
      model.generator.generate({
        maxTokens: 12,
        signal: new AbortController().signal,
        ...generation,
      }),
    async stepsFor(work) {
      const before = model.steps;
      await work();
      return model.steps - before;
    },
  };
  function turn(step) {
    model.steps++;
    model.onStep();
    return step();
  }
  beforeAll(async () => {
    const prepared = await source.prepare(createModelStore());
    engine = await prepared.load({ threads: 1, turn });
  });
  afterAll(() => engine?.dispose());
  return model;
}

/** What holds for the test tutor wherever it runs. */
export function behavesAsChatModel(model) {
  const prompt = [
    { role: 'system', text: 'Answer in one short sentence.' },
    user('What is the capital of France?'),
  ];

  it('streams a reply to its end', async () => {
    const pieces = [];
    const reply = await model.generate({
      prompt,
      onText: piece => pieces.push(piece),
    });
    expect(reply).toEqual({
      text: 'The capital of France is Paris.',
      cutOff: false,
    });
    expect(pieces.length).toBeGreaterThan(3);
    expect(pieces.join('')).toBe(reply.text);
  });

  it('tells a stop string from being cut off', async () => {
    expect(await model.generate({ prompt, stop: [' of France'] })).toEqual({
      text: 'The capital',
      cutOff: false,
    });
    expect(await model.generate({ prompt, maxTokens: 2 })).toEqual({
      text: 'The capital',
      cutOff: true,
    });
  });

  it('continues a plain string', async () => {
    const { text } = await model.generate({
      prompt: 'one, two, three, four,',
      maxTokens: 1,
    });
    expect(text).toBe(' five');
  });

  it('holds a reply to a JSON schema', async () => {
    const jsonSchema = {
      type: 'object',
      properties: { planet: { enum: ['Mars'] }, far: { type: 'boolean' } },
      required: ['planet', 'far'],
    };
    const { text, cutOff } = await model.generate({
      prompt,
      jsonSchema,
      maxTokens: 60,
    });
    expect(JSON.parse(text)).toEqual({
      planet: 'Mars',
      far: expect.any(Boolean),
    });
    expect(cutOff).toBe(false);
  });
}
