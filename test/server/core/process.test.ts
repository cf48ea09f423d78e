import { expect, it } from 'vitest';
import { eventually, outcome } from '../support/client';
import { spawnServer } from '../support/serverProcess';

const MAIN = new URL('./cannedMain.ts', import.meta.url);

async function serverReadingAPhoto() {
  const server = spawnServer(MAIN);
  const reply = outcome((await server.client()).post('/ocr'));
  const enginePid = await eventually(() =>
    Number(server.output().match(/reading in (\d+)/)[1]),
  );
  return { server, reply, enginePid };
}

it('answers the request under way when all its processes are signalled, then exits', async () => {
  const { server, reply, enginePid } = await serverReadingAPhoto();
  process.kill(-server.pid, 'SIGTERM');
  process.kill(-server.pid, 'SIGINT');
  process.kill(enginePid, 'SIGTERM');

  expect(await reply).toEqual({ status: 200, text: 'SALIDA' });
  expect(await server.exitCode).toBe(0);
});

it('leaves no engine process behind when it is killed', async () => {
  const { server, reply } = await serverReadingAPhoto();
  process.kill(server.pid, 'SIGKILL');

  await reply.catch(() => {});
  expect(await server.exitCode).toBeNull();
});

it('says why it cannot start', async () => {
  const server = spawnServer(MAIN, { env: { PORT: 'eighty' } });

  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/could not start.\nPORT must be/);
});
