import fs from 'node:fs';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { createModelStore } from '../../../server/src/models/store';
import { startHub } from '../support/hub';
import { tempFolder } from '../support/tempFolder';

const WEIGHTS = Buffer.from(Array.from({ length: 4000 }, (_, at) => at % 251));

async function setUp() {
  const hub = await startHub();
  const folder = tempFolder();
  const pin = hub.publish('weights.bin', WEIGHTS);
  const target = path.join(folder, 'maker', 'model', 'weights.bin');
  fs.mkdirSync(path.dirname(target), { recursive: true });
  const open = options =>
    createModelStore({ folder, hub: hub.url, ...options });
  const fetchWeights = async options =>
    fs.readFileSync((await open(options).fetch([pin]))[0]);
  return { hub, folder, pin, target, open, fetchWeights };
}

it('downloads each file, with progress over all of them and no credentials', async () => {
  const { hub, pin, target, open } = await setUp();
  const progress = [];
  const paths = await open({ onProgress: share => progress.push(share) }).fetch(
    [pin, hub.publish('config.json', Buffer.alloc(1000))],
  );

  expect(paths[0]).toBe(target);
  expect(paths.map(file => fs.readFileSync(file))).toEqual([
    WEIGHTS,
    Buffer.alloc(1000),
  ]);
  expect(progress.slice(-2)).toEqual([0.8, 1]);
  expect(hub.requests[0]).not.toHaveProperty('authorization');
});

it('neither asks the hub nor reads the file again at the next start', async () => {
  const { hub, pin, target, open } = await setUp();
  const opened = vi.spyOn(fs, 'open');
  await open().fetch([pin]);
  expect(opened).toHaveBeenCalledOnce();

  expect(await open().fetch([pin])).toEqual([target]);
  expect(hub.requests).toHaveLength(1);
  expect(opened).toHaveBeenCalledOnce();
  opened.mockRestore();
});

it('resumes what an earlier start left', async () => {
  const { hub, target, fetchWeights } = await setUp();
  fs.writeFileSync(`${target}.part`, WEIGHTS.subarray(0, 1500));
  expect(await fetchWeights()).toEqual(WEIGHTS);
  expect(hub.requests.map(({ range }) => range)).toEqual(['bytes=1500-']);
});

it('resumes as often as the connection drops', async () => {
  const { hub, fetchWeights } = await setUp();
  let latest;
  hub.answer = (response, wanted) => {
    latest = response;
    response.write(wanted.subarray(0, 800));
  };
  expect(await fetchWeights({ onProgress: () => latest.destroy() })).toEqual(
    WEIGHTS,
  );
  expect(hub.requests.at(-1).range).toBe('bytes=3200-');
});

it('copes with a hub that ignores ranges', async () => {
  const { hub, target, fetchWeights } = await setUp();
  fs.writeFileSync(`${target}.part`, WEIGHTS.subarray(0, 1500));
  hub.answer = (response, _wanted, whole) => response.writeHead(200).end(whole);
  expect(await fetchWeights()).toEqual(WEIGHTS);
  expect(hub.requests).toHaveLength(1);
});

it.each([1500, 4000, 5000])(
  'starts over from a damaged part of %i bytes',
  async bytes => {
    const { target, fetchWeights } = await setUp();
    fs.writeFileSync(`${target}.part`, Buffer.alloc(bytes));
    expect(await fetchWeights()).toEqual(WEIGHTS);
  },
);

it('fetches a file again that was damaged after its check', async () => {
  const { target, fetchWeights } = await setUp();
  await fetchWeights();
  fs.writeFileSync(target, Buffer.alloc(WEIGHTS.length));
  fs.utimesSync(target, 0, 0);
  expect(await fetchWeights()).toEqual(WEIGHTS);
});

it.each([
  ['wrong hash', Buffer.alloc(4000)],
  ['larger file', Buffer.alloc(9000)],
  ['ended early', Buffer.alloc(0)],
])(
  'keeps nothing from a hub that sends another file: %s',
  async (reason, sent) => {
    const { hub, target, fetchWeights } = await setUp();
    hub.answer = response => response.end(sent);
    await expect(fetchWeights()).rejects.toThrow(reason);
    expect(fs.existsSync(target)).toBe(false);
  },
);

it('stops at the first refused file, and says where to put it', async () => {
  const { hub, pin, target, open } = await setUp();
  hub.answer = response => response.writeHead(403).end();
  const error = await open()
    .fetch([pin, hub.publish('config.json', Buffer.from('{}'))])
    .catch(thrown => thrown);

  expect(error.message).toContain('weights.bin: the hub answered 403');
  expect(error.message).toContain(`save it as ${target}`);
  expect(hub.requests).toHaveLength(1);
});

it.each(['maker/model/weights.bin', 'weights.bin'])(
  'takes a file that was copied in as %s',
  async place => {
    const { hub, folder, fetchWeights } = await setUp();
    fs.writeFileSync(path.join(folder, place), WEIGHTS);
    expect(await fetchWeights()).toEqual(WEIGHTS);
    expect(hub.requests).toEqual([]);
  },
);

it('downloads once for two stores that share a folder', async () => {
  const { hub, fetchWeights } = await setUp();
  expect(await Promise.all([fetchWeights(), fetchWeights()])).toEqual([
    WEIGHTS,
    WEIGHTS,
  ]);
  expect(hub.requests).toHaveLength(1);
});

it('takes over the lock of a process that died', async () => {
  const { target, fetchWeights } = await setUp();
  fs.mkdirSync(`${target}.lock`);
  fs.utimesSync(`${target}.lock`, 0, 0);
  expect(await fetchWeights()).toEqual(WEIGHTS);
});

it('keeps the part, and no lock, when it is stopped', async () => {
  const { hub, target, fetchWeights } = await setUp();
  hub.answer = (response, wanted) => response.write(wanted.subarray(0, 800));
  const stop = new AbortController();
  await expect(
    fetchWeights({ signal: stop.signal, onProgress: () => stop.abort() }),
  ).rejects.toThrow('aborted');
  expect(fs.readdirSync(path.dirname(target))).toEqual(['weights.bin.part']);
});
