import { maxBy, partition, sumBy } from 'es-toolkit';
import { lengthOf, onItsSide, rotate, runsDown } from '../box';
import type { Line } from '../types';
import { runsRightToLeft } from '../words';
import { inReadingOrder } from './order';
import { joinParagraphs } from './paragraphs';
import type { Placed } from './rect';
import { joinRows } from './rows';

/** The way that most of the text runs. Long lines know their angle best. */
function pageAngle(lines: Line[]) {
  const axes = partition(
    lines.map(line => line.box),
    runsDown,
  );
  const boxes = maxBy(axes, axis => sumBy(axis, lengthOf));
  const total = (part: (angle: number) => number) =>
    sumBy(boxes, box => part(box.angle) * lengthOf(box) ** 2);
  return Math.atan2(total(Math.sin), total(Math.cos));
}

function place({ box, text }: Line, angle: number): Placed {
  const { x, y } = rotate(box, -angle);
  const isAcross = runsDown({ ...box, angle: box.angle - angle });
  const { width, height } = isAcross ? onItsSide(box) : box;
  return {
    text,
    left: x - width / 2,
    right: x + width / 2,
    top: y - height / 2,
    bottom: y + height / 2,
  };
}

/**
 * The lines as one text, in reading order. The page is first turned until its
 * text runs across, which also makes columns from right to left into rows from
 * top to bottom.
 */
export function layOut(lines: Line[]): string {
  const angle = pageAngle(lines);
  const rightToLeft = runsRightToLeft(lines);
  const rows = joinRows(
    lines.map(line => place(line, angle)),
    rightToLeft,
  );
  return joinParagraphs(inReadingOrder(rows, rightToLeft)).join('\n');
}
