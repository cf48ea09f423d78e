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
  let start = 0;
  while (start < before.length && before[start] === after[start]) {
    start++;
  }
  let kept = 0;
  while (
    kept < before.length - start &&
    before.at(-1 - kept) === after.at(-1 - kept)
  ) {
    kept++;
  }
  const end = after.length - kept;
  const head = startOf(after, max - kept);
  return {
    text: head + after.slice(end),
    leftOut: after.slice(head.length, end),
  };
}
