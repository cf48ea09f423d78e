import type { Point } from './box';

/** Pixels that touch each other. */
export interface Blob {
  /** Indexes into the picture. */
  pixels: number[];
  outline: Point[];
}

/** The blobs of pixels whose level is over `threshold`. */
export function blobsIn(
  levels: ArrayLike<number>,
  width: number,
  threshold: number,
): Blob[] {
  const seen = new Uint8Array(levels.length);

  function flood(seed: number) {
    const blob: Blob = { pixels: [], outline: [] };
    const reach = (at: number) => {
      const inside = at >= 0 && at < levels.length && levels[at]! > threshold;
      if (inside && !seen[at]) {
        seen[at] = 1;
        blob.pixels.push(at);
      }
      return inside ? 1 : 0;
    };
    reach(seed);
    for (const at of blob.pixels) {
      const x = at % width;
      const neighbours =
        reach(at - width) +
        reach(at + width) +
        reach(x > 0 ? at - 1 : -1) +
        reach(x < width - 1 ? at + 1 : -1);
      if (neighbours < 4) {
        blob.outline.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
      }
    }
    return blob;
  }

  const blobs: Blob[] = [];
  for (let at = 0; at < levels.length; at++) {
    if (levels[at]! > threshold && !seen[at]) {
      blobs.push(flood(at));
    }
  }
  return blobs;
}
