/**
 * Runs a job on a canned model, which streams `write(generation, callNumber)`
 * a word at a time and keeps to `maxTokens` and the signal as a real one does.
 */
export function scriptedTutor(write, fits = _prompt => true) {
  const calls = [];
  const updates = [];
  const controller = new AbortController();
  const generator = {
    fits: async prompt => fits(prompt),
    async generate(generation) {
      const call = { ...generation, written: '' };
      const pieces =
        write(generation, calls.length).match(/\s*\S{1,8}|\s+/g) ?? [];
      calls.push(call);
      for (const piece of pieces.slice(0, generation.maxTokens)) {
        generation.signal.throwIfAborted();
        call.written += piece;
        generation.onText?.(piece);
      }
      return {
        text: call.written,
        cutOff: pieces.length > generation.maxTokens,
      };
    },
  };
  const run = (job, request) =>
    job(work => work(generator), request, {
      signal: controller.signal,
      onUpdate: update => updates.push({ ...update, call: calls.length - 1 }),
    });
  return { run, calls, updates, controller };
}
