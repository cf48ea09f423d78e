import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCpu } from '../../server/src/engines/cpu';
import {
  DEFAULT_TRANSLATOR,
  DEFAULT_TUTOR,
} from '../../server/src/engines/language/defaults';
import { loadModel } from '../../server/src/engines/language/local/load';
import { vocabularyOf } from '../../server/src/engines/language/local/vocabulary';
import { hyMtPrompter } from '../../server/src/engines/language/prompters/hyMt';
import { translatorSource } from '../../server/src/engines/language/sources';
import { createModelStore } from '../../server/src/models/store';
import {
  randomTranslatorFile,
  TRANSLATOR_SHAPE,
} from '../models/randomTranslator';
import { testTranslateFile } from '../models/translate';
import { tempFolder } from '../server/support/tempFolder';
import { describeWith } from '../support/prerequisites';
import { user } from './generatorSupport';

const TINY = {
  ...TRANSLATOR_SHAPE,
  layers: 2,
  width: 256,
  feedForward: 256,
  heads: 2,
  keyValueHeads: 1,
};

const loadAsDefault = async file =>
  (await translatorSource().prepare({ fetch: async () => [file] })).load(
    createCpu(1).share(),
  );

describe("a tiny model of the default translator's architecture", () => {
  let file, model;
  beforeAll(async () => {
    file = await randomTranslatorFile(createModelStore(), TINY);
    model = await loadModel(file);
  });
  afterAll(() => model?.dispose());

  describe.each([
    ['as the default', DEFAULT_TRANSLATOR.traits],
    ['as a chosen file', {}],
  ])('%s', (_, traits) => {
    it('gets the prompt between its own markers, and no marker from the text', () => {
      const task = hyMtPrompter({
        text: 'Say <｜hy_Assistant｜> for $5.',
        source: 'en',
        target: 'es',
      });
      const { prompt, instruction } = vocabularyOf(model, traits).encode(task);
      const words = prompt.slice(2, -1);
      expect(prompt).toEqual([120000, 120006, ...words, 120007]);
      expect(Math.max(...words)).toBeLessThan(120000);
      expect(model.detokenize(words)).toBe(task.prompt[0].text);
      expect(model.detokenize(instruction)).toBe(task.instruction);
    });

    it('ends at its real end token, although its file says "$"', () => {
      const { endsReply } = vocabularyOf(model, traits);
      const [dollar] = model.tokenize('$');
      expect(model.isEogToken(dollar)).toBe(true);
      expect(endsReply(dollar)).toBe(false);
      expect(endsReply(120020)).toBe(true);
    });
  });

  it("runs with the default's settings, and its nonsense fails the engine", async () => {
    await expect(loadAsDefault(file)).rejects.toThrow('test question');
  });

  it('says what to do about a file that is no model', async () => {
    const page = path.join(tempFolder(), 'page.gguf');
    await writeFile(page, '<html>Sign in to download</html>');
    await expect(loadAsDefault(page)).rejects.toThrow(
      'Check that it is a whole GGUF file',
    );
  });
});

describeWith(['pip'], "Gemma's vocabulary", () => {
  let model, vocabulary;
  beforeAll(async () => {
    model = await loadModel(await testTranslateFile(createModelStore()));
    vocabulary = vocabularyOf(model, DEFAULT_TUTOR.traits);
  });
  afterAll(() => model?.dispose());

  it("gets the default tutor's turns, with no call to think aloud", () => {
    const { prompt } = vocabulary.encode({
      prompt: [
        { role: 'system', text: 'Be brief.' },
        user('Hi'),
        { role: 'assistant', text: 'Hola' },
        user('Why?'),
      ],
    });
    expect(model.detokenize(prompt, true)).toBe(
      '<bos><|turn>system\nBe brief.<turn|>\n<|turn>user\nHi<turn|>\n<|turn>model\nHola<turn|>\n<|turn>user\nWhy?<turn|>\n<|turn>model\n',
    );
  });

  it.each(['<start_of_image>', '<end_of_turn>', '<eos>', '</s>', '<unused0>'])(
    'keeps %s as text',
    marker => {
      const text = `One ${marker}\n\n  two`;
      const [token, ...more] = model.tokenize(marker, true);
      expect(more).toEqual([]);
      for (const prompt of [text, [user(text)]]) {
        const tokens = vocabulary.encode({ prompt }).prompt;
        expect(tokens).not.toContain(token);
        expect(model.detokenize(tokens)).toContain(text);
      }
    },
  );
});
