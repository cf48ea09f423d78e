/** The encoder has a position for each 20 ms of a 30 s window. */
export const POSITIONS = 1500;
const SAMPLES_A_POSITION = 320;
/** Half a second of true silence follows the sound. */
const PAUSE_POSITIONS = 25;

export interface Window {
  samples: Float32Array;
  positions: Int32Array;
  /** Added to the attention that each position gets. */
  bias: Float32Array;
}

/**
 * Whisper was trained on sound padded with silence to 30 s, and loops when the
 * padding is simply left off. Neighbouring silent positions are nearly alike,
 * so `fill` of them stand for all, each weighing as much as those it replaces.
 */
export function toWindow(sound: Float32Array, fill: number): Window {
  const heard = Math.ceil(sound.length / SAMPLES_A_POSITION) + PAUSE_POSITIONS;
  const length = Math.min(POSITIONS, heard + fill);
  const stride = (POSITIONS - heard) / (length - heard);
  const samples = new Float32Array(length * SAMPLES_A_POSITION);
  samples.set(sound);
  return {
    samples,
    positions: new Int32Array(length).map((_, index) =>
      index < heard ? index : heard + (index - heard + 0.5) * stride,
    ),
    bias: new Float32Array(length).fill(Math.log(stride), heard),
  };
}
