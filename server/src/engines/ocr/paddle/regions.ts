import { minBy, range } from 'es-toolkit';
import { alongItsText, boxAround, type Point } from '../box';
import type { Box } from '../types';

const TEXT_PIXEL = 0.25;
const TEXT_REGION = 0.55;
const THINNEST = 2.5;
/** The detector marks a line's core, shrunk by this times its area over its perimeter. */
const SHRINKAGE = 1.5;
const DEGREE = Math.PI / 180;

/** The lines in a detector's map of how likely each pixel is to be text. */
export function boxesIn(scores: Float32Array, width: number): Box[] {
  const seen = new Uint8Array(scores.length);
  const boxes: Box[] = [];

  function flood(seed: number) {
    const pixels = [seed];
    const outline: Point[] = [];
    let total = 0;
    seen[seed] = 1;
    for (const at of pixels) {
      const x = at % width;
      const neighbours = [
        at - width,
        at + width,
        x > 0 ? at - 1 : -1,
        x < width - 1 ? at + 1 : -1,
      ].filter(next => scores[next]! > TEXT_PIXEL);
      for (const next of neighbours) {
        if (!seen[next]) {
          seen[next] = 1;
          pixels.push(next);
        }
      }
      if (neighbours.length < 4) {
        outline.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
      }
      total += scores[at]!;
    }
    return { outline, score: total / pixels.length };
  }

  for (let at = 0; at < scores.length; at++) {
    if (scores[at]! > TEXT_PIXEL && !seen[at]) {
      const { outline, score } = flood(at);
      const core = score > TEXT_REGION && tightestBox(outline);
      if (core && Math.min(core.width, core.height) >= THINNEST) {
        boxes.push(alongItsText(regrow(core)));
      }
    }
  }
  return boxes;
}

function tightestBox(outline: Point[]) {
  const best = (degrees: number[]) =>
    minBy(
      degrees.map(angle => boxAround(outline, angle * DEGREE)),
      // A round blob fits every angle; it is most likely level.
      box => box.width * box.height * (1 + Math.abs(box.angle) / 3),
    )!;
  const rough = best(range(-45, 45, 3)).angle / DEGREE;
  return best(range(-6, 7).map(step => rough + step / 4));
}

function regrow(core: Box): Box {
  const { width, height } = core;
  const growth = (SHRINKAGE * width * height) / (width + height);
  return { ...core, width: width + growth + 1, height: height + growth + 1 };
}
