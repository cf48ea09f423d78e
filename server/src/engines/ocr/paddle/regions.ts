import { meanBy } from 'es-toolkit';
import { blobsIn } from '../blobs';
import { alongItsText, grown, tightestBox } from '../box';
import type { Box } from '../types';

const TEXT_PIXEL = 0.25;
const TEXT_REGION = 0.45;
const THINNEST = 2.5;
/** The detector marks a line's core, shrunk by this times its area over its perimeter. */
const SHRINKAGE = 1.5;

/** The lines in a detector's map of how likely each pixel is to be text. */
export function boxesIn(scores: Float32Array, width: number): Box[] {
  return blobsIn(scores, width, TEXT_PIXEL)
    .filter(({ pixels }) => meanBy(pixels, at => scores[at]!) > TEXT_REGION)
    .map(({ outline }) => tightestBox(outline))
    .filter(core => Math.min(core.width, core.height) >= THINNEST)
    .map(core => alongItsText(regrow(core)));
}

const regrow = (core: Box) =>
  grown(
    core,
    1 + (SHRINKAGE * core.width * core.height) / (core.width + core.height),
  );
