import { ApiError } from '@wayword/contract/errors';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSlot } from '../../../server/src/engines/slot';
import { createGate } from '../support/fakeEngines';

const IDLE_MS = 60_000;

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function preparedSlot({ fallback, ...options } = {}) {
  const dispose = vi.fn(async () => {});
  const load = vi.fn(async () => ({ dispose }));
  const slot = createSlot({
    source: { model: 'Model', prepare: async () => ({ load, fallback }) },
    resident: false,
    idleUnloadMs: IDLE_MS,
    onChange() {},
    ...options,
  });
  await slot.prepare();
  const borrow = (work = async () => 'done') => slot.withEngine(work);
  return { slot, load, dispose, borrow };
}

it('is ready without loading, and loads once for calls that come together', async () => {
  const { slot, load, borrow } = await preparedSlot();
  expect(slot.health()).toEqual({ state: 'ready', model: 'Model' });
  expect(load).not.toHaveBeenCalled();

  await Promise.all([borrow(), borrow()]);
  expect(load).toHaveBeenCalledOnce();
});

it('unloads when long idle but never in use, and loads again', async () => {
  const { load, dispose, borrow } = await preparedSlot();
  const gate = createGate();
  await borrow();
  const longWork = borrow(() => gate.pass());
  await borrow();
  await vi.advanceTimersByTimeAsync(2 * IDLE_MS);
  expect(dispose).not.toHaveBeenCalled();

  gate.open();
  await longWork;
  await vi.advanceTimersByTimeAsync(IDLE_MS);
  expect(dispose).toHaveBeenCalledOnce();

  await borrow();
  expect(load).toHaveBeenCalledTimes(2);
});

it('loads a resident engine at once, and keeps it', async () => {
  const { load, dispose } = await preparedSlot({ resident: true });
  await vi.advanceTimersByTimeAsync(2 * IDLE_MS);
  expect(load).toHaveBeenCalledOnce();
  expect(dispose).not.toHaveBeenCalled();
});

it('shows a failed self-check, and tries again only after a while', async () => {
  const { slot, load, borrow } = await preparedSlot();
  load.mockRejectedValueOnce(new Error('It got the test question wrong.'));
  await expect(borrow()).rejects.toMatchObject({ code: 'not_ready' });
  await expect(borrow()).rejects.toThrow('It got the test question wrong.');
  expect(slot.health().state).toBe('failed');
  expect(load).toHaveBeenCalledOnce();

  await vi.advanceTimersByTimeAsync(60_000);
  expect(await borrow()).toBe('done');
  expect(slot.health()).toEqual({ state: 'ready', model: 'Model' });
});

it.each([
  ['a fault', new Error('wedged'), 2],
  ['a refusal', new ApiError('too_large', 'Too long.'), 1],
  ['a cancellation', AbortSignal.abort().reason, 1],
])('loads anew only for a fault: %s', async (_kind, error, loads) => {
  const { load, borrow } = await preparedSlot();
  await expect(borrow(() => Promise.reject(error))).rejects.toBe(error);
  expect(await borrow()).toBe('done');
  expect(load).toHaveBeenCalledTimes(loads);
});

it('is ready on a fallback, and says why', async () => {
  const fallback = { model: 'Lesser', reason: 'The hub refused.' };
  const { slot, borrow } = await preparedSlot({ fallback });
  await borrow();
  expect(slot.health()).toEqual({ state: 'ready', ...fallback });
});
