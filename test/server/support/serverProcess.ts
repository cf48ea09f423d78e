import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { TYPESCRIPT_FLAGS } from '../../../server/src/engines/isolate';
import { clientOf } from './client';

/** Runs a server entry as a process group of its own, and keeps all that it prints. */
export function spawnServer(entry: URL, { env, cwd } = {}) {
  const child = spawn(
    process.execPath,
    [...TYPESCRIPT_FLAGS, fileURLToPath(entry)],
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
      cwd,
      detached: true,
    },
  );
  onTestFinished(() => {
    child.kill('SIGKILL');
  });

  let output = '';
  const listening = new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        const url = output.match(/listening on (\S+)\n/)?.[1];
        if (url) {
          resolve(clientOf(url));
        }
      });
    }
  });
  /** Its engines' processes share its output, so this waits for them too. */
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    pid: child.pid,
    exitCode,
    output: () => output,
    client: () =>
      Promise.race([
        listening,
        exitCode.then(() => Promise.reject(new Error(output))),
      ]),
  };
}
