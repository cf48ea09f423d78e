import { isWrittenIn } from '@wayword/contract/scripts';
import type { CallContext } from '@wayword/contract/stream';
import { memoize } from 'es-toolkit';
import PQueue from 'p-queue';
import type { TranslationTask, Translator } from '../../engines/types';
import { detectLanguage } from '../../text/detect';
import { regroupAmounts } from '../../text/numbers/separators';
import { wordsOf } from '../../text/words';
import { askerOn } from './attempt';
import type { Ask, Attempt } from './attempt';
import { usableText } from './refusal';
import { isUsable, translateSentence } from './sentence';
import { splitIntoUnits } from './units';
import { withoutModel } from './withoutModel';
import { isSentence } from './wording';

/** Enough to keep the engine's batches full, and few enough that other requests get in between. */
const UNITS_AT_ONCE = 24;
const LONGEST_SILENCE_MS = 3000;
const MOST_WORDS_IN_ROW = 12;

const isRow = (text: string) =>
  !isSentence(text) && wordsOf(text).length <= MOST_WORDS_IN_ROW;

/** Under half of a list's rows may stay as they are. */
const rowsToSpare = (text: string) =>
  Math.floor((text.trim().match(/\n\s*/g)?.length ?? 0) / 2);

async function translateUnit(
  ask: Ask,
  task: TranslationTask,
): Promise<Attempt> {
  const { text, target } = task;
  // Signs and menus often have lines in a second script.
  const source = isWrittenIn(text, task.source)
    ? task.source
    : detectLanguage(text, [target, 'en']);
  const ready = withoutModel({ text, source, target });
  return ready === undefined
    ? translateSentence(ask, { text, source, target })
    : { text: ready };
}

/**
 * The app gives up on a silent server, and on a slow one a sentence takes long.
 * So the model's tokens are told, now and then, as updates with no text.
 */
function signsOfLife({ onUpdate }: CallContext) {
  let lastSign = performance.now();
  return () => {
    if (performance.now() - lastSign >= LONGEST_SILENCE_MS) {
      lastSign = performance.now();
      onUpdate?.({});
    }
  };
}

/**
 * Puts the sentences to the model together, for the engine to batch, and
 * streams those that passed their checks in order.
 */
export async function translateText(
  engine: Translator,
  task: TranslationTask,
  context: CallContext,
): Promise<string> {
  const ended = new AbortController();
  const signal = AbortSignal.any([context.signal, ended.signal]);
  const ask = askerOn(engine, signal, signsOfLife(context));
  const queue = new PQueue({ concurrency: UNITS_AT_ONCE });
  const attemptAt = memoize((text: string) =>
    queue.add(() => translateUnit(ask, { ...task, text }), {
      throwOnTimeout: true,
    }),
  );
  const units = splitIntoUnits(task.text, task.source, task.target);
  // This starts them all. A failure is met below, in its turn.
  Promise.allSettled(units.map(({ text }) => attemptAt(text)));
  let spareRows = rowsToSpare(task.text);
  let translation = '';
  try {
    for (const { before, text, after } of units) {
      const attempt = await attemptAt(text);
      // A dish in its own words is more use than no menu. Brackets keep French "Pain" from passing as English.
      const words =
        !isUsable(attempt) && isRow(text) && spareRows-- > 0
          ? `[${text}]`
          : usableText(attempt, task);
      const piece = regroupAmounts(before + words + after, task);
      context.onUpdate?.({ text: piece });
      translation += piece;
    }
    return translation;
  } finally {
    queue.clear();
    ended.abort();
    await queue.onIdle();
  }
}
