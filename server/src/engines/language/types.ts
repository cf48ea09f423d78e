import type { ModelStore } from '../../models/types';
import type { CpuShare, Generator } from '../types';

/** What an engine asks its model to hold. */
export interface Workload {
  /** Generations that run side by side. */
  sequences: number;
  /** Tokens in each one's prompt and reply together. */
  contextSize: number;
  /** Whether a prompt often carries on from an earlier one. */
  followUps: boolean;
}

/** A file on this machine, or a model on the operator's own server. */
export interface LanguageModel {
  name: string;
  prepare(
    models: ModelStore,
  ): Promise<(workload: Workload, cpu: CpuShare) => Promise<Generator>>;
}
