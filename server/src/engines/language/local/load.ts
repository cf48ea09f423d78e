import {
  getLlama,
  LlamaLogLevel,
  type Llama,
  type LlamaContextOptions,
} from 'node-llama-cpp';
import type { Workload } from '../types';
import type { ChatFormat } from './chatFormats';
import { STEP_TOKENS } from './plan';

/** What we know of a pinned model that its file doesn't say. */
export interface Traits {
  chatFormat?: ChatFormat;
  endToken?: number;
  /** Markers that it must never write. */
  banned?: string[];
  /** Much of its file is a look-up table, which is best left on disk. */
  readsOnDemand?: boolean;
  /** How it keeps what it has read. Only F16 suits every model. */
  cacheType?: LlamaContextOptions['experimentalKvCacheKeyType'];
}

let library: Promise<Llama> | undefined;

export async function loadModel(
  file: string,
  { readsOnDemand = false }: Traits = {},
) {
  library ??= getLlama({
    build: 'never',
    skipDownload: true,
    // No limit of its own, since the engines take turns.
    maxThreads: 0,
    logLevel: LlamaLogLevel.error,
  });
  return (await library).loadModel({
    modelPath: file,
    // Weights are repacked for the CPU, and those of a mapped file stay in memory twice.
    useMmap: readsOnDemand,
    lazyMode: readsOnDemand,
  });
}

export const contextOptions = (
  { sequences, contextSize }: Workload,
  { cacheType }: Traits,
  threads: number,
): LlamaContextOptions => ({
  sequences,
  contextSize,
  threads,
  batchSize: STEP_TOKENS,
  batching: { itemPrioritizationStrategy: 'firstInFirstOut' },
  // Without it, a model with a sliding window can't go back to a prompt's start.
  swaFullCache: true,
  experimentalKvCacheKeyType: cacheType,
  experimentalKvCacheValueType: cacheType,
});
