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

/** Where the tokens of one reading are in the decoder's past. */
export type Trail = number[];

export interface Branch {
  trail: Trail;
  tokens: number[];
}

/** Adds tokens to several readings in one step, and scores what could follow each. */
export type Decoder = (
  branches: Branch[],
) => Promise<{ trail: Trail; logits: Float32Array }[]>;

/** Encodes a window, and gives a decoder that listens to it. */
export type Network = (
  window: Window,
  signal?: AbortSignal,
) => Promise<Decoder>;

/**
 * All readings share one past, and each token sees only its own trail. So
 * nothing is copied when a reading forks, and the weights are read once a step.
 */
function maskOf(trails: Trail[], pastLength: number) {
  const mask = new Float32Array(trails.length * pastLength).fill(-1e9);
  trails.forEach((trail, row) => {
    for (const slot of trail) {
      mask[row * pastLength + slot] = 0;
    }
  });
  return new Tensor(mask, [1, 1, trails.length, pastLength]);
}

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
  const pastAfter = (outputs: InferenceSession.ReturnType) =>
    Object.fromEntries(
      decoder.inputNames
        .filter(name => name.startsWith('past.'))
        .map(name => [name, outputs[`next.${name}`] ?? noPast]),
    );

  return async (window, signal) => {
    const bias = new Tensor(window.bias);
    const sound = {
      samples: new Tensor(window.samples, [1, 1, window.samples.length]),
      positions: new Tensor(window.positions),
      bias,
    };
    const audio = await cpu.turn(() => encoder.run(sound), signal);
    let past = pastAfter({});
    let pastLength = 0;

    return async branches => {
      const rows: Trail[] = [];
      const lastRows = branches.map(({ trail, tokens }) => {
        const slots = tokens.map(() => pastLength++);
        rows.push(
          ...slots.map((_, at) => trail.concat(slots.slice(0, at + 1))),
        );
        return rows.length - 1;
      });
      const inputs = {
        ...audio,
        ...past,
        bias,
        tokens: new Tensor(
          'int32',
          branches.flatMap(branch => branch.tokens),
          [1, rows.length],
        ),
        positions: new Tensor(Int32Array.from(rows, row => row.length - 1)),
        mask: maskOf(rows, pastLength),
      };
      const outputs = await cpu.turn(() => decoder.run(inputs), signal);
      past = pastAfter(outputs);

      const logits = outputs.logits!.data as Float32Array;
      const width = logits.length / rows.length;
      return lastRows.map(row => ({
        trail: rows[row]!,
        logits: logits.subarray(row * width, (row + 1) * width),
      }));
    };
  };
}
