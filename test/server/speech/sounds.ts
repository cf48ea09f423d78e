import wavefile from 'wavefile';

export const RATE = 16_000;

export const silence = seconds => new Float32Array(seconds * RATE);

export const tone = (seconds, { hertz = 440, level = 0.5, rate = RATE } = {}) =>
  new Float32Array(seconds * rate).map(
    (_, at) => level * Math.sin((2 * Math.PI * hertz * at) / rate),
  );

/** Seeded, by the Voss method: each octave's random value changes half as often as the last. */
export function pinkNoise(seconds, dbfs) {
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % (2 ** 31 - 1)) / 2 ** 31 - 0.5;
  const octaves = Array.from({ length: 12 }, random);
  return silence(seconds).map((_, at) => {
    octaves[Math.log2((at + 1) & -(at + 1)) % octaves.length] = random();
    return octaves.reduce((sum, x) => sum + x) * 10 ** (dbfs / 20);
  });
}

export const joined = (...sounds) =>
  Float32Array.from(sounds.flatMap(sound => [...sound]));

export function toWav(
  samples,
  { rate = RATE, depth = '16', channels = 1 } = {},
) {
  const wav = new wavefile.WaveFile();
  const encode = ['32f', '64'].includes(depth)
    ? x => x
    : x => Math.round(x * 2 ** (depth - 1)) + (depth === '8' ? 128 : 0);
  wav.fromScratch(
    channels,
    rate,
    depth,
    Array(channels).fill(Array.from(samples, encode)),
  );
  return Buffer.from(wav.toBuffer());
}
