import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Where a model's files are. */
export interface WhisperFiles {
  weights: string;
  config: string;
  generation: string;
  preprocessor: string;
  tokenizer: string;
  /** The folder of the graphs that convert/ writes from the rest. */
  graphs: string;
}

export interface WhisperConfig {
  vocab_size: number;
  max_target_positions: number;
  d_model: number;
  encoder_layers: number;
  decoder_layers: number;
}

/** The same in every size of Whisper. */
export const HEAD_WIDTH = 64;
/** How many of the likeliest tokens the decoder gives at each step. */
export const CHOICES = 5;

export const graphFile = (folder: string, half: 'encoder' | 'decoder') =>
  path.join(folder, `${half}.onnx`);

export const readJson = <T>(file: string): T =>
  JSON.parse(readFileSync(file, 'utf8'));
