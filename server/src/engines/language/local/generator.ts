import type { LlamaModel } from 'node-llama-cpp';
import type { ModelStore } from '../../../models/types';
import type { CpuShare, Generator } from '../../types';
import { tooLongForModel } from '../errors';
import type { LanguageModel, Workload } from '../types';
import { Batcher } from './batcher';
import { contextOptions, loadModel, type Traits } from './load';
import { createReply } from './reply';
import { pickingFor } from './sampling';
import { vocabularyOf } from './vocabulary';

async function createGenerator(
  model: LlamaModel,
  traits: Traits,
  workload: Workload,
  cpu: CpuShare,
): Promise<Generator> {
  const vocabulary = vocabularyOf(model, traits);
  const contextSize = Math.min(workload.contextSize, model.trainContextSize);
  const context = await model.createContext(
    contextOptions({ ...workload, contextSize }, traits, cpu.threads),
  );
  const batcher = new Batcher(context, workload, cpu);

  return {
    fits: async (prompt, maxTokens) =>
      vocabulary.encode({ prompt }).prompt.length + maxTokens < contextSize,

    async generate(generation) {
      const tokens = vocabulary.encode(generation);
      // The library would make room by dropping the prompt's start, without a word.
      if (tokens.prompt.length + generation.maxTokens >= contextSize) {
        throw tooLongForModel();
      }
      const reply = createReply(vocabulary, generation);
      return batcher.submit({
        ...tokens,
        picking: pickingFor(model, traits, generation, reply.tokens),
        signal: generation.signal,
        onToken: reply.add,
      });
    },

    async dispose() {
      await batcher.dispose();
      await model.dispose();
    },
  };
}

/** A GGUF file, run in this process by llama.cpp. */
export const localModel = (
  name: string,
  locate: (models: ModelStore) => Promise<string>,
  traits: Traits = {},
): LanguageModel => ({
  name,
  async prepare(models) {
    const file = await locate(models);
    return async (workload, cpu) => {
      let model: LlamaModel | undefined;
      try {
        model = await loadModel(file, traits);
        return await createGenerator(model, traits, workload, cpu);
      } catch (cause) {
        await model?.dispose();
        throw new Error(
          `It could not be loaded (${(cause as Error).message}). Check that it is a whole GGUF file, and that there is memory for it.`,
          { cause },
        );
      }
    };
  },
});
