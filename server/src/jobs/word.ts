import type { WordReply, WordRequest } from '@wayword/contract/api';
import { cutToFit } from '@wayword/contract/chunks';
import type { CallContext } from '@wayword/contract/stream';
import type { TranslationTask, Translator, WithEngine } from '../engines/types';
import { resolveSource } from '../text/detect';
import { regroupAmounts } from '../text/numbers/separators';
import { readingsOf } from '../text/readings';
import { wordsOf } from '../text/words';
import { PLAIN, askerOn } from './translate/attempt';
import type { Ask } from './translate/attempt';
import { confirmMeanings, guessMeanings } from './translate/meanings';
import { usableText } from './translate/refusal';
import { translateSentence } from './translate/sentence';
import { withoutModel } from './translate/withoutModel';

/** More extra words than this, and the model has translated the sentence. */
const EXTRA_WORDS = 2;

async function inSentence(
  ask: Ask,
  task: TranslationTask,
  whole: string,
): Promise<WordReply> {
  const pieces = cutToFit({ text: whole, gap: '' }).map(({ text }) => text);
  const sentence = pieces.find(piece => piece.includes(task.text)) ?? pieces[0];
  const { text, finding } = await ask({ ...task, sentence }, PLAIN);
  const isSound =
    !finding && wordsOf(text).length <= wordsOf(task.text).length + EXTRA_WORDS;
  return {
    translation: isSound
      ? text
      : usableText(await translateSentence(ask, task), task),
  };
}

async function withMeanings(
  ask: Ask,
  task: TranslationTask,
): Promise<WordReply> {
  const [attempt, guesses] = await Promise.all([
    translateSentence(ask, task),
    guessMeanings(ask, task),
  ]);
  const translation = usableText(attempt, task);
  return {
    translation,
    alternatives: await confirmMeanings(ask, task, translation, guesses),
  };
}

/** A word as its sentence uses it; with no sentence, its usual meaning and its other ones. */
export async function lookUpWord(
  withEngine: WithEngine<Translator>,
  request: WordRequest,
  { signal }: CallContext,
): Promise<WordReply> {
  const text = request.word.trim().replace(/\s+/g, ' ');
  const sentence = request.sentence?.trim();
  const source = resolveSource({
    source: request.source,
    text: sentence || text,
  });
  const task = { text, source, target: request.target };
  const ready = withoutModel(task);
  const reply = ready
    ? { translation: ready }
    : await withEngine(engine => {
        const ask = askerOn(engine, signal);
        return sentence
          ? inSentence(ask, task, sentence)
          : withMeanings(ask, task);
      });
  const translation = regroupAmounts(reply.translation, task);
  return { ...reply, translation, ...(await readingsOf(task, translation)) };
}
