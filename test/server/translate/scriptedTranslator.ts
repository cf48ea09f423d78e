/**
 * Runs a job on an engine whose replies the test writes: a function of the
 * task, or a table by text. Text that the table lacks is echoed.
 */
export function runScripted(
  job,
  request,
  script = {},
  signal = new AbortController().signal,
) {
  const calls = [];
  const updates = [];
  const answer =
    typeof script === 'function' ? script : ({ text }) => script[text] ?? text;
  const engine = {
    prompter: task => ({ prompt: task }),
    generator: {
      async generate({ prompt, ...generation }) {
        const call = { ...prompt, ...generation };
        calls.push(call);
        const output = await answer(call);
        return typeof output === 'string'
          ? { text: output, cutOff: false }
          : output;
      },
    },
  };
  const reply = job(
    work => work(engine),
    { source: 'en', target: 'es', ...request },
    { signal, onUpdate: update => updates.push(update.text) },
  );
  return { reply, calls, updates };
}
