import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createCpu } from '../../../server/src/engines/cpu';

// All times here are on a simulated clock.
beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Works as an engine does, with a moment between steps. Gives the time that it took. */
async function work(share, steps, step) {
  const start = performance.now();
  for (let done = 0; done < steps; done++) {
    await share.turn(step);
    await pause(1);
  }
  return performance.now() - start;
}

async function finish(...jobs) {
  await vi.runAllTimersAsync();
  return Promise.all(jobs);
}

it('runs one step at a time', async () => {
  const cpu = createCpu(2);
  const overlaps = [];
  let running = 0;
  const step = async () => {
    overlaps.push(running++);
    await pause(20);
    running--;
  };
  const shared = cpu.share(3);
  await finish(
    ...[shared, shared, cpu.share(1)].map(share => work(share, 5, step)),
  );
  expect(overlaps).toEqual(Array(15).fill(0));
});

it('adds no delay to an engine that is alone', async () => {
  const [ms] = await finish(work(createCpu(2).share(), 10, () => pause(50)));
  expect(ms).toBe(510);
});

it('keeps a short heavy job within twice its time beside a long light one', async () => {
  const cpu = createCpu(2);
  const [, translation] = await finish(
    work(cpu.share(1), 100, () => pause(200)),
    pause(5030).then(() => work(cpu.share(3), 10, () => pause(50))),
  );
  expect(translation).toBeLessThan(2 * 510);
});

it('gives a light engine its part however busy a heavy one is', async () => {
  const cpu = createCpu(2);
  const [, chat] = await finish(
    work(cpu.share(3), 1000, () => pause(50)),
    pause(10_000).then(() => work(cpu.share(1), 20, () => pause(100))),
  );
  expect(chat).toBeGreaterThan(3 * 2000);
  expect(chat).toBeLessThan(4.2 * 2000);
});

it('drops a cancelled turn, and goes on after a failed one', async () => {
  const share = createCpu(2).share();
  const call = new AbortController();
  const unwanted = vi.fn();
  const results = Promise.allSettled([
    share.turn(() => Promise.reject(new Error('failed'))),
    share.turn(unwanted, call.signal),
    share.turn(unwanted, AbortSignal.abort()),
    share.turn(async () => 'ran'),
  ]);
  call.abort();

  expect((await results).map(one => one.value ?? one.reason.name)).toEqual([
    'Error',
    'AbortError',
    'AbortError',
    'ran',
  ]);
  expect(unwanted).not.toHaveBeenCalled();
});
