import { BackendError } from './BackendError';
import type { Backend, BackendCall, Replies, Requests, Route } from './types';

const SECONDS: Record<Route, number> = {
  health: 10,
  translate: 15,
  word: 15,
  tokens: 15,
  ocr: 30,
  transcribe: 30,
  chat: 30,
  passage: 30,
};

const NO_ANSWER = "The server didn't answer in time. Check your signal.";

/** The clock runs until the first words and between words, so a long reply is not cut off. */
export function callWithTimeout<Name extends Route>(
  backend: Backend,
  route: Name,
  request: Requests[Name],
  { server, signal, onUpdate }: BackendCall,
) {
  return new Promise<Replies[Name]>((resolve, reject) => {
    const call = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    const release = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', cancel);
    };
    const end = (code: 'timeout' | 'cancelled', advice?: string) => {
      reject(new BackendError(code, advice));
      release();
      call.abort();
    };
    const cancel = () => end('cancelled');
    const restartClock = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => end('timeout', NO_ANSWER),
        SECONDS[route] * 1000,
      );
    };
    if (signal.aborted) {
      return cancel();
    }
    signal.addEventListener('abort', cancel);
    restartClock();
    backend[route](request, {
      server,
      signal: call.signal,
      onUpdate:
        onUpdate &&
        (update => {
          if (!call.signal.aborted) {
            restartClock();
            onUpdate(update);
          }
        }),
    })
      .then(resolve, reject)
      .finally(release);
  });
}
