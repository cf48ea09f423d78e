import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Picture } from '../types';

/** Mean and deviation of the blue, green and red planes, on a scale of 0 to 1. */
type Normalisation = readonly { mean: number; deviation: number }[];

/** Opens a PP-OCR model as a function from a picture to its scores. */
export async function openModel(
  file: string,
  threads: number,
  planes: Normalisation,
) {
  const session = await InferenceSession.create(file, {
    intraOpNumThreads: threads,
    // Every input has another shape, so a remembered memory plan never fits.
    enableMemPattern: false,
    // Threads that spin after a run take the cores from the next model.
    extra: { session: { force_spinning_stop: '1' } },
  });

  return async ({ data, width, height }: Picture) => {
    const size = width * height;
    const input = new Float32Array(3 * size);
    planes.forEach(({ mean, deviation }, plane) => {
      const scale = 1 / 255 / deviation;
      const offset = mean / deviation;
      for (let at = 0; at < size; at++) {
        input[plane * size + at] = data[at * 3 + 2 - plane]! * scale - offset;
      }
    });
    const outputs = await session.run({
      [session.inputNames[0]!]: new Tensor(input, [1, 3, height, width]),
    });
    const output = outputs[session.outputNames[0]!]!;
    return { scores: output.data as Float32Array, dims: output.dims };
  };
}
