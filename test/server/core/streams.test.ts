import { once } from 'node:events';
import { connect } from 'node:net';
import { ApiError } from '@wayword/contract/errors';
import { EVENT_STREAM } from '@wayword/contract/stream';
import { expect, it } from 'vitest';
import { postStream, readEvents } from '../../../bench/support/http';
import { createGate, fakeTutor } from '../support/fakeEngines';
import { eventually, outcome, REQUESTS } from '../support/client';
import { startFakeServer } from '../support/fakeServer';

const headers = { accept: EVENT_STREAM };

/** Opens a chat whose tutor has written one sentence, and ends with `finish` once let. */
async function chatUnderWay(finish = () => 'Hola means hello. That is all.') {
  const gate = createGate();
  const client = new AbortController();
  const server = await startFakeServer({
    tutor: fakeTutor(async ({ onText, signal }) => {
      onText('Hola means hello. That');
      await gate.pass(signal);
      return finish();
    }),
  });
  const response = await server.post(
    '/chat',
    {},
    { headers, signal: client.signal },
  );
  const events = readEvents(response);
  const first = (await events.next()).value;

  async function lastEvent() {
    gate.open();
    let last;
    for await (const { event, data } of events) {
      last = { event, ...JSON.parse(data) };
    }
    return last;
  }
  return { server, gate, client, response, first, lastEvent };
}

it('sends words as they are written, then the usual reply', async () => {
  const { response, first, lastEvent } = await chatUnderWay();
  expect(response.headers.get('content-type')).toContain(EVENT_STREAM);
  expect(first).toMatchObject({
    event: 'update',
    data: expect.stringContaining('Hola'),
  });
  expect(await lastEvent()).toEqual({
    event: 'done',
    reply: 'Hola means hello. That is all.',
  });
});

it('streams a translation whose updates add up to its reply', async () => {
  const server = await startFakeServer();
  const { reply, updates } = await postStream(`${server.url}/translate`, {
    ...REQUESTS['/translate'],
    text: 'The station is near.\nThe museum is closed.',
  });
  expect(reply.translatedText).toBe(
    'La estación está cerca.\nEl museo está cerrado.',
  );
  expect(updates.map(({ text }) => text).join('')).toBe(reply.translatedText);
});

it('keeps the HTTP status of an error before the first update', async () => {
  const server = await startFakeServer({
    tutor: fakeTutor(() =>
      Promise.reject(new ApiError('too_large', 'Too long.')),
    ),
  });
  expect(await outcome(server.post('/chat', {}, { headers }))).toEqual({
    status: 413,
    code: 'too_large',
    message: 'Too long.',
  });
});

it('ends with an error event after a later fault', async () => {
  const { lastEvent } = await chatUnderWay(() =>
    Promise.reject(new Error('broken')),
  );
  expect(await lastEvent()).toMatchObject({ event: 'error', code: 'internal' });
});

it('cancels the work of a client that leaves, and logs no fault', async () => {
  const { server, gate, client } = await chatUnderWay();
  client.abort();
  await eventually(() => expect(gate.signals[0].aborted).toBe(true));
  await server.close();
  expect(server.logs.join()).not.toContain('failed');
});

it('finishes a stream while the server drains, and takes no new request', async () => {
  const { server, lastEvent } = await chatUnderWay();
  const closed = server.close();
  await eventually(() => expect(server.health()).rejects.toThrow());

  expect((await lastEvent()).event).toBe('done');
  await closed;
});

it('does not wait for a connection that asks for nothing', async () => {
  const server = await startFakeServer();
  const socket = connect(new URL(server.url).port, '127.0.0.1').resume();
  await once(socket, 'connect');
  await server.health();
  await server.close();
  await eventually(() => expect(socket.closed).toBe(true));
});
