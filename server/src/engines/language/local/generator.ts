import {
  getLlama,
  LlamaLogLevel,
  type Llama,
  type LlamaContext,
} from 'node-llama-cpp';
import type { ModelStore } from '../../../models/types';
import type { CpuShare, Generation, Generator, Prompt } from '../../types';
import { tooLongForModel } from '../errors';
import type { Capacity, Instructed, LanguageModel } from '../types';
import { Batcher } from './batcher';
import { ownFormat, type ChatFormat } from './chatFormats';
import { STEP_TOKENS } from './plan';
import { createTask } from './task';
import { plainTextTokenizer } from './tokenizer';

/** What we know of a model better than its file does. */
export interface Dialect {
  chatFormat?: ChatFormat;
  endToken?: number;
}

let library: Promise<Llama> | undefined;

async function open(
  file: string,
  { endToken }: Dialect,
  capacity: Capacity,
  threads: number,
) {
  library ??= getLlama({
    build: 'never',
    skipDownload: true,
    maxThreads: 0,
    logLevel: LlamaLogLevel.error,
  });
  const model = await (
    await library
  ).loadModel({
    modelPath: file,
    useMmap: false,
    metadataOverrides: endToken
      ? { tokenizer: { ggml: { eos_token_id: endToken } } }
      : undefined,
  });
  return model.createContext({
    sequences: capacity.sequences,
    contextSize: Math.min(capacity.contextSize, model.trainContextSize),
    batchSize: STEP_TOKENS,
    batching: { itemPrioritizationStrategy: 'firstInFirstOut' },
    swaFullCache: true,
    threads,
  });
}

function generatorOn(
  context: LlamaContext,
  dialect: Dialect,
  cpu: CpuShare,
): Generator {
  const { model } = context;
  const tokenizer = plainTextTokenizer(model);
  const chatFormat = dialect.chatFormat ?? ownFormat(model);
  const { bos, shouldPrependBosToken } = model.tokens;
  const opening = shouldPrependBosToken && bos !== null ? [bos] : [];
  const encode = (prompt: Prompt) =>
    typeof prompt === 'string'
      ? [...opening, ...tokenizer(prompt)]
      : chatFormat(prompt, tokenizer);
  const hasRoom = (tokens: number) => tokens < context.contextSize;
  const batcher = new Batcher(context, cpu);
  return {
    fits: async (prompt, maxTokens) =>
      hasRoom(encode(prompt).length + maxTokens),
    async generate(generation: Generation & Instructed) {
      const prompt = encode(generation.prompt);
      if (!hasRoom(prompt.length + generation.maxTokens)) {
        throw tooLongForModel();
      }
      const text = generation.instruction;
      const alone = text
        ? encode(
            typeof generation.prompt === 'string'
              ? text
              : [{ role: 'user', text }],
          )
        : [];
      const instruction = prompt.slice(
        0,
        prompt.findIndex((token, at) => token !== alone[at]),
      );
      return createTask(model, generation, { prompt, instruction }, task =>
        batcher.add(task),
      );
    },
    async dispose() {
      await batcher.stop();
      await model.dispose();
    },
  };
}

/** A GGUF file, run in this process by llama.cpp. */
export const localModel = (
  name: string,
  locate: (models: ModelStore) => Promise<string>,
  dialect: Dialect = {},
): LanguageModel => ({
  name,
  async prepare(models) {
    const file = await locate(models);
    return async (capacity, cpu) =>
      generatorOn(
        await open(file, dialect, capacity, cpu.threads),
        dialect,
        cpu,
      );
  },
});
