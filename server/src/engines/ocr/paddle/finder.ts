import { clamp } from 'es-toolkit';
import type { Region } from 'sharp';
import { boxAround, cornersOf, scaled } from '../box';
import { toSharp } from '../picture';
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
const SMALL_PRINT_PIXELS = 250_000;
const TINY_PRINT_PIXELS = 700_000;
/** Line heights in the model's input: it misses lines under the first, and does well at the second. */
const TINY_PRINT = 11;
const CLEAR_PRINT = 21;
/** A second look must magnify at least this much to be worth its time. */
const LEAST_ZOOM = 1.4;

/** PP-OCR's text detector. It looks twice only at photos with small print, or none. */
export async function openPaddleFinder(
  file: string,
  threads: number,
): Promise<LineFinder> {
  const run = await openModel(file, threads, PLANES);

  async function look(photo: Picture, area: Region, scale: number) {
    const resize = (side: number) => Math.max(1, Math.round(side * scale));
    const padding = (side: number) => (TILE - (resize(side) % TILE)) % TILE;
    const { data, info } = await toSharp(photo)
      .extract(area)
      .resize(resize(area.width), resize(area.height), { fit: 'fill' })
      .extend({
        right: padding(area.width),
        bottom: padding(area.height),
        extendWith: 'copy',
      })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { scores } = await run({ ...info, data });
    // The padding draws a grainy edge out into stripes, which pass for text.
    const isInside = ({ x, y, height }: Box) =>
      x + height / 4 < resize(area.width) &&
      y + height / 4 < resize(area.height);
    return boxesIn(scores, info.width)
      .filter(isInside)
      .map(box => scaled(box, 1 / scale))
      .map(box => ({ ...box, x: area.left + box.x, y: area.top + box.y }));
  }

  return async photo => {
    const whole = wholeOf(photo);
    const scale = scaleFor(whole, GLANCE_PIXELS);
    const boxes = await look(photo, whole, scale);
    const closer = closerLook(boxes, photo, scale);
    return closer.scale > scale * LEAST_ZOOM
      ? look(photo, closer.area, closer.scale)
      : boxes;
  };
}

const scaleFor = (area: Region, pixels: number) =>
  Math.min(2, Math.sqrt(pixels / (area.width * area.height)));

const wholeOf = ({ width, height }: Picture): Region => ({
  left: 0,
  top: 0,
  width,
  height,
});

function closerLook(boxes: Box[], photo: Picture, firstScale: number) {
  const isEmpty = boxes.length === 0;
  const area = isEmpty ? wholeOf(photo) : areaAround(boxes, photo);
  // Where nothing was seen, there may be print that is clear only at full size.
  const smallest = isEmpty
    ? CLEAR_PRINT
    : Math.min(...boxes.map(box => box.height));
  const pixels =
    smallest * firstScale < TINY_PRINT ? TINY_PRINT_PIXELS : SMALL_PRINT_PIXELS;
  return {
    area,
    scale: Math.min(scaleFor(area, pixels), CLEAR_PRINT / smallest),
  };
}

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
