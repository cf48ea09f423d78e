import { mean, range, sumBy, zip } from 'es-toolkit';
import type { Picture } from '../types';

/** In line heights: how far a wide character reaches from its middle, and the narrowest one that could hide in a gap. */
const REACH = 0.45;
const NARROWEST = 0.35;

/**
 * The share of a line that has ink but got no character. A model passes over a
 * script that it doesn't know and stays confident of the rest, so only this shows it.
 * `places` are the characters' middles and `length` the line's, in line heights.
 */
export function skippedShare(line: Picture, places: number[], length: number) {
  const gaps = zip(
    [0, ...places.map(place => place + REACH)],
    [...places.map(place => place - REACH), length],
  ).filter(([from, to]) => to - from > NARROWEST);
  if (gaps.length === 0) {
    return 0;
  }
  const contrast = range(line.width).map(x => contrastAt(line, x));
  const bare = mean(contrast) / 2;
  const column = (place: number) => (place / length) * line.width;
  const inked = gaps.filter(
    ([from, to]) => mean(contrast.slice(column(from), column(to))) > bare,
  );
  return sumBy(inked, ([from, to]) => to - from) / length;
}

/** Above the baseline only, where a menu's rows of dots don't reach. */
function contrastAt({ data, width, height }: Picture, x: number) {
  const levels = range(height / 4, height * 0.6).map(y => {
    const at = (y * width + x) * 3;
    return data[at]! + 2 * data[at + 1]! + data[at + 2]!;
  });
  return Math.max(...levels) - Math.min(...levels);
}
