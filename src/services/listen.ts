import type {
  CaptureServices,
  LevelListener,
  Recognizer,
  TemporaryFile,
} from './capture';

/** How long a stopped recogniser gets to add the last word. In noise, it may never finish. */
const LAST_WORD_MS = 700;

interface Listening {
  /** Listening stops when this aborts. */
  until: AbortSignal;
  /** The microphone is live. Called again if the recorder takes over. */
  onStart(): void;
  onText(text: string): void;
  onLevel: LevelListener;
}

const whenAborted = (signal: AbortSignal) =>
  new Promise<void>(resolve =>
    signal.aborted
      ? resolve()
      : signal.addEventListener('abort', () => resolve()),
  );

/** What the device heard, or nothing if it failed before the first word. */
async function recognise(
  recognizer: Recognizer,
  locale: string,
  { until, onStart, onText, onLevel }: Listening,
) {
  let heard = '';
  let ending: 'finished' | 'failed' | undefined;
  let end: (how: typeof ending) => void = () => {};
  const ended = new Promise<void>(resolve => {
    end = how => {
      ending ??= how;
      resolve();
    };
  });

  try {
    await recognizer.start(locale, {
      onText(text) {
        // A final result may be blank where the partial ones were not.
        if (!ending && text.trim()) {
          heard = text.trim();
          onText(heard);
        }
      },
      onLevel,
      onEnd: () => end('finished'),
      onFailure: () => end('failed'),
    });
    onStart();
    await Promise.race([ended, whenAborted(until)]);
    if (!ending) {
      setTimeout(() => end('finished'), LAST_WORD_MS);
      recognizer.stop().catch(() => end('finished'));
      await ended;
    }
  } catch {
    end('failed');
  }
  await recognizer.release().catch(() => {});
  return heard || ending === 'finished' ? heard : undefined;
}

/**
 * Gives the text where the device can recognise `locale` by itself, and
 * otherwise a recording. Rejects if the microphone can't be used.
 */
export async function listen(
  { recognizer, recorder }: CaptureServices,
  locale: string | undefined,
  listening: Listening,
): Promise<string | TemporaryFile> {
  const text = locale && (await recognise(recognizer, locale, listening));
  if (text !== undefined || listening.until.aborted) {
    return text ?? '';
  }
  const recording = await recorder.start(listening.onLevel);
  listening.onStart();
  await whenAborted(listening.until);
  return recording.stop();
}
