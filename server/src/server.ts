import { isIPv6, type AddressInfo } from 'node:net';
import { buildApp } from './app';
import { makeDrainable } from './drain';
import { createEnginePool } from './engines/pool';
import type { EngineSources } from './engines/types';
import type { Log } from './log';
import type { Settings } from './settings';
import { warmUpText } from './text/warmUp';

/** Listens at once; the engines get ready in the background, as /health shows. */
export async function startServer(
  settings: Settings,
  sources: EngineSources,
  log: Log = console.log,
) {
  const engines = createEnginePool(sources, settings, log);
  const app = await buildApp(settings, engines, log);
  const drain = makeDrainable(app);
  await warmUpText();
  await app.listen({ host: settings.host, port: settings.port });

  const url = urlOf(settings, app.server.address() as AddressInfo);
  log(`Wayword server listening on ${url}`);
  engines.prepareAll();

  return {
    url,
    /** Finishes the requests under way, then frees the engines. */
    async close() {
      await drain();
      await engines.close();
    },
  };
}

const urlOf = ({ tls, host }: Settings, { port }: AddressInfo) =>
  `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
