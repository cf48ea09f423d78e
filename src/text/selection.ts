import { cutToFit } from '@wayword/contract/chunks';
import type { Token } from '@wayword/contract/fields';
import { languageOf, type LanguageCode } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import { splitSentences } from '@wayword/contract/sentences';

/** A stretch of a text; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function withSpans<T extends { text: string }>(
  pieces: T[],
  offset = 0,
): (T & Span)[] {
  return pieces.map(piece => ({
    ...piece,
    start: offset,
    end: (offset += piece.text.length),
  }));
}

export const overlaps = (a: Span, b: Span) =>
  a.start < b.end && b.start < a.end;

/** The sentence in which a span starts, or its part of one that is too long to send and to keep. */
export function sentenceAt(text: string, span: Span, lang: LanguageCode) {
  const sentences = withSpans(
    splitSentences(text, lang)
      .flatMap(cutToFit)
      .map(sentence => ({
        text: sentence.text + sentence.gap,
      })),
  );
  return (
    sentences.find(sentence => overlaps(sentence, span)) ?? {
      text,
      start: 0,
      end: text.length,
    }
  );
}

interface Adjustment {
  kind: 'add' | 'drop';
  /** The word that joins or leaves. */
  word: string;
  span: Span;
}

/** The ways in which a selection can grow or shrink by one step within its sentence. */
export function adjustmentsOf(
  tokens: Token[],
  sentence: Span,
  { start, end }: Span,
  lang: LanguageCode,
): Adjustment[] {
  const words = withSpans(tokens).filter(
    token => token.isWord && overlaps(token, sentence),
  );
  // Word breaks in Chinese and Japanese are a guess, so there a step is one character.
  const steps = languageOf(lang).scripts.includes('Han')
    ? words.flatMap(word =>
        withSpans(
          [...word.text].map(text => ({ text })),
          word.start,
        ),
      )
    : words;
  const inside = steps.filter(step => overlaps(step, { start, end }));
  const before = steps.findLast(step => step.end <= start);
  const after = steps.find(step => step.start >= end);
  const [first, second] = inside;
  const [lastButOne, last] = inside.slice(-2);
  const adjustments: (Adjustment | undefined)[] = [
    before && {
      kind: 'add',
      word: before.text,
      span: { start: before.start, end },
    },
    first &&
      second && {
        kind: 'drop',
        word: first.text,
        span: { start: second.start, end },
      },
    last &&
      lastButOne && {
        kind: 'drop',
        word: last.text,
        span: { start, end: lastButOne.end },
      },
    after && { kind: 'add', word: after.text, span: { start, end: after.end } },
  ];
  return adjustments.flatMap(one =>
    one && one.span.end - one.span.start <= LIMITS.word ? one : [],
  );
}
