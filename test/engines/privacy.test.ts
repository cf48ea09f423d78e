import { watch } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createModelStore } from '../../server/src/models/store';
import { testSources } from '../models';
import { outcome } from '../server/support/client';
import { spawnServer } from '../server/support/serverProcess';
import { tempFolder } from '../server/support/tempFolder';
import { describeWith } from '../support/prerequisites';
import { renderSign } from '../support/renderSign';
import { synthesiseSpeech } from '../support/synthesiseSpeech';

const PHRASE = 'The elephant is in the garden.';
const MARK = /ele(ph|f)ant/i;
/** The model's state after a prompter's fixed wording, which ends before any user's text. */
const INSTRUCTION_STATE = /^wayword-instruction-/;

const ENTRY = new URL('../models/server.ts', import.meta.url);
const NO_NETWORK = fileURLToPath(new URL('./noNetwork.cjs', import.meta.url));

/** Names each file that is written from now on, even if it is deleted again. */
function watchWrites(folders) {
  const written = [];
  for (const folder of folders) {
    const watcher = watch(folder, (_event, file) => written.push(file));
    onTestFinished(() => watcher.close());
  }
  return written;
}

describeWith(['pip', 'espeak-ng'], 'a server with its models', () => {
  it('keeps text, photos and speech out of logs, off the disk and off the network', async () => {
    const models = createModelStore();
    for (const source of Object.values(testSources)) {
      await source.prepare(models);
    }

    const home = tempFolder();
    const server = spawnServer(ENTRY, {
      cwd: home,
      env: {
        HOME: home,
        TMPDIR: home,
        XDG_CACHE_HOME: home,
        MODELS_DIR: models.folder,
        NODE_OPTIONS: `--require ${JSON.stringify(NO_NETWORK)}`,
        TSX_DISABLE_CACHE: '1',
      },
    });
    const written = watchWrites([home, models.folder]);
    const { post, health } = await server.client();
    await vi.waitUntil(
      async () =>
        Object.values(await health()).every(({ state }) => state !== 'loading'),
      { timeout: 120_000, interval: 200 },
    );

    const image = await renderSign([PHRASE]);
    const audio = synthesiseSpeech(PHRASE);
    const understood = [
      await outcome(post('/translate', { text: PHRASE })),
      await outcome(post('/tokens', { text: PHRASE, source: 'auto' })),
      await outcome(post('/ocr', { image })),
      await outcome(post('/transcribe', { audio, lang: 'en' })),
    ];
    for (const reply of understood) {
      expect(JSON.stringify(reply)).toMatch(MARK);
    }

    // Requests that are refused, or left halfway, must leave no trace either.
    const headers = { accept: 'text/event-stream' };
    const leave = async pending => (await pending).body.cancel();
    await leave(
      post(
        '/chat',
        { messages: [{ role: 'user', text: PHRASE }] },
        { headers },
      ),
    );
    await leave(post('/passage', { topic: PHRASE }, { headers }));
    await post('/word', { word: 'elephant', sentence: PHRASE });
    await post('/translate', {}, { body: `{"text": ${PHRASE}` });
    await post('/ocr', { image: image.subarray(0, 2000) });
    await post('/ocr', { image, lang: 'he' });

    process.kill(server.pid, 'SIGTERM');
    expect(await server.exitCode).toBe(0);
    expect(server.output()).toMatch(/watching .*ocr.*\n[^]*watching .*whisper/);
    expect(server.output()).not.toContain('NETWORK ATTEMPT');
    expect(server.output()).not.toMatch(MARK);
    expect(server.output().match(/.*127\.0\.0\.1/g)).toEqual([
      expect.stringContaining('listening'),
    ]);
    expect(written.filter(name => !INSTRUCTION_STATE.test(name))).toEqual([]);
  });
});
