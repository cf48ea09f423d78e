import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest start of `text` within `max` units that cuts no character. */
export function startOf(text: string, max: number) {
  let end = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (end + grapheme.length > max) {
      break;
    }
    end += grapheme.length;
  }
  return text.slice(0, end);
}

/** A one-line start of `text`, for titles and messages. */
export function excerpt(text: string, max: number) {
  const line = text.trim().replace(/\s+/g, ' ');
  return line.length > max ? `${startOf(line, max).trimEnd()}…` : line;
}

/** Holds an edit to `max` by shortening what was inserted, never what was there. */
export function fitEdit(before: string, after: string, max: number) {
  if (after.length <= max) {
    return { text: after, leftOut: '' };
  }
  const [was, is] = [[...before], [...after]];
  const changed = is.findIndex((character, index) => character !== was[index]);
  let tail = '';
  while (was.length > changed && changed >= 0 && was.at(-1) === is.pop()) {
    tail = was.pop() + tail;
  }
  const head = startOf(after, max - tail.length);
  return {
    text: head + tail,
    leftOut: after.slice(head.length, after.length - tail.length),
  };
}
