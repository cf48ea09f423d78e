import { inRange } from 'es-toolkit';
import { blobsIn, type Blob } from '../blobs';
import { boxAround, shift } from '../box';
import { crop } from '../picture';
import type { Box, Picture } from '../types';
import { INKED, toPrint, type Print } from './print';

/** In pixels of the print: the box, and the room around it for accents and for letters that it clips. */
const HEIGHT = 40;
const ABOVE = 10;
const BESIDE = 6;
/** Bare paper around the ink, as a share of the ink's height. */
const MARGIN = { x: 0.1, y: 0.18 };

/**
 * A line's own ink and nothing else, since tesseract reads a frame, a piece of
 * the next line or even a wide margin as punctuation. `placeOf` says where a
 * column of the print lies along the box.
 */
export function cutLine(photo: Picture, box: Box) {
  const scale = box.height / HEIGHT;
  const roomy = {
    ...box,
    width: box.width + 2 * BESIDE * scale,
    height: box.height + 2 * ABOVE * scale,
  };
  const whole = toPrint(crop(photo, roomy, HEIGHT + 2 * ABOVE), ABOVE);
  clearBeyond(photo, roomy, whole);

  const letters = blobsIn(whole.ink, whole.width, INKED).filter(blob =>
    isOfLine(blob, whole),
  );
  if (letters.length === 0) {
    return undefined;
  }
  const { print, left } = printOnly(letters, whole);
  return { print, placeOf: (x: number) => (left + x - BESIDE) * scale };
}

/** Past the photo's edge a crop repeats the last pixel, which would smear a letter that touches it. */
function clearBeyond(photo: Picture, box: Box, { ink, width }: Print) {
  for (let column = 0; column < width; column++) {
    const { x, y } = shift(box, {
      x: (column / width - 0.5) * box.width,
      y: 0,
    });
    if (!inRange(x, photo.width) || !inRange(y, photo.height)) {
      for (let at = column; at < ink.length; at += width) {
        ink[at] = 0;
      }
    }
  }
}

function isOfLine({ outline }: Blob, { width, height }: Print) {
  const blob = boxAround(outline, 0);
  const offCentre = Math.abs(blob.y - height / 2);
  const isBeside = Math.abs(blob.x - width / 2) > width / 2 - BESIDE;
  const isFrame = blob.height > height - 2;
  const isRule = offCentre > HEIGHT * 0.35 && blob.width > HEIGHT;
  const isSpeck = offCentre > HEIGHT * 0.4 && outline.length < 7;
  const isOfNextLine =
    offCentre > HEIGHT * 0.3 && offCentre + blob.height / 2 > height / 2 - 1;
  return !(isBeside || isFrame || isRule || isSpeck || isOfNextLine);
}

function printOnly(letters: Blob[], whole: Print) {
  const bounds = boxAround(
    letters.flatMap(blob => blob.outline),
    0,
  );
  const width = bounds.width + 3 + 2 * Math.round(bounds.height * MARGIN.x);
  const height = bounds.height + 3 + 2 * Math.round(bounds.height * MARGIN.y);
  const left = bounds.x - width / 2;
  const top = bounds.y - height / 2;

  const ink = new Uint8ClampedArray(width * height);
  for (const from of letters.flatMap(blob => blob.pixels)) {
    const to =
      (Math.floor(from / whole.width) - top) * width +
      (from % whole.width) -
      left;
    // The paler pixels around it keep its edges smooth.
    for (let step = -1; step <= 1; step++) {
      ink[to + step] = whole.ink[from + step] ?? 0;
      ink[to + step * width] = whole.ink[from + step * whole.width] ?? 0;
    }
  }
  return { print: { ink, width, height }, left };
}
