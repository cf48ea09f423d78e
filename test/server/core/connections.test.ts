import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { refuseConnection } from '../../../server/src/routes/errors';
import { startFakeServer } from '../support/fakeServer';

async function sendRaw(port, request) {
  const socket = connect(port, '127.0.0.1');
  socket.write(request);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), ...JSON.parse(body) };
}

it.each([
  [400, 'bad_request', 'not HTTP\r\n\r\n'],
  [
    413,
    'too_large',
    `GET /health HTTP/1.1\r\nCookie: ${'a'.repeat(20_000)}\r\n\r\n`,
  ],
])('answers %i %s to what no route sees', async (status, code, request) => {
  const { url } = await startFakeServer();
  expect(await sendRaw(new URL(url).port, request)).toEqual({
    status,
    code,
    message: expect.any(String),
  });
});

it('gives a stalled request the usual error body', async () => {
  // The real server would wait 30 s.
  const server = createServer({
    requestTimeout: 20,
    connectionsCheckingInterval: 10,
  }).on('clientError', refuseConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  expect(await sendRaw(server.address().port, 'POST /translate HT')).toEqual({
    status: 408,
    code: 'bad_request',
    message: 'The request did not arrive in time.',
  });
});
