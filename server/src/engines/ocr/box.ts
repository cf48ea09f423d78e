import { minBy, range } from 'es-toolkit';
import type { Box } from './types';

export interface Point {
  x: number;
  y: number;
}

/** A box's width in its own heights: about how much text it holds. */
export const lengthOf = (box: Box) => box.width / box.height;

export const upsideDown = (box: Box): Box => ({
  ...box,
  angle: box.angle + Math.PI,
});

export function rotate({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The box moved along its own width and height. */
export function shift(box: Box, by: Point): Box {
  const { x, y } = rotate(by, box.angle);
  return { ...box, x: box.x + x, y: box.y + y };
}

/** The stretch of a box between two distances from its left edge. */
export const partOf = (box: Box, start: number, end: number): Box => ({
  ...shift(box, { x: (start + end - box.width) / 2, y: 0 }),
  width: end - start,
});

export const cornersOf = (box: Box): Point[] =>
  [-0.5, 0.5].flatMap(u =>
    [-0.5, 0.5].map(v => shift(box, { x: u * box.width, y: v * box.height })),
  );

/** The smallest box at that angle which holds the points. */
export function boxAround(points: Point[], angle: number): Box {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  return {
    ...rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle),
    width: right - left,
    height: bottom - top,
    angle,
  };
}

const DEGREE = Math.PI / 180;

/** The smallest box at any angle which holds the points. */
export function tightestBox(points: Point[]) {
  const best = (degrees: number[]) =>
    minBy(
      degrees.map(angle => boxAround(points, angle * DEGREE)),
      // A round blob fits every angle; it is most likely level.
      box => box.width * box.height * (1 + Math.abs(box.angle) / 3),
    )!;
  const rough = best(range(-45, 45, 3)).angle / DEGREE;
  return best(range(-6, 7).map(step => rough + step / 4));
}

export const grown = (box: Box, by: number): Box => ({
  ...box,
  width: box.width + by,
  height: box.height + by,
});

/** The same box in a picture that is `factor` times the size. */
export const scaled = (box: Box, factor: number): Box => ({
  x: box.x * factor,
  y: box.y * factor,
  width: box.width * factor,
  height: box.height * factor,
  angle: box.angle,
});

export function contains(box: Box, point: Point) {
  const { x, y } = rotate(
    { x: point.x - box.x, y: point.y - box.y },
    -box.angle,
  );
  return Math.abs(x) < box.width / 2 && Math.abs(y) < box.height / 2;
}

export const onItsSide = (box: Box): Box => ({
  ...box,
  width: box.height,
  height: box.width,
  angle: box.angle + Math.PI / 2,
});

/** A character or two, which could run either way. */
export const isSquarish = ({ width, height }: Box) =>
  Math.max(width / height, height / width) < 1.6;

/** A tall box is read downwards: it is a column, or a line that lies on its side. */
export const alongItsText = (box: Box) =>
  box.height > box.width && !isSquarish(box) ? onItsSide(box) : box;

export const runsDown = (box: Box) =>
  Math.abs(Math.sin(box.angle)) > Math.SQRT1_2;
