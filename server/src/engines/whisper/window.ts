/** The encoder has a position for each 20 ms of a 30 s window. */
const POSITIONS = 1500;
const SAMPLES_A_POSITION = 320;
/** A fifth of a second of the padding stays whole. */
const PAUSE_POSITIONS = 10;

export interface Window {
  samples: Float32Array;
  positions: Int32Array;
  /** Added to the attention that each position gets. */
  bias: Float32Array;
}

/**
 * Whisper was trained on sound padded with silence to 30 s, and loops when the
 * padding is simply left off. Silent positions are much alike, so one in every
 * `stride` is kept, and weighs as much in attention as all that it stands for.
 */
export function toWindow(sound: Float32Array, stride: number): Window {
  const whole = Math.ceil(sound.length / SAMPLES_A_POSITION) + PAUSE_POSITIONS;
  const positions = Int32Array.from(Array(POSITIONS).keys()).filter(
    position => position < whole || position % stride === 0,
  );
  const samples = new Float32Array(positions.length * SAMPLES_A_POSITION);
  samples.set(sound);
  const bias = new Float32Array(positions.length).fill(Math.log(stride), whole);
  return { samples, positions, bias };
}
