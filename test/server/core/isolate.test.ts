import { ApiError } from '@wayword/contract/errors';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createCpu } from '../../../server/src/engines/cpu';
import { isolate } from '../../../server/src/engines/isolate';

const ENTRY = new URL('./hostedEngine.ts', import.meta.url);
const cpu = createCpu(3).share();
const turn = vi.spyOn(cpu, 'turn');
let engine;

const run = (data, options = {}) =>
  engine.run(Buffer.from(data), {
    signal: new AbortController().signal,
    ...options,
  });

beforeAll(async () => {
  vi.stubEnv('ORT_DISABLE_TELEMETRY', '0');
  engine = await isolate(ENTRY, 'sound', cpu);
});
afterAll(() => engine.dispose());

it('carries bytes, options and CPU turns across, with telemetry off', async () => {
  const reply = await run([0, 255, 128], { lang: 'ja' });
  expect(reply).toMatchObject({
    bytes: [0, 255, 128],
    lang: 'ja',
    threads: 3,
    telemetryOff: '1',
  });
  expect(reply.pid).not.toBe(process.pid);
  expect(turn).toHaveBeenCalledOnce();
});

it('keeps a refusal a refusal', async () => {
  const error = await run('refuse').catch(thrown => thrown);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({
    code: 'unsupported_media',
    message: 'Not a photo.',
  });
});

it('cancels work in the child', async () => {
  const call = new AbortController();
  turn.mockImplementationOnce(step => {
    call.abort();
    return step();
  });
  await expect(run('wait', { signal: call.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

it('loses only the request that crashed it, and frees the CPU', async () => {
  const before = await run('');
  await expect(run('crash')).rejects.toMatchObject({ code: 'internal' });

  const [first, second] = await Promise.all([run(''), run('')]);
  expect(first.pid).not.toBe(before.pid);
  expect(second.pid).toBe(first.pid);
});

it('ends the process when disposed', async () => {
  const { pid } = await run('');
  await engine.dispose();
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});

it('passes on why an engine did not load', async () => {
  await expect(isolate(ENTRY, 'broken', cpu)).rejects.toThrow(
    'The weights are missing.',
  );
});
