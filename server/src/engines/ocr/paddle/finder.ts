import { clamp } from 'es-toolkit';
import sharp, { type Region } from 'sharp';
import { boxAround, cornersOf } from '../box';
import type { Box, LineFinder, Picture } from '../types';
import { boxesIn } from './regions';
import { openModel } from './session';

const PLANES = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
/** The model's input comes in tiles of this many pixels a side. */
const TILE = 32;
/** The model's time goes by its pixels: few for a first look, more for small print. */
const GLANCE_PIXELS = 150_000;
const CLOSE_PIXELS = 800_000;
/** Line heights in the model's input: under the first it misses lines, at the second it does well. */
const SMALL_PRINT = 11;
const CLEAR_PRINT = 17;

/** PP-OCR's text detector. It looks twice only at photos with small print, or none. */
export async function openPaddleFinder(
  file: string,
  threads: number,
): Promise<LineFinder> {
  const run = await openModel(file, threads, PLANES);

  async function look(photo: Picture, area: Region, scale: number) {
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const padding = (side: number) => (TILE - (scaled(side) % TILE)) % TILE;
    const { data, info } = await sharp(photo.data, {
      raw: { width: photo.width, height: photo.height, channels: 3 },
    })
      .extract(area)
      .resize(scaled(area.width), scaled(area.height), { fit: 'fill' })
      .extend({
        right: padding(area.width),
        bottom: padding(area.height),
        extendWith: 'copy',
      })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { scores } = await run({ ...info, data });
    return boxesIn(scores, info.width).map(box => ({
      x: area.left + box.x / scale,
      y: area.top + box.y / scale,
      width: box.width / scale,
      height: box.height / scale,
      angle: box.angle,
    }));
  }

  return {
    async find(photo) {
      const whole = {
        left: 0,
        top: 0,
        width: photo.width,
        height: photo.height,
      };
      const scale = scaleFor(whole, GLANCE_PIXELS);
      const boxes = await look(photo, whole, scale);
      const smallest = Math.min(...boxes.map(box => box.height));
      const found = boxes.length > 0;
      if (found && smallest * scale >= SMALL_PRINT) {
        return boxes;
      }
      const area = found ? areaAround(boxes, photo) : whole;
      const closer = Math.min(
        scaleFor(area, CLOSE_PIXELS),
        found ? CLEAR_PRINT / smallest : 1,
      );
      return closer > scale ? look(photo, area, closer) : boxes;
    },
  };
}

const scaleFor = (area: Region, pixels: number) =>
  Math.min(2, Math.sqrt(pixels / (area.width * area.height)));

/** With room around it for neighbouring lines that were too small to see. */
function areaAround(boxes: Box[], photo: Picture): Region {
  const text = boxAround(boxes.flatMap(cornersOf), 0);
  const margin = Math.max(photo.width, photo.height) / 12;
  const span = (centre: number, size: number, limit: number) => {
    const from = clamp(Math.floor(centre - size / 2 - margin), 0, limit - 1);
    const to = clamp(Math.ceil(centre + size / 2 + margin), from + 1, limit);
    return [from, to - from] as const;
  };
  const [left, width] = span(text.x, text.width, photo.width);
  const [top, height] = span(text.y, text.height, photo.height);
  return { left, top, width, height };
}
