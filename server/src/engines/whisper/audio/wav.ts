import { ApiError } from '@wayword/contract/errors';

const PCM = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;

const MIN_RATE = 8000;
const MAX_RATE = 192_000;
const MAX_CHANNELS = 8;
const MAX_CHUNKS = 64;
/** What recorders put for a length when they can't go back to fill it in. */
const OPEN_LENGTHS = [0, 0x7ffff000, 0xffffffff];

type SampleReader = (data: DataView, at: number) => number;

/** By encoding, then by bits. Each gives a value from -1 to 1. */
const SAMPLE_READERS: Record<number, Record<number, SampleReader>> = {
  [PCM]: {
    8: (data, at) => data.getUint8(at) / 2 ** 7 - 1,
    16: (data, at) => data.getInt16(at, true) / 2 ** 15,
    24: (data, at) =>
      ((data.getInt16(at + 1, true) << 8) | data.getUint8(at)) / 2 ** 23,
    32: (data, at) => data.getInt32(at, true) / 2 ** 31,
  },
  [FLOAT]: {
    32: (data, at) => data.getFloat32(at, true),
    64: (data, at) => data.getFloat64(at, true),
  },
};

interface Wav {
  rate: number;
  seconds: number;
  /** The mean of the channels. Only this reads the samples. */
  toMono(): Float32Array;
}

const damaged = () =>
  new ApiError('bad_request', 'The WAV file is cut short or damaged.');

function findChunk(file: Buffer, id: string) {
  let at = 12;
  for (let seen = 0; seen < MAX_CHUNKS && at + 8 <= file.length; seen++) {
    const length = file.readUInt32LE(at + 4);
    if (file.toString('latin1', at, at + 4) === id) {
      const rest = file.subarray(at + 8);
      if (OPEN_LENGTHS.includes(length) && rest.length > 0) {
        return rest;
      }
      if (length <= rest.length) {
        return rest.subarray(0, length);
      }
    }
    at += 8 + length + (length % 2);
  }
  throw damaged();
}

function readFormat(chunk: Buffer) {
  if (chunk.length < 16) {
    throw damaged();
  }
  const tag = chunk.readUInt16LE(0);
  const encoding =
    tag === EXTENSIBLE && chunk.length >= 26 ? chunk.readUInt16LE(24) : tag;
  const channels = chunk.readUInt16LE(2);
  const rate = chunk.readUInt32LE(4);
  const bits = chunk.readUInt16LE(14);
  const readSample = SAMPLE_READERS[encoding]?.[bits];
  if (
    !readSample ||
    channels < 1 ||
    channels > MAX_CHANNELS ||
    rate < MIN_RATE ||
    rate > MAX_RATE
  ) {
    throw new ApiError(
      'unsupported_media',
      `The WAV file must hold uncompressed sound at ${MIN_RATE} to ${MAX_RATE} Hz, in at most ${MAX_CHANNELS} channels.`,
    );
  }
  return { channels, rate, sampleBytes: bits / 8, readSample };
}

/**
 * Checks a file's header in constant time. The WAV libraries won't do for
 * uploads: they loop over counts that the file names, such as its cue points.
 */
export function openWav(bytes: Uint8Array): Wav {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!/^RIFF.{4}WAVE/s.test(file.toString('latin1', 0, 12))) {
    throw new ApiError('unsupported_media', 'The audio is not a WAV file.');
  }
  const { channels, rate, sampleBytes, readSample } = readFormat(
    findChunk(file, 'fmt '),
  );
  const data = findChunk(file, 'data');
  const frames = Math.floor(data.length / sampleBytes / channels);

  function toMono() {
    const view = new DataView(data.buffer, data.byteOffset, data.length);
    return new Float32Array(frames).map((_, frame) => {
      let sum = 0;
      for (let channel = 0; channel < channels; channel++) {
        sum += readSample(view, (frame * channels + channel) * sampleBytes);
      }
      // Floats can hold anything, and one NaN would spoil the whole clip.
      return Math.max(-1, Math.min(1, sum / channels)) || 0;
    });
  }

  return { rate, seconds: frames / rate, toMono };
}
