import type { OcrReply, TranscribeReply } from '@wayword/contract/api';
import type { LanguageCode } from '@wayword/contract/languages';
import type { ModelStore } from '../models/types';

/** An engine's claim on the CPU, which all engines use in turns. */
export interface CpuShare {
  threads: number;
  /** Runs one short step, such as a batch of tokens, when its turn comes. */
  turn<T>(step: () => Promise<T>, signal?: AbortSignal): Promise<T>;
}

export interface Engine {
  dispose(): Promise<void>;
}

/** Where an engine comes from. The server is handed one for each job. */
export interface EngineSource<T extends Engine> {
  model: string;
  /** Gets the files, without putting the model in memory. */
  prepare(models: ModelStore): Promise<PreparedEngine<T>>;
}

export interface PreparedEngine<T extends Engine> {
  /** Set when the engine works with less than it should have. */
  fallback?: { model: string; reason: string };
  /** Called again after an idle engine was unloaded, or after a fault. */
  load(cpu: CpuShare): Promise<T>;
}

export interface Turn {
  role: 'system' | 'user' | 'assistant';
  text: string;
}

/** Turns go through the model's chat template; a string is continued as it is. */
export type Prompt = Turn[] | string;

export interface Sampling {
  /** Greedy when left out. */
  temperature?: number;
  topP?: number;
  topK?: number;
  repeatPenalty?: number;
  seed?: number;
}

export interface Generation extends Sampling {
  prompt: Prompt;
  /**
   * The start of the prompt, or of its first turn, that other requests have too.
   * It is read once and copied through a file, so it must hold no user's text.
   */
  instruction?: string;
  maxTokens: number;
  stop?: string[];
  /** The output is held to this JSON schema. */
  jsonSchema?: object;
  signal: AbortSignal;
  onText?: (text: string) => void;
}

export interface Generated {
  text: string;
  /** `maxTokens` ended it, not the model. */
  cutOff: boolean;
}

/** A language model. Calls made together are batched, and shared prefixes are reused. */
export interface Generator extends Engine {
  /** Whether the prompt and its reply fit the context; `generate` refuses those that don't. */
  fits(prompt: Prompt, maxTokens: number): Promise<boolean>;
  generate(generation: Generation): Promise<Generated>;
}

export interface TranslationTask {
  text: string;
  source: LanguageCode;
  target: LanguageCode;
  /** The sentence that `text` was taken from. */
  sentence?: string;
}

/** Words a task the way that one model expects it. */
export type TranslationPrompter = (
  task: TranslationTask,
) => Pick<Generation, 'prompt' | 'instruction' | 'stop' | 'repeatPenalty'>;

export interface Translator extends Engine {
  generator: Generator;
  prompter: TranslationPrompter;
}

export interface MediaOptions {
  lang?: LanguageCode;
  signal: AbortSignal;
}

export interface TextReader extends Engine {
  /** `image` is a JPEG, PNG or WebP file. */
  read(image: Uint8Array, options: MediaOptions): Promise<OcrReply>;
}

export interface Transcriber extends Engine {
  /** `audio` is a WAV file. */
  transcribe(
    audio: Uint8Array,
    options: MediaOptions,
  ): Promise<TranscribeReply>;
}

export interface Engines {
  translate: Translator;
  ocr: TextReader;
  transcribe: Transcriber;
  tutor: Generator;
}

export type EngineSources = {
  [Name in keyof Engines]: EngineSource<Engines[Name]>;
};

/**
 * Lends a job its engine: loads it on first use, keeps it loaded while `work`
 * runs, and throws `not_ready` when it can't be had.
 */
export type WithEngine<T> = <R>(work: (engine: T) => Promise<R>) => Promise<R>;
