import type { LanguageCode } from '@wayword/contract/languages';
import { sumBy } from 'es-toolkit';
import type { Draft } from './draft';
import { sentencesOf, foldedWords } from './prose';

/** Good wrong choices echo the passage, so a sentence states one only with this share of its words. */
const STATED = 0.75;
/** How much better supported a wrong choice must be, on a scale of 0 to 1. */
const MARGIN = 0.3;

const JAPANESE_GRAMMAR =
  /(?<=\p{sc=Han})\p{sc=Hiragana}+$|^\p{sc=Hiragana}{1,2}$/u;

/** The start of a word stands for all its forms. */
const stemsOf = (text: string, lang: LanguageCode) =>
  foldedWords(text, lang)
    .map(word =>
      word.replace(JAPANESE_GRAMMAR, '').normalize('NFD').slice(0, 5),
    )
    .filter(Boolean);

/**
 * Whether the passage's wording points to a wrong choice: the sentence that the
 * question asks about states it, and not the answer. A paraphrased answer
 * passes, since no choice stands out then.
 */
export function favoursWrongChoice(
  body: string,
  { question, answer, wrong }: Draft,
  lang: LanguageCode,
) {
  const sentences = sentencesOf(body, lang).map(
    ({ text }) => new Set(stemsOf(text, lang)),
  );
  // Words that are short, or in many sentences, say little.
  const weightOf = (stem: string) =>
    stem.length / (sentences.filter(stems => stems.has(stem)).length || 1);
  const shareIn = (sentence: Set<string>, stems: string[]) =>
    sumBy(stems, stem => (sentence.has(stem) ? weightOf(stem) : 0)) /
    (sumBy(stems, weightOf) || 1);

  const asked = stemsOf(question, lang);
  const relevanceOf = (sentence: Set<string>) => shareIn(sentence, asked);

  function supportFor(choice: string, leastShare: number) {
    const stems = stemsOf(choice, lang).filter(stem => !asked.includes(stem));
    return Math.max(
      ...sentences.map(sentence => {
        const share = shareIn(sentence, stems);
        return share < leastShare ? 0 : share * relevanceOf(sentence);
      }),
    );
  }

  const bar =
    supportFor(answer, 0) + MARGIN * Math.max(...sentences.map(relevanceOf));
  return wrong.some(choice => supportFor(choice, STATED) > bar);
}
