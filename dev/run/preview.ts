import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { serveApp, type AppOptions } from './serveApp';

interface PreviewOptions extends Omit<AppOptions, 'serverUrl'> {
  /** The program that serves the API on `PORT`. */
  serverEntry: URL;
  port: number;
}

const answers = (url: string) =>
  fetch(url).then(
    () => true,
    () => false,
  );

/** Starts a server and the app, and returns once both answer. */
export async function startPreview({
  serverEntry,
  port,
  ...app
}: PreviewOptions) {
  const url = `http://localhost:${app.webPort}`;
  const serverUrl = `http://127.0.0.1:${port}`;
  const server = fork(serverEntry, {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      PORT: String(port),
      ALLOWED_ORIGINS: `${url},http://127.0.0.1:${app.webPort}`,
    },
  });
  const serverEnded = once(server, 'exit');
  process.once('exit', () => server.kill());

  const stopApp = await serveApp({ ...app, serverUrl });
  while (server.connected && !(await answers(`${serverUrl}/health`))) {
    await setTimeout(100);
  }
  return { url, serverUrl, server, ended: serverEnded.then(stopApp) };
}

/** Runs a preview on the ports that the environment names, until Ctrl-C or the server's end. */
export async function runPreview(
  options: Pick<PreviewOptions, 'kind' | 'serverEntry'>,
) {
  const { url, server, ended } = await startPreview({
    ...options,
    webPort: Number(process.env.WEB_PORT || 5173),
    port: Number(process.env.PORT || 8787),
  });
  if (server.connected) {
    console.log(`\nOpen Wayword at ${url}\n`);
  }
  process.on('SIGINT', () => server.kill()).on('SIGTERM', () => server.kill());
  await ended;
  process.exit(server.exitCode);
}
