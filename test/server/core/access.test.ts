import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { fakeReader } from '../support/fakeEngines';
import { outcome, REQUESTS } from '../support/client';
import { startFakeServer } from '../support/fakeServer';
import { tempFolder } from '../support/tempFolder';

const ACCESS_TOKEN = randomUUID();
const authorization = `Bearer ${ACCESS_TOKEN}`;

async function statusOf(request) {
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

it('serves HTTPS from a certificate and key', async () => {
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const folder = tempFolder();
  const env = {
    TLS_CERT: path.join(folder, 'cert'),
    TLS_KEY: path.join(folder, 'key'),
  };
  writeFileSync(env.TLS_CERT, pems.cert);
  writeFileSync(env.TLS_KEY, pems.private);

  const { url } = await startFakeServer({ env });
  const options = { ca: pems.cert, servername: 'localhost' };
  expect(await statusOf(https.get(`${url}/health`, options))).toBe(200);
});

it('asks for the access token on every route', async () => {
  const server = await startFakeServer({ env: { ACCESS_TOKEN } });
  const attempts = [
    ...Object.keys(REQUESTS).map(route => server.post(route)),
    server.get('/openapi.json'),
    server.get('/health'),
    server.get('/health', { authorization: 'Bearer wrong' }),
    server.get('/health', { authorization: ACCESS_TOKEN }),
  ];
  for (const attempt of attempts) {
    expect(await outcome(attempt)).toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  }
  expect((await server.get('/health', { authorization })).status).toBe(200);
});

describe('web pages', () => {
  const origin = 'https://app.example';

  it('that are listed can preflight, stream and read errors', async () => {
    const server = await startFakeServer({
      env: { ALLOWED_ORIGINS: origin, ACCESS_TOKEN },
    });
    const preflight = await fetch(`${server.url}/chat`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'authorization',
      },
    });
    const accept = 'text/event-stream';
    const stream = await server.post(
      '/chat',
      {},
      { headers: { origin, authorization, accept } },
    );
    const error = await server.get('/health', { origin });

    expect(preflight.headers.get('access-control-allow-headers')).toBe(
      'authorization',
    );
    expect(
      [preflight, stream, error].map(({ status, headers }) => [
        status,
        headers.get('access-control-allow-origin'),
      ]),
    ).toEqual([204, 200, 401].map(status => [status, origin]));
  });

  it.each(['https://app.example.test', 'http://localhost:3000', 'null'])(
    'from %s cannot set a model to work with a form',
    async other => {
      const read = vi.fn();
      const server = await startFakeServer({
        env: { ALLOWED_ORIGINS: origin },
        ocr: fakeReader(read),
      });
      const response = await server.post(
        '/ocr',
        {},
        { headers: { origin: other } },
      );
      expect(response.status).toBe(401);
      expect(response.headers.has('access-control-allow-origin')).toBe(false);
      expect(read).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['rebound.example:8787', {}, 401],
    ['localhost:8787', {}, 200],
    ['[::1]:8787', {}, 200],
    ['wayword.example', { TRUSTED_PROXIES: '127.0.0.1' }, 200],
  ])(
    'that call a loopback server %s, with %o, get %i',
    async (host, env, status) => {
      const { url } = await startFakeServer({ env });
      expect(
        await statusOf(http.get(`${url}/health`, { headers: { host } })),
      ).toBe(status);
    },
  );
});

describe('the daily limit', () => {
  async function statusesFor(addresses, env = {}) {
    const server = await startFakeServer({ env: { DAILY_LIMIT: '1', ...env } });
    const statuses = [];
    for (const address of addresses) {
      const headers = { 'x-forwarded-for': address };
      statuses.push((await server.post('/word', {}, { headers })).status);
      expect(server.logs.join()).not.toContain(address);
    }
    return statuses;
  }

  it('counts all jobs together until midnight UTC, and spares /health', async () => {
    vi.setSystemTime('2030-05-01T23:00:00Z');
    onTestFinished(() => vi.useRealTimers());
    const server = await startFakeServer({ env: { DAILY_LIMIT: '2' } });
    await server.post('/ocr');
    await server.post('/chat');

    const refused = await server.post('/translate');
    expect(refused.headers.get('retry-after')).toBe('3600');
    expect(await outcome(refused)).toMatchObject({
      status: 429,
      code: 'daily_limit',
    });
    expect((await server.get('/health')).status).toBe(200);

    vi.setSystemTime('2030-05-02T00:00:01Z');
    expect((await server.post('/translate')).status).toBe(200);
  });

  it('does not count a request that the server was not ready for', async () => {
    const server = await startFakeServer({
      env: { DAILY_LIMIT: '1' },
      tutor: { model: 'Slow', prepare: () => new Promise(() => {}) },
    });
    expect((await server.post('/chat')).status).toBe(503);
    expect((await server.post('/translate')).status).toBe(200);
    expect((await server.post('/translate')).status).toBe(429);
  });

  it('believes no forwarded address without a named proxy', async () => {
    expect(await statusesFor(['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  it.each([
    ['another client', '192.0.2.1', '192.0.2.2', 200],
    [
      'an address that the client put first',
      '192.0.2.1',
      '192.0.2.9, 192.0.2.1',
      429,
    ],
    ['another address of one IPv6 network', '2001:db8::1', '2001:db8::2', 429],
  ])('behind a named proxy, tells %s', async (_kind, first, second, status) => {
    const env = { TRUSTED_PROXIES: '127.0.0.1' };
    expect(await statusesFor([first, second], env)).toEqual([200, status]);
  });
});
