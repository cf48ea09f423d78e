import { foldCase } from '@wayword/contract/fold';
import { dictionaryForms } from '@wayword/contract/inflection';
import type { LanguageCode } from '@wayword/contract/languages';
import { findOwnWords } from '@wayword/contract/ownWords';
import { shuffle } from 'es-toolkit';
import { splitIntoTokens } from '../../text/words';
import type { Draft } from './draft';
import { foldedWords, sentencesOf } from './prose';

export const GAP = '_____';
/** In words. A shorter sentence gives the reader nothing to go by. */
const SHORTEST_SENTENCE = 4;
/** A very long sentence is asked about in parts. */
const SENTENCE_OR_CLAUSE = /.{80,}?[,;،] (?=.{50})|.+/gu;
/** Left over where speech runs across sentences. */
const LONE_QUOTE = /^["“](?!.*["”])|(?<!["“].*)["”]$/gu;
const OWN_WORD_BONUS = 100;

/** A word or phrase that could be left out of its sentence. */
interface Gap {
  sentence: string;
  question: string;
  text: string;
  /** `text` in lower case. */
  key: string;
  /** The word on either side. */
  neighbours: string;
  /** How much it deserves a question. */
  worth: number;
}

/** Longer words carry more meaning. A Han character is a word's worth; hiragana alone is mostly grammar. */
const substanceOf = (word: string) =>
  word.replace(/\p{Script=Hiragana}/gu, '').replace(/\p{Script=Han}/gu, '...')
    .length;

function gapsIn(sentence: string, words: string[], lang: LanguageCode): Gap[] {
  const tokens = splitIntoTokens(sentence, lang);
  const textOf = (start: number, end?: number) =>
    tokens
      .slice(start, end)
      .map(token => token.text)
      .join('');
  const singles = tokens.flatMap(({ isWord }, at) =>
    isWord ? [{ from: at, to: at }] : [],
  );
  if (singles.length < SHORTEST_SENTENCE) {
    return [];
  }
  // The first word's capital would give it away.
  return [...findOwnWords(tokens, words, lang), ...singles]
    .filter(({ from }) => from !== singles[0]?.from)
    .map(range => {
      const before = textOf(0, range.from);
      const text = textOf(range.from, range.to + 1);
      const after = textOf(range.to + 1);
      return {
        sentence,
        question: before + GAP + after,
        text,
        key: foldCase(text, lang),
        neighbours: [
          foldedWords(before, lang).at(-1),
          foldedWords(after, lang)[0],
        ].join(),
        worth: substanceOf(text) + ('word' in range ? OWN_WORD_BONUS : 0),
      };
    });
}

/** A like capital, ending and length hint at the same part of speech. */
function likeness(a: string, b: string) {
  const sameCapital = /^\p{Lu}/u.test(a) === /^\p{Lu}/u.test(b);
  const sameEnding = a.slice(-2) === b.slice(-2);
  return (
    (sameCapital ? 10 : 0) +
    (sameEnding ? 2 : 0) -
    Math.abs(substanceOf(a) - substanceOf(b))
  );
}

function areOneWord(a: Gap, b: Gap, lang: LanguageCode) {
  const forms = dictionaryForms(a.key, lang);
  return [...dictionaryForms(b.key, lang)].some(form => forms.has(form));
}

/** Other words of the passage, but none that it has in this sentence or between the same neighbours. */
function wrongChoices(gap: Gap, gaps: Gap[], lang: LanguageCode) {
  const others = new Map(gaps.map(other => [other.key, other]));
  for (const { key, sentence, neighbours } of gaps) {
    if (sentence === gap.sentence || neighbours === gap.neighbours) {
      others.delete(key);
    }
  }
  return shuffle([...others.values()])
    .filter(other => !areOneWord(gap, other, lang))
    .map(other => other.text)
    .sort((a, b) => likeness(b, gap.text) - likeness(a, gap.text))
    .slice(0, 3);
}

/**
 * Questions that leave a word out of one of the passage's own sentences, so
 * that the key is right by construction. The learner's words come first.
 */
export function gapFillDrafts(
  body: string,
  words: string[],
  lang: LanguageCode,
): Draft[] {
  const gaps = sentencesOf(body, lang)
    .flatMap(({ text }) => text.match(SENTENCE_OR_CLAUSE) ?? [])
    .flatMap(sentence => gapsIn(sentence.trim(), words, lang))
    .sort((a, b) => b.worth - a.worth);
  const chosen: Gap[] = [];
  for (const gap of gaps) {
    if (
      !chosen.some(
        ({ sentence, key }) => sentence === gap.sentence || key === gap.key,
      ) &&
      !foldedWords(gap.question, lang).includes(gap.key)
    ) {
      chosen.push(gap);
    }
  }
  return chosen.map(gap => ({
    question: gap.question.replace(LONE_QUOTE, ''),
    answer: gap.text,
    wrong: wrongChoices(gap, gaps, lang),
  }));
}
