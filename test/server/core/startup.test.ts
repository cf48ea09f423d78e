import { expect, it, vi } from 'vitest';
import { createGate, fakeTranslator, fakeTutor } from '../support/fakeEngines';
import { eventually, outcome } from '../support/client';
import { startFakeServer } from '../support/fakeServer';
import { startHub } from '../support/hub';
import { tempFolder } from '../support/tempFolder';

/** A server whose translator needs a file from a hub that gives `answer`. */
async function startOnHub(answer, { env, ...sources } = {}) {
  const hub = Object.assign(await startHub(), { answer });
  const pin = hub.publish('weights.gguf', Buffer.alloc(1000));
  const { model, prepare } = fakeTranslator();
  return startFakeServer({
    env: { MODELS_HUB: hub.url, MODELS_DIR: tempFolder(), ...env },
    translate: { model, prepare: models => models.fetch([pin]).then(prepare) },
    ...sources,
  });
}

it('downloads translation first, and shows progress everywhere', async () => {
  const gate = createGate();
  const tutor = fakeTutor();
  vi.spyOn(tutor, 'prepare');
  const server = await startOnHub(
    async (response, wanted) => {
      response.write(wanted.subarray(0, 400));
      await gate.pass();
      response.end(wanted.subarray(400));
    },
    { tutor },
  );

  await eventually(async () =>
    expect((await server.health()).translate).toMatchObject({
      state: 'loading',
      progress: 0.4,
    }),
  );
  const early = await server.post('/translate');
  expect(early.headers.get('retry-after')).toBe('10');
  expect(await outcome(early)).toEqual({
    status: 503,
    code: 'not_ready',
    message: 'Canned translator is still downloading (40%).',
  });
  expect(server.logs).toContain(
    'translate: downloading Canned translator, 40%',
  );
  expect(tutor.prepare).not.toHaveBeenCalled();

  gate.open();
  await eventually(async () =>
    expect(Object.values(await server.health()).map(one => one.state)).toEqual(
      Array(4).fill('ready'),
    ),
  );
  expect((await server.post('/translate')).status).toBe(200);
});

it('says what to do about a refused model, and keeps the other engines', async () => {
  const server = await startOnHub(response => response.writeHead(403).end());
  await eventually(async () =>
    expect((await server.health()).translate).toMatchObject({
      state: 'failed',
      reason: expect.stringMatching(
        /403.*retry.*weights\.gguf.*TRANSLATE_MODEL/,
      ),
    }),
  );
  expect(await outcome(server.post('/translate'))).toMatchObject({
    status: 503,
    code: 'not_ready',
  });
  expect((await server.post('/chat')).status).toBe(200);
  expect((await server.post('/ocr')).status).toBe(200);
});

it('keeps local paths to the log when others can reach the server', async () => {
  const server = await startOnHub(response => response.writeHead(403).end(), {
    env: { TRUSTED_PROXIES: '127.0.0.1' },
  });
  await eventually(() =>
    expect(server.logs.join()).toMatch(/save it as .*weights\.gguf/),
  );
  const { translate } = await server.health();
  const { message } = await outcome(server.post('/translate'));
  expect(translate.state).toBe('failed');
  expect(translate.reason + message).toMatch(/^[^/\\]*log says why\.$/);
});
