import { maxBy, meanBy, remove, sortBy, sumBy } from 'es-toolkit';
import { blobsIn } from '../blobs';
import {
  alongItsText,
  boxAround,
  contains,
  isSquarish,
  lengthOf,
  rotate,
  scaled,
  tightestBox,
  type Point,
} from '../box';
import { crop, toSharp } from '../picture';
import type { Box, LineFinder, Picture } from '../types';
import { INKED, toPrint, type Print } from './print';

/** A blob that could be a letter, a part of one or a joined word. */
interface Mark {
  outline: Point[];
  shade: number;
}

const LONGEST_SIDE = 1000;
/** Ink differs by this many levels of grey from what lies within about this many pixels. */
const CONTRAST = 15;
const SURROUNDINGS = 20;
const SMALLEST_LETTER = 7;

/**
 * Finds lines with no model, as rows of marks of one size and shade. tesseract's
 * own layout analysis expects a scanned page: it misses signs and sees text in gravel.
 */
export const findPlainLines: LineFinder = async photo => {
  const { darkAndLight, scale } = await marksIn(photo);
  const linesAt = (angle: number) =>
    outermost(
      darkAndLight
        .flatMap(marks => linesOf(marks, angle))
        .map(box => scaled(box, scale))
        .filter(box => looksLikeText(toPrint(crop(photo, box, 24)))),
    );
  // Letters line up across their lines too, but in shorter rows.
  return maxBy([linesAt(0), linesAt(Math.PI / 2)], lines =>
    sumBy(lines, box => lengthOf(box) ** 2),
  );
};

async function marksIn(photo: Picture) {
  const grey = toSharp(photo)
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside' })
    .greyscale()
    .raw();
  const { data, info } = await grey
    .clone()
    .toBuffer({ resolveWithObject: true });
  const around = await grey.blur(SURROUNDINGS).toBuffer();
  const darkAndLight = [1, -1].map((sign): Mark[] => {
    const contrast = new Int16Array(data).map(
      (level, at) => sign * (around[at]! - level),
    );
    return blobsIn(contrast, info.width, CONTRAST)
      .filter(({ pixels }) => pixels.length > SMALLEST_LETTER)
      .map(({ outline, pixels }) => ({
        outline,
        shade: meanBy(pixels, at => data[at]!),
      }));
  });
  return { darkAndLight, scale: photo.width / info.width };
}

function linesOf(marks: Mark[], angle: number): Box[] {
  const letters = marks
    .map(mark => {
      const box = boxAround(mark.outline, angle);
      return { ...mark, ...box, ...rotate(box, -angle) };
    })
    .filter(
      ({ width, height }) => height >= SMALLEST_LETTER && width < height * 8,
    );

  return rowsOf(letters).flatMap(row => {
    if (sumBy(row, lengthOf) < 1.5) {
      return [];
    }
    const box = alongItsText(tightestBox(row.flatMap(mark => mark.outline)));
    const isStraight = row.some(mark => box.height < mark.height * 2);
    const isLong = !isSquarish(box);
    // With room for accents, and for the stops and hyphens that are too small to be marks.
    const size = {
      width: box.width + box.height * 1.2,
      height: box.height * 1.4,
    };
    return isStraight && isLong ? [{ ...box, ...size }] : [];
  });
}

function rowsOf(marks: (Mark & Box)[]) {
  const rows: (typeof marks)[] = [];
  for (const mark of sortBy(marks, [({ x, width }) => x - width / 2])) {
    const continued = remove(rows, row =>
      row.slice(-4).some(last => follows(last, mark)),
    );
    rows.push([...continued.flat(), mark]);
  }
  return rows;
}

function follows(last: Mark & Box, next: Mark & Box) {
  const tall = Math.max(last.height, next.height);
  return (
    tall < Math.min(last.height, next.height) * 2.6 &&
    Math.abs(next.y - last.y) < tall * 0.45 &&
    next.x - last.x - (next.width + last.width) / 2 < tall * 1.3 &&
    Math.abs(next.shade - last.shade) < 40
  );
}

/** Text has stroke after stroke along its middle and bare paper above and below; gravel and bricks don't. */
function looksLikeText({ ink, width, height }: Print) {
  const rowAt = (y: number) =>
    Array.from(
      ink.subarray(y * width, (y + 1) * width),
      level => level > INKED,
    );
  const strokes = rowAt(height / 2).filter(
    (isInk, x, row) => isInk && !row[x - 1],
  ).length;
  const inkAtEdges = [...rowAt(1), ...rowAt(height - 2)].filter(Boolean).length;
  return strokes >= Math.max(4, width / height) && inkAtEdges < width * 0.25;
}

/** The holes in a line's letters form a row too. */
const outermost = (lines: Box[]) =>
  lines.filter(
    box =>
      !lines.some(
        other =>
          other.width > box.width &&
          other.height < box.height * 3 &&
          contains(other, box),
      ),
  );
