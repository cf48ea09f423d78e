import type { Graph, Value } from './graph';

const WINDOW = 400;
const HOP = 160;
const BINS = WINDOW / 2 + 1;

/** The cosines, then the sines, of a Fourier transform under a Hann window. */
const fourierBasis = () =>
  new Float32Array(2 * BINS * WINDOW).map((_, index) => {
    const row = Math.floor(index / WINDOW);
    const angle = (2 * Math.PI * (index % WINDOW)) / WINDOW;
    const wave = row < BINS ? Math.cos : Math.sin;
    return Math.sin(angle / 2) ** 2 * wave(angle * (row % BINS));
  });

/** Whisper's log-mel features. As a convolution in the graph they take a few milliseconds. */
export function spectrogram(
  graph: Graph,
  samples: Value,
  melFilters: number[][],
) {
  const waves = graph.op(
    'Conv',
    [samples, graph.weights(fourierBasis(), [2 * BINS, 1, WINDOW])],
    { strides: [HOP], pads: [WINDOW / 2, WINDOW / 2 - 1] },
  );
  // Each filter twice over, which adds the squares of cosine and sine too.
  const filters = graph.weights(
    Float32Array.from(melFilters.flatMap(filter => [...filter, ...filter])),
    [melFilters.length, 2 * BINS],
  );
  const power = graph.op('MatMul', [filters, graph.op('Mul', [waves, waves])]);
  const floor = graph.op('Mul', [
    graph.op('ReduceMax', [power]),
    graph.scalar(1e-8),
  ]);
  const log = graph.op('Log', [
    graph.op('Max', [power, floor, graph.scalar(1e-10)]),
  ]);
  return graph.op('Add', [
    graph.op('Mul', [log, graph.scalar(Math.LOG10E / 4)]),
    graph.scalar(1),
  ]);
}
