const LOBES = 10;
/** Points in the table for each lobe. */
const STEPS = 1024;

/** One side of a Hann-windowed sinc. */
const KERNEL = Float32Array.from({ length: LOBES * STEPS + 1 }, (_, step) => {
  const x = (Math.PI * step) / STEPS;
  return step === 0 ? 1 : (Math.sin(x) / x) * Math.cos(x / LOBES / 2) ** 2;
});

/** Changes the rate, filtering out what the lower of the two can't hold. */
export function resample(samples: Float32Array, from: number, to: number) {
  if (from === to) {
    return samples;
  }
  const cutoff = Math.min(1, to / from);
  const reach = LOBES / cutoff;
  const length = Math.floor((samples.length * to) / from);
  return new Float32Array(length).map((_, index) => {
    const centre = (index * from) / to;
    const last = Math.min(samples.length - 1, Math.floor(centre + reach));
    let sum = 0;
    for (let at = Math.max(0, Math.ceil(centre - reach)); at <= last; at++) {
      sum +=
        samples[at]! * KERNEL[(Math.abs(at - centre) * cutoff * STEPS) | 0]!;
    }
    return sum * cutoff;
  });
}
