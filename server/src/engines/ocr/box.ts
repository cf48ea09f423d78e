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

/** A box shorter than this may be one tall character, not a column. */
const SHORTEST_COLUMN = 1.6;

/** A tall box is read downwards: it is a column, or a line that lies on its side. */
export const alongItsText = (box: Box): Box =>
  box.height > box.width * SHORTEST_COLUMN
    ? {
        ...box,
        width: box.height,
        height: box.width,
        angle: box.angle + Math.PI / 2,
      }
    : box;

export const runsDown = (box: Box) =>
  Math.abs(Math.sin(box.angle)) > Math.SQRT1_2;
