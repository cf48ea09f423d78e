import { partition, sortBy } from 'es-toolkit';
import { gapBetween, middleOf, type Placed } from './rect';

/** Top to bottom; where the page has columns, one whole column after another. */
export function inReadingOrder(rows: Placed[], rightToLeft: boolean): Placed[] {
  const sorted = sortBy(rows, [middleOf]);
  const gutter = firstGutter(sorted);
  if (!gutter) {
    return sorted;
  }

  // The columns reach up and down to the nearest rows that span both, such as a heading.
  const { left, right, index } = gutter;
  const spans = (row: Placed) =>
    gapBetween(row, left) < 0 && gapBetween(row, right) < 0;
  const from = sorted.findLastIndex((row, at) => at < index && spans(row)) + 1;
  const last = Math.max(sorted.indexOf(left), sorted.indexOf(right));
  const next = sorted.findIndex((row, at) => at > last && spans(row));
  const to = next < 0 ? sorted.length : next;
  const columns = partition(
    sorted.slice(from, to),
    row => gapBetween(row, left) < gapBetween(row, right),
  );

  return [
    sorted.slice(0, from),
    ...(rightToLeft ? columns.reverse() : columns),
    sorted.slice(to),
  ].flatMap(part => inReadingOrder(part, rightToLeft));
}

/** The highest two rows that stand side by side. */
function firstGutter(sorted: Placed[]) {
  for (const [index, row] of sorted.entries()) {
    const other = sorted.find(
      (below, at) =>
        at > index && below.top < row.bottom && gapBetween(row, below) > 0,
    );
    if (other) {
      return row.left < other.left
        ? { left: row, right: other, index }
        : { left: other, right: row, index };
    }
  }
}
