import type {
  CpuShare,
  Generation,
  Generator,
  TranslationPrompter,
  TranslationTask,
} from '../types';
import type { ModelStore } from '../../models/types';

/** How much a job asks a model to hold at once. */
export interface Capacity {
  /** Generations that run side by side. */
  sequences: number;
  /** Tokens in each one's prompt and reply together. */
  contextSize: number;
}

/** A file on this machine, or a model on the operator's own server. */
export interface LanguageModel {
  name: string;
  prepare(
    models: ModelStore,
  ): Promise<(capacity: Capacity, cpu: CpuShare) => Promise<Generator>>;
}

export interface Instructed {
  /**
   * The start of the prompt that other requests have too. It is read once and
   * copied between them through a file, so it must hold none of the user's text.
   */
  instruction?: string;
}

export type Prompter = (
  task: TranslationTask,
) => ReturnType<TranslationPrompter> & Instructed;
