import { isValidQuestion, MIN_QUESTIONS } from '@wayword/contract/questions';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCpu } from '../../server/src/engines/cpu';
import { chat } from '../../server/src/jobs/chat';
import { writePassage } from '../../server/src/jobs/passage';
import { createModelStore } from '../../server/src/models/store';
import { testTutor } from '../models/tutor';

describe('the tutor on its test model', () => {
  let generator;

  beforeAll(async () => {
    const prepared = await testTutor.prepare(createModelStore());
    generator = await prepared.load(createCpu(1).share());
  });
  afterAll(() => generator?.dispose());

  async function run(job, request) {
    const updates = [];
    let seed = 0;
    const seeded = {
      ...generator,
      generate: generation =>
        generator.generate({ ...generation, seed: ++seed }),
    };
    const reply = await job(work => work(seeded), request, {
      signal: new AbortController().signal,
      onUpdate: update => updates.push(update),
    });
    return { ...reply, updates };
  }

  it('streams an answer about the text under discussion', async () => {
    const { reply, updates } = await run(chat, {
      about: 'The umbrella is under the table.',
      messages: [{ role: 'user', text: 'Where is the umbrella?' }],
    });
    expect(reply).toMatch(/table/i);
    expect(updates.length).toBeGreaterThan(1);
    expect(updates.map(update => update.text).join('')).toBe(reply);
  });

  it('writes an English passage with enough valid questions', async () => {
    const { body, tokens, questions } = await run(writePassage, {
      lang: 'en',
      level: 'A2',
      topic: 'a day at the market',
      words: ['apple', 'to buy'],
    });
    const { length } = tokens.filter(token => token.isWord);
    expect(body).toMatch(/market/i);
    expect(length).toBeGreaterThanOrEqual(80);
    expect(length).toBeLessThanOrEqual(150);
    expect(questions.length).toBeGreaterThanOrEqual(MIN_QUESTIONS);
    expect(questions.every(isValidQuestion)).toBe(true);
  });
});
