import { maxBy, minBy, sortBy } from 'es-toolkit';
import { letterCount, textOf } from '../words';
import {
  areLevel,
  gapBetween,
  heightOf,
  middleOf,
  sizeRatio,
  widthOf,
  type Placed,
} from './rect';

/** A price or a time, with at most a short unit. */
const isFigure = ({ text }: Placed) =>
  /\p{N}/u.test(text) && letterCount(text) <= 3;

const areOneLine = (a: Placed, b: Placed) =>
  areLevel(a, b) &&
  sizeRatio(a, b) < 1.6 &&
  Math.abs(gapBetween(a, b)) < Math.min(heightOf(a), heightOf(b)) * 0.7;

export function asRow(pieces: Placed[]): Placed {
  const { top, bottom } = maxBy(pieces, widthOf)!;
  return {
    text: textOf(sortBy(pieces, ['left'])),
    left: Math.min(...pieces.map(piece => piece.left)),
    right: Math.max(...pieces.map(piece => piece.right)),
    top,
    bottom,
  };
}

/** Prices follow their dishes, so what comes before one counts for more than what is nearest. */
function ownerOf(figure: Placed, labels: Placed[], rightToLeft: boolean) {
  const level = labels.filter(label => areLevel(label, figure));
  const before = level.filter(
    label => label.left < figure.left !== rightToLeft,
  );
  const nearest = minBy(before.length > 0 ? before : level, label =>
    gapBetween(label, figure),
  );
  return minBy(
    level.filter(label => nearest && gapBetween(label, nearest) < 0),
    label => Math.abs(middleOf(label) - middleOf(figure)),
  );
}

/** Joins the pieces of one printed line, and each dish to its price however far off that is. */
export function joinRows(pieces: Placed[], rightToLeft: boolean): Placed[] {
  const groups: Placed[][] = [];
  for (const piece of sortBy(pieces, ['left'])) {
    const group = groups.find(others => areOneLine(others.at(-1)!, piece));
    if (group) {
      group.push(piece);
    } else {
      groups.push([piece]);
    }
  }

  const lines = groups.map(asRow);
  const labels = lines.filter(line => !isFigure(line));
  const rows = new Map<Placed, Placed[]>();
  for (const line of lines) {
    const owner =
      (isFigure(line) && ownerOf(line, labels, rightToLeft)) || line;
    rows.set(owner, [...(rows.get(owner) ?? []), line]);
  }
  return [...rows.values()].map(asRow);
}
