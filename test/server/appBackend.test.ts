import { createServer } from 'node:http';
import { once } from 'node:events';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { ANSWERS } from '../../dev/standIn/answers';
import { buildStandIn } from '../../dev/standIn/app';
import { coverFailedEngines } from '../../dev/standIn/coverFailedEngines';
import { PHRASES } from '../../src/phrasebook/situations';
import { BackendError } from '../../src/services/backend/BackendError';
import { httpBackend } from '../../src/services/backend/httpBackend';

const STATION = { text: 'Where is the station?', source: 'en', target: 'es' };
const callTo = (address, more = {}) => ({
  server: { address, token: '' },
  signal: new AbortController().signal,
  ...more,
});

/** A server that gives every request the same reply. */
async function replying(type, body) {
  const server = createServer((request, response) => {
    server.headers = request.headers;
    response.writeHead(200, { 'content-type': type }).end(body);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return Object.assign(server, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}

describe("the app's HTTP client", () => {
  const update = 'event: update\ndata: {"text":"Hola"}\n\n';
  const chat = (url, more) =>
    httpBackend.chat({ messages: [] }, callTo(url, { onUpdate() {}, ...more }));

  it('follows a stream to its reply, with the token', async () => {
    const server = await replying(
      'text/event-stream',
      `${update}event: done\ndata: {"reply":"Hola"}\n\n`,
    );
    const updates = [];
    const reply = await chat(server.url, {
      server: { address: server.url, token: 'abc' },
      onUpdate: one => updates.push(one),
    });
    expect([updates, reply]).toEqual([[{ text: 'Hola' }], { reply: 'Hola' }]);
    expect(server.headers).toMatchObject({
      authorization: 'Bearer abc',
      accept: 'text/event-stream',
    });
  });

  it.each([
    [
      'an error event',
      'text/event-stream',
      `${update}event: error\ndata: {"code":"busy","message":"Too busy."}\n\n`,
      'Too busy.',
    ],
    [
      'a stream that is cut off',
      'text/event-stream',
      update,
      'connection dropped',
    ],
    ["a Wi-Fi's sign-in page", 'text/html', '<html>', 'sign in to this Wi-Fi'],
  ])('reports %s', async (_, type, body, message) => {
    await expect(chat((await replying(type, body)).url)).rejects.toThrow(
      message,
    );
  });
});

describe('the stand-in', async () => {
  const app = await buildStandIn([]);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => app.close());

  it('answers what it holds, and says that it is canned', async () => {
    const reply = await app.inject().post('/translate').body(STATION);
    expect(reply.json()).toMatchObject({
      translatedText: '¿Dónde está la estación?',
      canned: true,
    });
  });

  it('refuses anything else', async () => {
    await expect(
      httpBackend.translate(
        { ...STATION, text: 'My hovercraft leaks.' },
        callTo(url),
      ),
    ).rejects.toThrow('canned');
  });

  it('holds the whole phrasebook, and every word of its passage', () => {
    for (const { english } of PHRASES) {
      expect(
        ANSWERS.translate({ text: english, source: 'en', target: 'ja' })
          .romanization,
      ).toMatch(/[a-z]/);
    }
    const { body, tokens } = ANSWERS.passage({ lang: 'es', level: 'A2' });
    for (const { text } of tokens.filter(token => token.isWord)) {
      expect(
        ANSWERS.word({ word: text, sentence: body, source: 'es', target: 'en' })
          .translation,
      ).toMatch(/\w/);
    }
  });

  it.each(['daily_limit', 'internal'])(
    'can be set to answer %s',
    async code => {
      await app.inject().post(`/fault/${code}`);
      await expect(
        httpBackend.translate(STATION, callTo(url)),
      ).rejects.toMatchObject({ code });
    },
  );

  it("covers only a failed engine of the preview's own server", async () => {
    const translateWhen = (state, address) =>
      coverFailedEngines(
        {
          health: async () => ({ engines: { translate: { state } } }),
          translate: () =>
            Promise.reject(new BackendError('not_ready', 'No model.')),
        },
        'own',
      ).translate(STATION, callTo(address));
    await expect(translateWhen('failed', 'own')).resolves.toMatchObject({
      detectedLang: 'en',
    });
    await expect(translateWhen('loading', 'own')).rejects.toThrow('No model.');
    await expect(translateWhen('failed', 'other')).rejects.toThrow('No model.');
  });
});
