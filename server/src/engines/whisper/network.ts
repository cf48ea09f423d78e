import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { CpuShare } from '../types';
import {
  graphFile,
  HEAD_WIDTH,
  readJson,
  type WhisperConfig,
  type WhisperFiles,
} from './files';
import type { Window } from './window';

/** The decoder after some tokens. */
export interface Step {
  /** A score for each token that could come next. */
  logits: Float32Array;
  next: Advance;
}
export type Advance = (tokens: number[]) => Promise<Step>;

/** Encodes a window, and gives the decoder before its first token. */
export type Network = (
  window: Window,
  signal?: AbortSignal,
) => Promise<Advance>;

export async function openNetwork(
  files: WhisperFiles,
  cpu: CpuShare,
): Promise<Network> {
  const options = {
    intraOpNumThreads: cpu.threads,
    // Threads that spin on after a run would take the next engine's turn.
    extra: { session: { force_spinning_stop: '1' } },
  };
  const encoder = await InferenceSession.create(
    graphFile(files.graphs, 'encoder'),
    options,
  );
  const decoder = await InferenceSession.create(
    graphFile(files.graphs, 'decoder'),
    options,
  );
  const heads = readJson<WhisperConfig>(files.config).d_model / HEAD_WIDTH;
  const noPast = new Tensor(new Float32Array(), [1, heads, 0, HEAD_WIDTH]);
  const pastNames = decoder.inputNames.filter(name => name.startsWith('past.'));

  return async (window, signal) => {
    const bias = new Tensor(window.bias);
    const sound = {
      samples: new Tensor(window.samples, [1, 1, window.samples.length]),
      positions: new Tensor(window.positions),
      bias,
    };
    const audio = await cpu.turn(() => encoder.run(sound), signal);

    function after(count: number, last: InferenceSession.ReturnType): Advance {
      return async tokens => {
        const inputs = {
          ...audio,
          ...Object.fromEntries(
            pastNames.map(name => [name, last[`next.${name}`] ?? noPast]),
          ),
          bias,
          tokens: new Tensor('int32', tokens, [1, tokens.length]),
          positions: new Tensor(Int32Array.from(tokens, (_, at) => count + at)),
        };
        const outputs = await cpu.turn(() => decoder.run(inputs), signal);
        return {
          logits: outputs.logits!.data as Float32Array,
          next: after(count + tokens.length, outputs),
        };
      };
    }
    return after(0, {});
  };
}
