import type { TranslationTask } from '../../engines/types';
import { wordsOf } from '../../text/words';
import { PLAIN, sampled } from './attempt';
import type { Ask } from './attempt';

/** With the translation itself, these guesses fill one batch. */
const HINTS = ['noun', 'verb', 'adjective', 'figurative', '', '', ''];
const TEMPERATURE = 1.2;
const MOST_MEANINGS = 4;

const lowerWords = (text: string) => wordsOf(text.toLowerCase());

/** Whether two are forms of one word: "banco", "el banco", "bancos". */
function areAlike(a: string, b: string) {
  const stem = (text: string) =>
    text.toLowerCase().slice(0, Math.max(4, text.length - 2));
  return a.toLowerCase().includes(stem(b)) || b.toLowerCase().includes(stem(a));
}

/** Other words that the model would use, which may be anything. */
export async function guessMeanings(ask: Ask, task: TranslationTask) {
  const guesses = await Promise.all(
    HINTS.map((hint, seed) =>
      ask(
        { ...task, sentence: hint ? `${task.text} (${hint})` : undefined },
        sampled(seed + 1, TEMPERATURE),
      ),
    ),
  );
  return guesses
    .flatMap(({ text, finding }) =>
      finding ? [] : text.split(/\s*[,;/、，；]\s*/),
    )
    .filter(
      guess =>
        /^[\p{L}\p{M} '’-]+$/u.test(guess) &&
        wordsOf(guess).length <= wordsOf(task.text).length + 1,
    );
}

/** Keeps the guesses that are new and that translate back to the word. */
export async function confirmMeanings(
  ask: Ask,
  task: TranslationTask,
  translation: string,
  guesses: string[],
) {
  const fresh = guesses.filter(
    (guess, index) =>
      ![task.text, translation, ...guesses.slice(0, index)].some(known =>
        areAlike(known, guess),
      ),
  );
  const returns = await Promise.all(
    fresh.map(text =>
      ask({ text, source: task.target, target: task.source }, PLAIN),
    ),
  );
  const word = lowerWords(task.text);
  return fresh
    .filter((_, index) => {
      // It may come back with an article, or "to".
      const back = lowerWords(returns[index]?.text ?? '');
      return (
        back.length <= word.length + 1 &&
        back.slice(-word.length).join() === word.join()
      );
    })
    .slice(0, MOST_MEANINGS);
}
