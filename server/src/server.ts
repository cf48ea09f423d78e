import { isIPv6, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { createEnginePool } from './engines/pool';
import type { EngineSources } from './engines/types';
import type { Log } from './log';
import type { Settings } from './settings';
import { warmUpText } from './text/warmUp';

const LONGEST_DRAIN_MS = 60_000;
const IDLE_SWEEP_MS = 50;

/** Listens at once; the engines get ready in the background, as /health shows. */
export async function startServer(
  settings: Settings,
  sources: EngineSources,
  log: Log = console.log,
) {
  const engines = createEnginePool(sources, settings, log);
  const app = await buildApp(settings, engines, log);
  await warmUpText();
  await app.listen({ host: settings.host, port: settings.port });

  const url = urlOf(settings, app.server.address() as AddressInfo);
  log(`Wayword server listening on ${url}`);
  engines.prepareAll();

  return {
    url,
    /** Finishes the requests under way, then frees the engines. */
    async close() {
      await drain(app);
      await engines.close();
    },
  };
}

const urlOf = ({ tls, host }: Settings, { port }: AddressInfo) =>
  `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;

async function drain(app: FastifyInstance) {
  const { server } = app;
  // A kept-alive connection would hold `close` long after its last reply.
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    LONGEST_DRAIN_MS,
  );
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
