import { closeSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import {
  graphFile,
  readJson,
  type WhisperConfig,
  type WhisperFiles,
} from '../files';
import { writeDecoder } from './decoder';
import { writeEncoder } from './encoder';
import { Graph } from './graph';
import { weightReader } from './safetensors';

/** Turns OpenAI's weights into two ONNX graphs. Their folder appears whole or not at all. */
export function writeGraphs(files: WhisperFiles) {
  const config = readJson<WhisperConfig>(files.config);
  const { mel_filters } = readJson<{ mel_filters: number[][] }>(
    files.preprocessor,
  );
  const draft = `${files.graphs}.part`;
  rmSync(draft, { recursive: true, force: true });
  mkdirSync(draft, { recursive: true });

  const weights = openSync(files.weights, 'r');
  const read = weightReader(weights);
  const encoder = new Graph(graphFile(draft, 'encoder'));
  const decoder = new Graph(graphFile(draft, 'decoder'));
  writeEncoder(encoder, read, config, mel_filters);
  writeDecoder(decoder, read, config);
  closeSync(weights);
  renameSync(draft, files.graphs);
}
