import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { tutorSource } from '../../server/src/engines/language/sources';
import { createModelStore } from '../../server/src/models/store';
import { testTutorFile } from '../models/tutor';
import { findProgram } from '../support/findProgram';
import { describeWith } from '../support/prerequisites';
import { behavesAsChatModel, generatorFrom, user } from './generatorSupport';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

describeWith(
  ['llama-server'],
  'the generator on a real llama.cpp server',
  () => {
    const address = { url: '', model: 'test-tutor', apiKey: 'test-key' };
    const get = route =>
      fetch(address.url + route, {
        headers: { authorization: `Bearer ${address.apiKey}` },
      });
    let server;

    beforeAll(async () => {
      const file = await testTutorFile(createModelStore());
      const port = await freePort();
      const flags = `--host 127.0.0.1 --port ${port} --offline --threads 1 --parallel 1 --ctx-size 1024 --api-key ${address.apiKey}`;
      server = spawn(
        findProgram('llama-server'),
        ['--model', file, ...flags.split(' ')],
        { stdio: 'ignore' },
      );
      address.url = `http://127.0.0.1:${port}`;
      await vi.waitFor(
        async () => expect((await get('/health')).status).toBe(200),
        { timeout: 120_000, interval: 200 },
      );
    });
    afterAll(() => server?.kill());

    const model = generatorFrom({
      prepare: () => tutorSource(address).prepare(),
    });

    behavesAsChatModel(model);

    it('frees the server when the reply is no longer wanted', async () => {
      const stop = new AbortController();
      await expect(
        model.generate({
          prompt: '1, 2, 3, 4,',
          maxTokens: 900,
          signal: stop.signal,
          onText: () => stop.abort(),
        }),
      ).rejects.toMatchObject({ name: 'AbortError' });
      const slot = await vi.waitUntil(
        async () =>
          (await (await get('/slots')).json()).find(one => !one.is_processing),
        { timeout: 120_000 },
      );
      expect(slot.next_token[0].n_decoded).toBeLessThan(450);
    });

    it("refuses a prompt that is over the server's context", async () => {
      await expect(
        model.generate({ prompt: [user('word '.repeat(1500))] }),
      ).rejects.toMatchObject({
        code: 'too_large',
      });
    });

    it('says when the key is wrong', async () => {
      const prepared = await tutorSource({
        ...address,
        apiKey: 'wrong',
      }).prepare();
      await expect(prepared.load()).rejects.toThrow('Check its API key');
    });
  },
);
