import { partition, sortBy } from 'es-toolkit';
import { areLevel, gapBetween, middleOf, type Placed } from './rect';
import { asRow } from './rows';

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
  const section = sorted.slice(from, to);
  const columns = partition(
    section,
    row => gapBetween(row, left) < gapBetween(row, right),
  );
  // Justified text can have one line with very wide spaces.
  const isLooseLine =
    from > 0 && next >= 0 && section.every(row => areLevel(row, left));
  const middle = isLooseLine ? [[asRow(section)]] : columns;

  return [
    sorted.slice(0, from),
    ...(rightToLeft ? middle.reverse() : middle),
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
