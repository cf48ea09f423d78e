import { isWrittenIn } from '@wayword/contract/scripts';
import type { CallContext } from '@wayword/contract/stream';
import type { TranslationTask, Translator } from '../../engines/types';
import { detectLanguage } from '../../text/detect';
import { memoize } from '../../text/memoize';
import { askerOn } from './attempt';
import type { Ask, Attempt } from './attempt';
import { isUsable, translateSentence, usableText } from './sentence';
import { withoutModel } from './shared';
import { splitIntoUnits } from './units';
import { isSentence } from './wording';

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
 * Puts every sentence to the model at once, for the engine to batch, and
 * streams those that passed their checks in order.
 */
export async function translateText(
  engine: Translator,
  task: TranslationTask,
  { signal, onUpdate }: CallContext,
): Promise<string> {
  const ended = new AbortController();
  const ask = askerOn(engine, AbortSignal.any([signal, ended.signal]));
  const attemptAt = memoize((text: string) =>
    translateUnit(ask, { ...task, text }),
  );
  const units = splitIntoUnits(task.text, task.source, task.target);
  const all = Promise.allSettled(units.map(({ text }) => attemptAt(text)));
  let spareRows = rowsToSpare(task.text);
  let translation = '';
  try {
    for (const { before, text, after } of units) {
      const attempt = await attemptAt(text);
      // A dish in its own words is more use than no menu. A sentence is not.
      const staysAsItIs =
        !isUsable(attempt) && !isSentence(text) && spareRows-- > 0;
      const piece = before + (staysAsItIs ? text : usableText(attempt)) + after;
      onUpdate?.({ text: piece });
      translation += piece;
    }
    return translation;
  } finally {
    ended.abort();
    await all;
  }
}
