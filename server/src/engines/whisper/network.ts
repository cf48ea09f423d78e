import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { CpuShare } from '../types';
import {
  CHOICES,
  graphFile,
  readJson,
  type WhisperConfig,
  type WhisperFiles,
} from './files';
import type { Window } from './window';

/** The decoder's state for each token of a reading. Readings that fork share the earlier ones. */
export type Trail = Float32Array[];

export interface Branch {
  trail: Trail;
  tokens: number[];
}

/** A branch after a step, and the likeliest tokens to follow it. */
export interface Step {
  trail: Trail;
  choices: { token: number; logProbability: number }[];
}

/**
 * Adds tokens to several readings for about the cost of one, which is that of
 * reading the weights. `bans` is -Infinity for a token that may not follow.
 */
export type Decoder = (
  branches: Branch[],
  bans: Float32Array,
) => Promise<Step[]>;

/** Encodes a window, and gives a decoder that listens to it. */
export type Network = (
  window: Window,
  signal?: AbortSignal,
) => Promise<Decoder>;

const HIDDEN = -1e9;

/** Lays the branches out as one sequence, in which a token sees only its own reading. */
function layOut(branches: Branch[]) {
  const past = [...new Set(branches.flatMap(branch => branch.trail))];
  const rows = branches.flatMap(branch =>
    branch.tokens.map((token, at) => ({ branch, token, at })),
  );
  const visible = rows.flatMap(({ branch, at }) => [
    ...past.map(state => branch.trail.includes(state)),
    ...rows.map(other => other.branch === branch && other.at <= at),
  ]);
  return {
    past,
    tokens: new Tensor(
      Int32Array.from(rows, row => row.token),
      [1, rows.length],
    ),
    positions: new Tensor(
      Int32Array.from(rows, row => row.branch.trail.length + row.at),
    ),
    mask: new Tensor(
      Float32Array.from(visible, seen => (seen ? 0 : HIDDEN)),
      [1, 1, rows.length, past.length + rows.length],
    ),
  };
}

function toSteps(
  branches: Branch[],
  { states, scores, choices }: InferenceSession.ReturnType,
): Step[] {
  const rowOf = (tensor: Tensor, row: number) => {
    const width = tensor.dims.at(-1)!;
    return tensor.data.slice(row * width, (row + 1) * width);
  };
  let row = -1;
  return branches.map(({ trail, tokens }) => ({
    trail: [
      ...trail,
      ...tokens.map(() => rowOf(states!, ++row) as Float32Array),
    ],
    choices: Array.from(
      rowOf(scores!, row) as Float32Array,
      (logProbability, rank) => ({
        token: Number(rowOf(choices!, row)[rank]),
        logProbability,
      }),
    ),
  }));
}

export async function openNetwork(
  files: WhisperFiles,
  cpu: CpuShare,
): Promise<Network> {
  const open = (half: 'encoder' | 'decoder') =>
    InferenceSession.create(graphFile(files.graphs, half), {
      intraOpNumThreads: cpu.threads,
      // Threads that spin on after a run would take the next engine's turn.
      extra: { session: { force_spinning_stop: '1' } },
    });
  const encoder = await open('encoder');
  const decoder = await open('decoder');

  const config = readJson<WhisperConfig>(files.config);
  const stateWidth = 2 * config.decoder_layers * config.d_model;
  // Reused, since fresh pages cost more than the copy. Only those that get written take memory.
  const room = new Float32Array(
    CHOICES * config.max_target_positions * stateWidth,
  );
  function joinStates(states: Float32Array[]) {
    states.forEach((state, at) => room.set(state, at * stateWidth));
    return new Tensor(room.subarray(0, states.length * stateWidth), [
      1,
      states.length,
      stateWidth,
    ]);
  }

  return async (window, signal) => {
    const bias = new Tensor(window.bias);
    const sound = {
      samples: new Tensor(window.samples, [1, 1, window.samples.length]),
      positions: new Tensor(window.positions),
      bias,
    };
    const audio = await cpu.turn(() => encoder.run(sound), signal);

    return async (branches, bans) => {
      const { past, ...text } = layOut(branches);
      const inputs = { ...audio, ...text, bias, bans: new Tensor(bans) };
      const step = () => decoder.run({ ...inputs, past: joinStates(past) });
      return toSteps(branches, await cpu.turn(step, signal));
    };
  };
}
