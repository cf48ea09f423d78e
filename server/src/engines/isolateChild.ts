import {
  connect,
  type ChildCalls,
  type MediaWork,
  type ParentCalls,
} from './isolateChannel';
import type { CpuShare } from './types';

/** The child's half of `isolate`: serves the work that `open` returns. */
export function hostEngine<Setup, Reply>(
  open: (setup: Setup, cpu: CpuShare) => Promise<MediaWork<Reply>>,
) {
  const calls = new Map<number, AbortController>();
  const steps = new Map<number, () => Promise<void>>();
  let turns = 0;
  let work: MediaWork<Reply>;

  const turn: CpuShare['turn'] = (step, signal) =>
    new Promise((resolve, reject) => {
      const id = turns++;
      steps.set(id, async () => {
        steps.delete(id);
        try {
          signal?.throwIfAborted();
          resolve(await step());
        } catch (error) {
          reject(error);
        }
      });
      parent.turn(id).catch(reject);
    });

  const parent: ParentCalls = connect<ParentCalls, ChildCalls<Setup, Reply>>(
    process,
    {
      async load(setup, threads) {
        work = await open(setup, { threads, turn });
      },
      async run(id, data, lang) {
        const call = new AbortController();
        calls.set(id, call);
        try {
          return await work(data, { lang, signal: call.signal });
        } finally {
          calls.delete(id);
        }
      },
      cancel: id => calls.get(id)?.abort(),
      step: async id => steps.get(id)?.(),
    },
  );

  // A service manager signals every process at once, but the server is still draining.
  process.on('SIGTERM', () => {}).on('SIGINT', () => {});
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
}
