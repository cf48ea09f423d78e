import { ApiError } from '@wayword/contract/errors';
import { LIMITS } from '@wayword/contract/limits';
import sharp from 'sharp';
import type { Box, Picture } from './types';

/** Keeps the small print of a whole page legible. */
const LONGEST_SIDE = 2048;
const MOST_SAMPLES = 3;

/** Upright, opaque and no larger than reading needs. */
export async function decodePhoto(image: Uint8Array): Promise<Picture> {
  try {
    const { data, info } = await sharp(image, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: LIMITS.imagePixels,
    })
      .resize(LONGEST_SIDE, LONGEST_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
        kernel: 'linear',
      })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    throw new ApiError('bad_request', 'The image is damaged or cut short.');
  }
}

export const toSharp = ({ data, width, height }: Picture) =>
  sharp(data, { raw: { width, height, channels: 3 } });

/**
 * The inside of a box, straightened and scaled to the given size. sharp would
 * need three passes over the whole surrounding area for each tilted line.
 */
export function crop(
  photo: Picture,
  box: Box,
  height: number,
  width = Math.max(1, Math.round((height * box.width) / box.height)),
): Picture {
  const source = photo.data;
  const stride = photo.width * 3;
  const lastX = Math.max(0, photo.width - 1.001);
  const lastY = Math.max(0, photo.height - 1.001);
  // Several samples a pixel keep thin strokes from vanishing when shrunk.
  const samples = Math.min(MOST_SAMPLES, Math.ceil(box.height / height / 1.6));
  const along = box.width / width / samples;
  const across = box.height / height / samples;
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const sums = new Float32Array(width * height * 3);

  for (let row = 0; row < height * samples; row++) {
    const v = (row + 0.5) * across - box.height / 2;
    const rowStart = Math.floor(row / samples) * width;
    for (let column = 0; column < width * samples; column++) {
      const u = (column + 0.5) * along - box.width / 2;
      const x = Math.min(lastX, Math.max(0, box.x - 0.5 + u * cos - v * sin));
      const y = Math.min(lastY, Math.max(0, box.y - 0.5 + u * sin + v * cos));
      const right = x - (x | 0);
      const down = y - (y | 0);
      const from = (y | 0) * stride + (x | 0) * 3;
      const to = (rowStart + ((column / samples) | 0)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const at = from + channel;
        const upper = source[at]! * (1 - right) + source[at + 3]! * right;
        const lower =
          source[at + stride]! * (1 - right) + source[at + stride + 3]! * right;
        sums[to + channel]! += upper + (lower - upper) * down;
      }
    }
  }

  const data = new Uint8Array(sums.length);
  for (let at = 0; at < sums.length; at++) {
    data[at] = sums[at]! / (samples * samples) + 0.5;
  }
  return { data, width, height };
}
