import { finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const LONGEST_DRAIN_MS = 60_000;
const POLL_MS = 10;

/** Gives a function that stops listening, lets the requests under way finish, and hangs up. */
export function makeDrainable(app: FastifyInstance) {
  let underWay = 0;
  app.addHook('onRequest', async (_request, { raw }) => {
    underWay++;
    finished(raw, () => underWay--);
  });

  return async () => {
    const deadline = performance.now() + LONGEST_DRAIN_MS;
    // Not awaited: it would also wait for connections that are open but ask for nothing.
    app.close();
    while (
      (app.server.listening || underWay > 0) &&
      performance.now() < deadline
    ) {
      await sleep(POLL_MS);
    }
    app.server.closeAllConnections();
  };
}
