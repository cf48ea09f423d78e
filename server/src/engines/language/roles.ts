import type { EngineSource, Generation, Generator, Translator } from '../types';
import type { Capacity, LanguageModel, Prompter } from './types';

export const TRANSLATOR_CAPACITY: Capacity = {
  sequences: 8,
  contextSize: 1024,
};
const TUTOR_CAPACITY: Capacity = { sequences: 4, contextSize: 6144 };

const CHECK_TOKENS = 32;
const CHECK_TIMEOUT_MS = 300_000;

/** A file or a template that doesn't suit then shows as a failed engine, not as nonsense. */
async function check(
  generator: Generator,
  question: Pick<Generation, 'prompt'>,
  answer: RegExp,
) {
  try {
    const { text } = await generator.generate({
      ...question,
      maxTokens: CHECK_TOKENS,
      signal: AbortSignal.timeout(CHECK_TIMEOUT_MS),
    });
    if (!answer.test(text)) {
      throw new Error(
        'The model loaded, but got a simple test question wrong. Name another instruction-tuned model.',
      );
    }
  } catch (error) {
    await generator.dispose();
    throw error;
  }
}

export const asTranslator = (
  model: LanguageModel,
  prompter: Prompter,
): EngineSource<Translator> => ({
  model: model.name,
  async prepare(models) {
    const open = await model.prepare(models);
    return {
      async load(cpu) {
        const generator = await open(TRANSLATOR_CAPACITY, cpu);
        await check(
          generator,
          prompter({ text: 'The water is cold.', source: 'en', target: 'es' }),
          /agua|fr[ií][ao]/i,
        );
        return { generator, prompter, dispose: () => generator.dispose() };
      },
    };
  },
});

export const asTutor = (model: LanguageModel): EngineSource<Generator> => ({
  model: model.name,
  async prepare(models) {
    const open = await model.prepare(models);
    return {
      async load(cpu) {
        const generator = await open(TUTOR_CAPACITY, cpu);
        await check(
          generator,
          {
            prompt: [{ role: 'user', text: 'What is the capital of France?' }],
          },
          /paris/i,
        );
        return generator;
      },
    };
  },
});
