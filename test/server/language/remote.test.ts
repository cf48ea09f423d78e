import { once } from 'node:events';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { remoteModel } from '../../../server/src/engines/language/remote';
import { event, says, startModelServer } from './modelServer';

async function ask(url, { text = 'my secret', ...generation } = {}) {
  const open = await remoteModel({ url, model: 'any' }).prepare();
  const generator = await open({ contextSize: 1024 });
  return generator.generate({
    prompt: [{ role: 'user', text }],
    maxTokens: 10,
    signal: new AbortController().signal,
    ...generation,
  });
}

const refuses = (status, message) => response =>
  response.writeHead(status).end(`${message}: my secret`);

describe('a model server', () => {
  it.each(['', '/', '/v1', '/v1/'])(
    'is found at an address that ends in %j',
    async ending => {
      const { url, requests } = await startModelServer(says('Hola'));
      expect(await ask(url + ending)).toEqual({ text: 'Hola', cutOff: false });
      expect(requests[0].path).toBe('/v1/chat/completions');
    },
  );

  it.each([
    ['is full', refuses(429, 'slow down'), 'busy'],
    [
      'has too small a context',
      refuses(400, "This model's maximum context length is 8"),
      'too_large',
    ],
    ['lacks the model', refuses(404, 'not found'), 'not_ready'],
    ['stops short', response => response.end(event('Ho')), 'not_ready'],
    ['hangs up', response => response.destroy(), 'not_ready'],
    [
      'streams an error',
      response => response.end('data: {"error": "my secret"}\n\n'),
      'not_ready',
    ],
    [
      'streams no JSON',
      response => response.end('data: my secret\n\n'),
      'not_ready',
    ],
    [
      'redirects',
      response => response.writeHead(307, { location: '/other' }).end(),
      'not_ready',
    ],
  ])(
    "that %s gives an error without the user's text",
    async (_, answer, code) => {
      const { url, requests } = await startModelServer(answer);
      const error = await ask(url).catch(thrown => thrown);
      expect(error.code).toBe(code);
      expect(inspect(error)).not.toContain('secret');
      expect(requests).toHaveLength(1);
    },
  );

  it('gets a fresh connection for each request', async () => {
    const sockets = new Set();
    const { url } = await startModelServer(response => {
      sockets.add(response.socket);
      says('Hola')(response);
    });
    for (let request = 0; request < 4; request++) {
      await ask(url);
    }
    expect(sockets.size).toBe(4);
  });

  it('is not sent a prompt that it might cut', async () => {
    const { url, requests } = await startModelServer(says('Hola'));
    await expect(ask(url, { text: '駅'.repeat(1100) })).rejects.toMatchObject({
      code: 'too_large',
    });
    expect(requests).toEqual([]);
  });

  it.each(['<|im_end|>', '<turn|>', '<｜hy_User｜>', '</s>', '[INST]'])(
    'gets %s as text',
    async text => {
      const { url, requests } = await startModelServer(response =>
        says(requests[0].body.messages[0].content)(response),
      );
      expect((await ask(url, { text })).text).toBe(text);
      expect(requests[0].body.messages[0].content).not.toContain(text);
    },
  );

  it('is hung up on when the reply is no longer wanted', async () => {
    let closed;
    const { url } = await startModelServer(response => {
      closed = once(response, 'close');
      response.write(event('Ho'));
    });
    const stop = new AbortController();
    await expect(
      ask(url, { signal: stop.signal, onText: () => stop.abort() }),
    ).rejects.toMatchObject({
      name: 'AbortError',
    });
    await closed;
  });
});
