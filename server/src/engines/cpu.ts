import type { CpuShare } from './types';

/** How long the CPU waits for an engine that is between two of its steps. */
const BETWEEN_STEPS_MS = 15;

interface Claimant {
  weight: number;
  /** CPU time had so far, divided by the weight. The lowest goes next. */
  used: number;
  waiting: Set<() => void>;
}

/**
 * One CPU budget that engines use in turns, because native runtimes collapse
 * when their threads outnumber the cores. Busy engines get time in proportion
 * to their weights, so a heavy one barely waits and a light one never starves.
 * A step must not wait for another turn, which could only come after it.
 *
 *     const cpu = createCpu(4).share();
 *     await cpu.turn(() => session.run(inputs), signal);
 */
export function createCpu(threads: number) {
  const claimants: Claimant[] = [];
  /** `used` of the latest turn as it began. An idle engine saves up no more than this. */
  let clock = 0;
  let running = false;
  let reserved: { for: Claimant; timer: NodeJS.Timeout } | undefined;

  const nextInLine = () =>
    claimants
      .filter(one => one.waiting.size > 0 || one === reserved?.for)
      .sort((a, b) => a.used - b.used || b.weight - a.weight)[0];

  function dispatch() {
    const claimant = running ? undefined : nextInLine();
    const [begin] = claimant?.waiting ?? [];
    if (claimant && begin) {
      dropReservation();
      claimant.waiting.delete(begin);
      clock = claimant.used;
      running = true;
      begin();
    }
  }

  function dropReservation() {
    clearTimeout(reserved?.timer);
    reserved = undefined;
  }

  function acquire(claimant: Claimant, signal?: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      signal?.throwIfAborted();
      const begin = () => {
        signal?.removeEventListener('abort', leave);
        resolve();
      };
      const leave = () => {
        claimant.waiting.delete(begin);
        reject(signal?.reason);
      };
      signal?.addEventListener('abort', leave, { once: true });
      claimant.used = Math.max(claimant.used, clock);
      claimant.waiting.add(begin);
      dispatch();
    });
  }

  // An engine asks for its next step only after this one returns. Without a
  // reservation, two engines would simply alternate, whatever their weights.
  function release(claimant: Claimant, ms: number) {
    claimant.used += ms / claimant.weight;
    running = false;
    const timer = setTimeout(() => {
      dropReservation();
      dispatch();
    }, BETWEEN_STEPS_MS);
    reserved = { for: claimant, timer };
    dispatch();
  }

  return {
    share(weight = 1): CpuShare {
      const claimant: Claimant = { weight, used: 0, waiting: new Set() };
      claimants.push(claimant);
      return {
        threads,
        async turn(step, signal) {
          await acquire(claimant, signal);
          const start = performance.now();
          try {
            return await step();
          } finally {
            release(claimant, performance.now() - start);
          }
        },
      };
    },
  };
}
