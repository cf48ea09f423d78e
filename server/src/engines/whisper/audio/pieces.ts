export const SAMPLE_RATE = 16_000;

const FRAMES_A_SECOND = 50;
const FRAME = SAMPLE_RATE / FRAMES_A_SECOND;
const frames = (seconds: number) => Math.round(seconds * FRAMES_A_SECOND);

/** Whisper takes 30, but is slower by the word then, and may skip a sentence. */
const PIECE_SECONDS = 16;
const PAUSE = frames(0.4);
/** Kept around each sound, for the soft starts and ends of words. */
const MARGIN = frames(+(process.env.MG ?? 0.3));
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

function levelsOf(all: Frame[]) {
  const levels = all.map(frame => frame.level).sort((a, b) => b - a);
  // What holds for a tenth of a second in all, which a click does not.
  const loud = levels[frames(0.1)] ?? 0;
  const background = levels[Math.floor(levels.length * 0.9)] ?? 0;
  // Silence is near the background, and 20 to 50 dB under the speech.
  const silent = Math.min(loud / 10, Math.max(loud / 300, background * 2.5));
  return { loud, silent };
}

const around = (all: Frame[], index: number, reach: number) =>
  all.slice(Math.max(0, index - reach), index + reach + 1);

function cutAtPauses(all: Frame[], longest: number): Frame[][] {
  if (all.length <= longest) {
    return [all];
  }
  const shortest = Math.ceil(longest / 3);
  const last = Math.min(longest, all.length - shortest);
  const noise = Array.from({ length: last - shortest }, (_, offset) =>
    around(all, shortest + offset, PAUSE / 2).reduce(
      (sum, frame) => sum + frame.level,
      0,
    ),
  );
  const cut = shortest + noise.lastIndexOf(Math.min(...noise));
  return [all.slice(0, cut), ...cutAtPauses(all.slice(cut), longest)];
}

function join(piece: Frame[], gain: number) {
  const joined = new Float32Array(piece.length * FRAME);
  piece.forEach((frame, index) => joined.set(frame.samples, index * FRAME));
  return joined.map(sample => sample * gain);
}

/** A recording as Whisper takes it best: in short pieces of ordinary loudness, with no long silences. */
export function toPieces(recording: Float32Array, seconds = PIECE_SECONDS) {
  const all = toFrames(recording);
  const { loud, silent } = levelsOf(all);
  if (loud < INAUDIBLE) {
    return [];
  }
  const sounding = all.filter((_, index) =>
    around(all, index, MARGIN).some(frame => frame.level > silent),
  );
  return cutAtPauses(sounding, frames(seconds)).map(piece =>
    join(piece, SPEECH_LEVEL / loud),
  );
}
