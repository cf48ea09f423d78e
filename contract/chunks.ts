import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from './limits';
import type { Segment } from './sentences';

type Splitter = (text: string) => Segment[];

const encoder = new TextEncoder();
const fits = (text: string) => encoder.encode(text).length <= LIMITS.chunkBytes;

/** Cuts wherever the pattern matches; its one group is the gap. */
const cutAt =
  (pattern: RegExp): Splitter =>
  text => {
    const parts = text.split(pattern);
    return parts.flatMap((part, index) =>
      index % 2 ? [] : { text: part, gap: parts[index + 1] ?? '' },
    );
  };

const gapless = (parts: Iterable<string>) =>
  Array.from(parts, text => ({ text, gap: '' }));

/** Ways to cut a sentence that is too long, the least harmful first. */
const WITHIN_SENTENCE: Splitter[] = [
  // Clauses. A comma with no space after it may be in a number or an address.
  cutAt(/((?<=[,;:،؛–—，、；：])\s+|(?<=[，、；：])(?!\p{Nd}))/u),
  cutAt(/(?<=\S)(?!(?<=\d)\s\d)(\s+)/),
  // Text without spaces, around any address or number in it.
  cutAt(/(?<=[!-~])()(?=\p{Lo})|(?<=\p{Lo}\p{M}*)(?=[!-~])/u),
  text => gapless(splitGraphemes(text)),
  // One grapheme can pile up marks without end.
  gapless,
];

/** Joins neighbours for as long as they fit one chunk. */
export function joinToFit(segments: Segment[]): Segment[] {
  const chunks: Segment[] = [];
  for (const { text, gap } of segments) {
    const last = chunks.at(-1);
    if (last && fits(last.text + last.gap + text)) {
      last.text += last.gap + text;
      last.gap = gap;
    } else {
      chunks.push({ text, gap });
    }
  }
  return chunks;
}

function cut(segment: Segment, [split, ...finer]: Splitter[]): Segment[] {
  if (!split || fits(segment.text)) {
    return [segment];
  }
  const pieces = joinToFit(
    split(segment.text).flatMap(piece => cut(piece, finer)),
  );
  (pieces.at(-1) as Segment).gap += segment.gap;
  return pieces;
}

/** Cuts a sentence that is longer than a chunk. */
export const cutToFit = (sentence: Segment) => cut(sentence, WITHIN_SENTENCE);
