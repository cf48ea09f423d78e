export const SAMPLE_RATE = 16_000;

const FRAMES_A_SECOND = 50;
const FRAME = SAMPLE_RATE / FRAMES_A_SECOND;
const frames = (seconds: number) => Math.round(seconds * FRAMES_A_SECOND);

const LONGEST_PIECE = frames(26);
const SHORTEST_CUT = frames(10);
const PAUSE = frames(0.4);
/** Kept around each sound, for the soft starts and ends of words. */
const MARGIN = frames(0.4);
/** A frame this far (40 dB) under the loud ones is silent. */
const SILENT_SHARE = 0.01;
/** Under one step of 16-bit sound. */
const INAUDIBLE = 2 ** -15;
/** The level that the loud frames are brought to. */
const SPEECH_LEVEL = 0.15;

interface Frame {
  samples: Float32Array;
  level: number;
}

/** The level is the standard deviation, so a microphone's offset adds nothing. */
function toFrames(recording: Float32Array): Frame[] {
  return Array.from({ length: recording.length / FRAME }, (_, index) => {
    const samples = recording.subarray(index * FRAME, (index + 1) * FRAME);
    const mean = samples.reduce((sum, x) => sum + x, 0) / FRAME;
    const power = samples.reduce((sum, x) => sum + (x - mean) ** 2, 0) / FRAME;
    return { samples, level: Math.sqrt(power) };
  });
}

/** The level that holds for a fifth of a second in all, which a click does not. */
function loudLevel(all: Frame[]) {
  const levels = all.map(frame => frame.level).sort((a, b) => b - a);
  return levels[frames(0.2)] ?? 0;
}

const around = (all: Frame[], index: number, reach: number) =>
  all.slice(Math.max(0, index - reach), index + reach + 1);

function cutAtPauses(all: Frame[]): Frame[][] {
  if (all.length <= LONGEST_PIECE) {
    return [all];
  }
  const last = Math.min(LONGEST_PIECE, all.length - SHORTEST_CUT);
  const noise = Array.from({ length: last - SHORTEST_CUT }, (_, offset) =>
    around(all, SHORTEST_CUT + offset, PAUSE / 2).reduce(
      (sum, frame) => sum + frame.level,
      0,
    ),
  );
  const cut = SHORTEST_CUT + noise.lastIndexOf(Math.min(...noise));
  return [all.slice(0, cut), ...cutAtPauses(all.slice(cut))];
}

function join(piece: Frame[], gain: number) {
  const joined = new Float32Array(piece.length * FRAME);
  piece.forEach((frame, index) => joined.set(frame.samples, index * FRAME));
  return joined.map(sample => sample * gain);
}

/** A recording as Whisper takes it: no long silences, an ordinary loudness, and under 30 s a piece. */
export function toPieces(recording: Float32Array): Float32Array[] {
  const all = toFrames(recording);
  const loud = loudLevel(all);
  if (loud < INAUDIBLE) {
    return [];
  }
  const sounding = all.filter((_, index) =>
    around(all, index, MARGIN).some(frame => frame.level > loud * SILENT_SHARE),
  );
  return cutAtPauses(sounding).map(piece => join(piece, SPEECH_LEVEL / loud));
}
