/**
 * Hosts a photo or speech engine in a child process, where it can't block the
 * server's event loop, a crash costs only its own requests, and unloading it
 * gives all of its memory back.
 *
 *     // process.ts, the child's entry
 *     hostEngine(async (setup: Setup, cpu) => (await openReader(setup, cpu)).read);
 *
 *     // source.ts, in `load`
 *     const entry = new URL('./process.ts', import.meta.url);
 *     const { run, dispose } = await isolate<Setup, OcrReply>(entry, setup, cpu);
 *     return { read: run, dispose };
 */
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { ApiError } from '@wayword/contract/errors';
import {
  connect,
  type ChildCalls,
  type MediaWork,
  type ParentCalls,
} from './isolateChannel';
import type { CpuShare, Engine } from './types';

export { hostEngine } from './isolateChild';

/** A step that takes this long has hung, and is keeping the CPU from every engine. */
const HUNG_STEP_MS = 120_000;
/** Lets Node run our sources, from any working folder. */
export const TYPESCRIPT_FLAGS = [
  '--import',
  pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
];

/** `setup` and the replies must survive structured cloning. */
export async function isolate<Setup, Reply>(
  entry: URL,
  setup: Setup,
  cpu: CpuShare,
): Promise<Engine & { run: MediaWork<Reply> }> {
  let child: ReturnType<typeof startChild<Setup, Reply>> | undefined;
  let calls = 0;

  async function loadedChild() {
    if (!child || child.rpc.$closed) {
      child = startChild(entry, setup, cpu);
    }
    const { rpc, loaded } = child;
    await loaded;
    return rpc;
  }

  await loadedChild();
  return {
    async run(data, { signal, lang }) {
      const rpc = await loadedChild();
      signal.throwIfAborted();
      const id = calls++;
      // Only a child that has ended can't be told, and then `run` fails too.
      const cancel = () => rpc.cancel(id).catch(() => {});
      signal.addEventListener('abort', cancel);
      try {
        return await rpc.run(id, data, lang);
      } catch (error) {
        throw signal.aborted ? signal.reason : error;
      } finally {
        signal.removeEventListener('abort', cancel);
      }
    },
    dispose: async () => child?.stop(),
  };
}

function startChild<Setup, Reply>(entry: URL, setup: Setup, cpu: CpuShare) {
  const child = fork(entry, {
    execArgv: TYPESCRIPT_FLAGS,
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    serialization: 'advanced',
    // Out of the server's process group, so that Ctrl-C lets it finish its work.
    detached: process.platform !== 'win32',
  });

  const rpc = connect<ChildCalls<Setup, Reply>, ParentCalls>(child, {
    turn: (id): Promise<void> =>
      cpu.turn(() => {
        const watchdog = setTimeout(stop, HUNG_STEP_MS);
        return rpc.step(id).finally(() => clearTimeout(watchdog));
      }),
  });

  const ended = new Promise(resolve => {
    child.on('exit', resolve).on('error', resolve);
  }).then(() =>
    rpc.$close(
      new ApiError('internal', 'The engine stopped unexpectedly. Try again.'),
    ),
  );

  // The child keeps nothing, and onnxruntime aborts on an orderly exit in mid-run.
  function stop() {
    child.kill('SIGKILL');
    return ended;
  }

  const loaded = rpc.load(setup, cpu.threads).catch(async error => {
    await stop();
    throw error;
  });
  return { rpc, loaded, stop };
}
