import type { Generation, Generator, Sampling } from '../../engines/types';

/** Gemma's advised top-p and top-k, but cooler than its advised 1: learners copy its slips. */
export const TUTOR_SAMPLING: Sampling = {
  temperature: 0.7,
  topP: 0.95,
  topK: 64,
};

/**
 * Lets the tutor write until it ends, or until `isEnough`, which sees all the
 * text so far after each piece, stops it. That too counts as cut off.
 */
export async function writeUntil(
  generator: Generator,
  generation: Omit<Generation, 'onText'>,
  isEnough: (text: string) => boolean,
) {
  const enough = new AbortController();
  let text = '';
  try {
    const generated = await generator.generate({
      ...TUTOR_SAMPLING,
      ...generation,
      signal: AbortSignal.any([generation.signal, enough.signal]),
      onText(piece) {
        if (enough.signal.aborted) {
          return;
        }
        text += piece;
        if (isEnough(text)) {
          enough.abort();
        }
      },
    });
    enough.signal.throwIfAborted();
    return generated;
  } catch (error) {
    if (enough.signal.aborted && !generation.signal.aborted) {
      return { text, cutOff: true };
    }
    throw error;
  }
}
