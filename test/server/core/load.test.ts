import { request } from 'node:http';
import { expect, it, vi } from 'vitest';
import {
  cannedSpanish,
  createGate,
  fakeReader,
  fakeTranslator,
  fakeTutor,
} from '../support/fakeEngines';
import { eventually, outcome } from '../support/client';
import { startFakeServer } from '../support/fakeServer';

/** Three places for translation, and one for each other engine. */
const env = { QUEUE_SIZE: '6' };

async function serverWithBusyTutor() {
  const gate = createGate();
  const client = new AbortController();
  const server = await startFakeServer({
    env,
    tutor: fakeTutor(({ signal }) => gate.pass(signal).then(() => 'Hola.')),
  });
  const chat = server.post('/chat', {}, { signal: client.signal });
  await eventually(() => expect(gate.signals).toHaveLength(1));
  return { server, gate, client, chat };
}

it('turns overload away at once, and still translates', async () => {
  const { server, gate, chat } = await serverWithBusyTutor();
  const refused = await server.post('/passage');
  expect(refused.headers.get('retry-after')).toBe('2');
  expect(await outcome(refused)).toMatchObject({ status: 503, code: 'busy' });
  expect((await server.post('/translate')).status).toBe(200);

  gate.open();
  expect((await chat).status).toBe(200);
  expect((await server.post('/chat')).status).toBe(200);
});

it('cancels the work of a client that leaves, and frees its place', async () => {
  const { server, gate, client, chat } = await serverWithBusyTutor();
  client.abort();
  await expect(chat).rejects.toThrow();
  await eventually(() => expect(gate.signals[0].aborted).toBe(true));

  gate.open();
  expect((await server.post('/chat')).status).toBe(200);
});

it('counts an upload from its start, and frees its place if it breaks off', async () => {
  const server = await startFakeServer({ env });
  const statusBecomes = status =>
    eventually(async () =>
      expect((await server.post('/ocr')).status).toBe(status),
    );
  const upload = request(`${server.url}/ocr`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
  }).on('error', () => {});
  await new Promise(sent =>
    upload.write(
      '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nhalf',
      sent,
    ),
  );
  await server.health();
  await statusBecomes(503);

  upload.destroy();
  await statusBecomes(200);
});

it('gives each of many clients its own reply, whatever order they finish in', async () => {
  const waiting = [];
  const server = await startFakeServer({
    translate: fakeTranslator(
      ({ prompt }) =>
        new Promise(resolve =>
          waiting.unshift(() => resolve(cannedSpanish(prompt))),
        ),
    ),
  });
  const texts = Array(4)
    .fill(['The station is near.', 'The museum is closed.', 'My room is cold.'])
    .flat();
  const replies = texts.map(text =>
    outcome(server.post('/translate', { text })),
  );
  await eventually(() => expect(waiting).toHaveLength(texts.length));
  waiting.forEach(finish => finish());

  expect((await Promise.all(replies)).map(one => one.translatedText)).toEqual(
    texts.map(cannedSpanish),
  );
});

it('loses one request to an engine fault, and logs where but not what', async () => {
  const read = vi
    .fn(async () => ({ text: 'SALIDA' }))
    .mockRejectedValueOnce(
      new RangeError('Bad text: "meet me\n    at the harbour"'),
    );
  const server = await startFakeServer({ ocr: fakeReader(read) });

  const failure = await outcome(server.post('/ocr'));
  expect(failure).toMatchObject({ status: 500, code: 'internal' });
  expect(server.logs.at(-1)).toMatch(
    /^\/ocr failed with RangeError\n.*load\.test/,
  );
  expect(failure.message + server.logs.join()).not.toMatch(/meet me|harbour/);
  expect((await server.post('/ocr')).status).toBe(200);
});
