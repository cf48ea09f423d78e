import type { LanguageCode } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import { splitSentences } from '@wayword/contract/sentences';
import type { Segment } from '@wayword/contract/sentences';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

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

function pack(text: string, [split, ...finer]: Splitter[]): Segment[] {
  const chunks: Segment[] = [];
  for (const segment of split?.(text) ?? []) {
    const last = chunks.at(-1);
    if (last && fits(last.text + last.gap + segment.text)) {
      last.text += last.gap + segment.text;
      last.gap = segment.gap;
    } else if (fits(segment.text)) {
      chunks.push(segment);
    } else {
      chunks.push(...pack(segment.text, finer));
      (chunks.at(-1) as Segment).gap += segment.gap;
    }
  }
  return chunks;
}

/** Packs whole sentences into chunks that each fit one request. */
export const splitIntoChunks = (text: string, lang?: LanguageCode) =>
  pack(text, [whole => splitSentences(whole, lang), ...WITHIN_SENTENCE]);
