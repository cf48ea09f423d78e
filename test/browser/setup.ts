import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import { startPreview } from '../../dev/run/preview';

async function untilModelsArrive(serverUrl) {
  for (;;) {
    const { engines } = await (await fetch(`${serverUrl}/health`)).json();
    if (Object.values(engines).every(engine => engine.state !== 'loading')) {
      return;
    }
    await setTimeout(500);
  }
}

/** One production build and one server on the test models, for all browser tests. */
export default async function setup(project) {
  const { url, serverUrl, server, ended } = await startPreview({
    kind: 'test-models',
    serverEntry: new URL('../models/server.ts', import.meta.url),
    production: true,
    webPort: await getPort({ host: '127.0.0.1' }),
    port: await getPort({ host: '127.0.0.1' }),
  });
  await untilModelsArrive(serverUrl);
  project.provide('appUrl', url);
  return () => {
    server.kill();
    return ended;
  };
}
