import type {
  EngineSource,
  Generated,
  Generation,
  Generator,
  TranslationPrompter,
  Translator,
} from '../types';
import type { LanguageModel, Workload } from './types';

export const TRANSLATOR_WORKLOAD: Workload = {
  sequences: 8,
  contextSize: 1024,
  followUps: false,
};
const TUTOR_WORKLOAD: Workload = {
  sequences: 4,
  contextSize: 6144,
  followUps: true,
};

const CHECK_TOKENS = 32;
const CHECK_TIMEOUT_MS = 300_000;

/** A file or a template that doesn't suit then shows as a failed engine, not as nonsense. */
async function check(
  generator: Generator,
  question: Pick<Generation, 'prompt'>,
  isRight: (answer: Generated) => boolean,
) {
  try {
    const answer = await generator.generate({
      ...question,
      maxTokens: CHECK_TOKENS,
      signal: AbortSignal.timeout(CHECK_TIMEOUT_MS),
    });
    if (!isRight(answer)) {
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
  prompter: TranslationPrompter,
): EngineSource<Translator> => ({
  model: model.name,
  async prepare(models) {
    const open = await model.prepare(models);
    return {
      async load(cpu) {
        const generator = await open(TRANSLATOR_WORKLOAD, cpu);
        await check(
          generator,
          prompter({ text: 'The water is cold.', source: 'en', target: 'es' }),
          ({ text, cutOff }) => /agua|fr[ií][ao]/i.test(text) && !cutOff,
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
        const generator = await open(TUTOR_WORKLOAD, cpu);
        await check(
          generator,
          {
            prompt: [{ role: 'user', text: 'What is the capital of France?' }],
          },
          ({ text }) => /paris/i.test(text),
        );
        return generator;
      },
    };
  },
});
