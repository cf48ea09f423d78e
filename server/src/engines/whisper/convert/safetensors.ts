import { readSync } from 'node:fs';

export interface Weights {
  shape: number[];
  values: Float32Array;
}

export type WeightReader = (name: string) => Weights;

type Header = Partial<
  Record<
    string,
    { dtype: string; shape: number[]; data_offsets: [number, number] }
  >
>;

/** Reads an open safetensors file one tensor at a time. */
export function weightReader(file: number): WeightReader {
  function read(position: number, length: number) {
    const bytes = Buffer.alloc(length);
    readSync(file, bytes, { position });
    return bytes;
  }
  const headerLength = Number(read(0, 8).readBigUInt64LE());
  const header: Header = JSON.parse(read(8, headerLength).toString());

  return name => {
    const entry = header[name];
    if (entry?.dtype !== 'F32') {
      throw new Error(`The model has no 32-bit tensor ${name}.`);
    }
    const [start, end] = entry.data_offsets;
    const { buffer } = read(8 + headerLength + start, end - start);
    return { shape: entry.shape, values: new Float32Array(buffer) };
  };
}
