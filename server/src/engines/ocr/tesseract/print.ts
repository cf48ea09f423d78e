import { range, sum } from 'es-toolkit';
import type { Picture } from '../types';

/** Rows of bytes, from 0 for bare paper to 255 for solid ink. */
export interface Print {
  ink: Uint8ClampedArray;
  width: number;
  height: number;
}

export const INKED = 60;
/** On the way from the paper's tone to the ink's, where a pixel begins to show and where it is solid. */
const FAINT = 0.3;
const SOLID = 0.95;

/**
 * tesseract was trained on black print on white paper. This makes a line look
 * so, whatever its colours and its light. The `margin` rows at the top and the
 * bottom may show something else, so they have no say in what is ink.
 */
export function toPrint({ data, width, height }: Picture, margin = 0): Print {
  const [from, to] = [margin * width, (height - margin) * width];
  const [red = 0, green = 0, blue = 0] = colourAxis(
    data.subarray(from * 3, to * 3),
  );
  const levels = new Float32Array(width * height);
  for (let at = 0; at < levels.length; at++) {
    levels[at] =
      red * data[at * 3]! +
      green * data[at * 3 + 1]! +
      blue * data[at * 3 + 2]!;
  }

  const line = levels.subarray(from, to);
  const sign = isInkHigh(line, width) ? 1 : -1;
  const shade = paperAlong(line, width, sign);
  for (let at = 0; at < levels.length; at++) {
    levels[at] = sign * (levels[at]! - shade[at % width]!);
  }

  const [paper, full] = twoTones(line);
  const faintest = paper + (full - paper) * FAINT;
  const gain = 255 / ((full - paper) * (SOLID - FAINT));
  const ink = new Uint8ClampedArray(
    levels.map(level => (level - faintest) * gain),
  );
  return { ink, width, height };
}

/** Red on green has little contrast in grey. This is the mix of channels in which the pixels differ most. */
function colourAxis(data: Uint8Array) {
  const totals = [0, 0, 0];
  const products = new Float64Array(9);
  for (let at = 0; at < data.length; at += 3) {
    for (let i = 0; i < 3; i++) {
      totals[i]! += data[at + i]!;
      for (let j = 0; j < 3; j++) {
        products[i * 3 + j]! += data[at + i]! * data[at + j]!;
      }
    }
  }
  const covariance = (i: number, j: number) =>
    products[i * 3 + j]! - (totals[i]! * totals[j]! * 3) / data.length;

  // Power iteration, starting from grey.
  let axis = [0.3, 0.6, 0.1];
  for (let step = 0; step < 10; step++) {
    const next = axis.map((_, i, weights) =>
      sum(weights.map((weight, j) => weight * covariance(i, j))),
    );
    axis = next.map(weight => weight / (Math.hypot(...next) || 1));
  }
  return axis;
}

/** The mean of the lower levels and that of the higher ones. */
function twoTones(levels: Float32Array): [number, number] {
  let low = levels.reduce((total, level) => total + level) / levels.length;
  let high = low;
  for (let step = 0; step < 4; step++) {
    const middle = (low + high) / 2;
    let [lowTotal, highTotal, lowCount] = [0, 0, 0];
    for (const level of levels) {
      if (level < middle) {
        lowTotal += level;
        lowCount++;
      } else {
        highTotal += level;
      }
    }
    low = lowTotal / lowCount;
    high = highTotal / (levels.length - lowCount);
  }
  return [low, high];
}

/** Paper covers more of a line than ink does, above all along its edges. */
function isInkHigh(line: Float32Array, width: number) {
  const middle = sum(twoTones(line)) / 2;
  const highShare = (levels: Float32Array) =>
    levels.reduce((count, level) => count + (level > middle ? 1 : 0), 0) /
    levels.length;
  const edges = [line.subarray(0, width), line.subarray(-width)];
  return sum(edges.map(highShare)) / 2 + highShare(line) < 1;
}

/** The paper's level in each column, which follows shadows and glare. */
function paperAlong(line: Float32Array, width: number, inkSign: number) {
  const height = line.length / width;
  const posts = range(0, width + height, height).map(centre => {
    const columns = range(
      Math.max(0, centre - 2 * height),
      Math.min(width, centre + 2 * height),
      3,
    );
    const sample = range(0, line.length, 3 * width).flatMap(row =>
      columns.map(x => line[row + x]!),
    );
    return Float32Array.from(sample).sort()[
      Math.floor(sample.length * (0.5 - inkSign / 4))
    ]!;
  });
  return range(width).map(x => {
    const post = Math.floor(x / height);
    return (
      posts[post]! + (posts[post + 1]! - posts[post]!) * (x / height - post)
    );
  });
}
