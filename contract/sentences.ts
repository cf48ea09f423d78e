import { isAbbreviation } from './abbreviations';
import { languageOf } from './languages';
import type { LanguageCode } from './languages';

/** A piece of a text and the white space after it. Joined in order, they give the text back. */
export interface Segment {
  text: string;
  gap: string;
}

const LINE_BREAK = /[\n\r\u2028\u2029]/;

/**
 * Where a sentence may end: at its marks, with any closing quotes and white
 * space, or at white space alone. Greek asks with a semicolon, and French sets
 * its closing quote off with a space.
 */
const POSSIBLE_END =
  /([\p{Sentence_Terminal}…།]+|(?<=\p{Script=Greek})[;\u037e])((?:[\p{Pe}\p{Pf}"']|[“‘«](?!\S)|[ \u00a0\u202f]»(?!\S))*)(\s*)|\s+/gu;

/** Marks that need no space after them. */
const FULL_WIDTH = /[。！？｡]/;

function ownsFullStop(before: string, after: string, lang?: LanguageCode) {
  const word = /[\p{L}\p{M}\d.]*$/u.exec(before.slice(-24))?.[0] ?? '';
  return (
    isAbbreviation(word, lang) ||
    // An initial, "U.S." or "e.g."; Thai uses the full stop for nothing else.
    /(?:^|[\s.(-])[\p{Lu}\p{Ll}]$|\p{Script=Thai}$/u.test(before.slice(-2)) ||
    /^(?:\p{L}{1,2}\.)+\p{L}{1,2}$/u.test(word) ||
    // The number of a list item.
    /^\s*\d{1,3}$/.test(before) ||
    // "No. 5" or "Rs. 200".
    (/^\p{L}{1,3}$/u.test(word) && /^\d/.test(after))
  );
}

function endsSentence(
  [, marks, quotes, space]: RegExpMatchArray,
  before: string,
  after: string,
  lang?: LanguageCode,
) {
  if (!marks) {
    return false;
  }
  if (FULL_WIDTH.test(marks)) {
    // 「行こう。」と言った goes on after its quote.
    return !(quotes && /^[とっ、，]/.test(after));
  }
  if (!space) {
    return false;
  }
  // A small letter mostly carries the sentence on, unless the writer uses no capitals.
  if (/^\p{Ll}/u.test(after) && !/^\P{L}*\p{Ll}/u.test(before)) {
    return !quotes && /[?!]$|\p{L}{7}\.$/u.test(before.slice(-7) + marks);
  }
  if (/\.\.|…/.test(marks)) {
    return /^[¿¡]?\p{Lu}/u.test(after);
  }
  return marks !== '.' || Boolean(quotes) || !ownsFullStop(before, after, lang);
}

/** A line break always ends a sentence. White space at the very start stays in the first one. */
export function splitSentences(text: string, lang?: LanguageCode): Segment[] {
  const segments: Segment[] = [];
  let start = 0;
  for (const match of text.matchAll(POSSIBLE_END)) {
    const gap = match[3] ?? match[0];
    const end = match.index + match[0].length;
    const sentence = text.slice(start, end - gap.length);
    if (
      sentence !== '' &&
      (end === text.length ||
        LINE_BREAK.test(gap) ||
        endsSentence(
          match,
          text.slice(start, match.index),
          text.slice(end),
          lang,
        ))
    ) {
      segments.push({ text: sentence, gap });
      start = end;
    }
  }
  if (start < text.length) {
    segments.push({ text: text.slice(start), gap: '' });
  }
  return segments;
}

/**
 * What stands between two translated segments. Line breaks survive; otherwise
 * Chinese and Japanese take nothing, and every other language a space.
 */
export function gapIn(target: LanguageCode, gap: string): string {
  if (LINE_BREAK.test(gap)) {
    return gap;
  }
  return languageOf(target).scripts.includes('Han') ? '' : ' ';
}
