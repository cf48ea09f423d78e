import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds';

export interface Span {
  start: number;
  end: number;
}

export const spansOf = (text: string, pattern: RegExp): Span[] =>
  Array.from(text.matchAll(pattern), ({ index, 0: found }) => ({
    start: index,
    end: index + found.length,
  }));

/** The text around and inside the spans by turns, so that odd items are spans. The earlier of two that overlap wins. */
export function cutAround(text: string, spans: Span[]): string[] {
  const parts: string[] = [];
  let at = 0;
  for (const { start, end } of spans.toSorted((a, b) => a.start - b.start)) {
    if (start >= at) {
      parts.push(text.slice(at, start), text.slice(start, end));
      at = end;
    }
  }
  return [...parts, text.slice(at)];
}

const links = new LinkifyIt({ fuzzyLink: true }).tlds(tlds);

const EMOJI =
  /(?:(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|[\d#*]\ufe0f?\u20e3)(?:\p{Extended_Pictographic}|(?![\d#*])\p{Emoji_Component})*/gu;

/** Chinese, Japanese, Korean and Thai run straight into an address and on after it. */
const RUNS_ON =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}，！？：；（）]+/gu;

/** What no translation may change: web and e-mail addresses, and emoji. */
export function findLiterals(text: string): Span[] {
  const spaced = text.replace(RUNS_ON, (run, at) =>
    /[/=]/.test(text.charAt(at - 1)) ? run : ' '.repeat(run.length),
  );
  const addresses = (links.match(spaced) ?? [])
    // "We left.It rained" lacks a space and is no address.
    .filter(({ schema, raw }) => schema || !/\.\p{Lu}\p{Ll}+$/u.test(raw))
    .map(({ index, lastIndex }) => ({ start: index, end: lastIndex }));
  return [...addresses, ...spansOf(text, EMOJI)];
}

export function separateLiterals(text: string) {
  const parts = cutAround(text, findLiterals(text));
  return {
    prose: parts.filter((_, index) => index % 2 === 0).join(' '),
    literals: parts.filter((_, index) => index % 2 === 1),
  };
}

/** Whether there is anything to translate. */
export const hasProse = (text: string) =>
  /\p{L}/u.test(separateLiterals(text).prose);
