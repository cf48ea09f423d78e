import { healthReply } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import type { EnginePool } from './engines/pool';
import type { Log } from './log';
import { guardAccess } from './routes/access';
import { limitDailyUse } from './routes/dailyLimit';
import { refuseConnection, sendError } from './routes/errors';
import { mediaRoutes } from './routes/media';
import { describeApi, replies } from './routes/openapi';
import { createQueue } from './routes/queue';
import { textRoutes } from './routes/text';
import { validate } from './routes/validation';
import type { Settings } from './settings';

/** The app has given up by then, and a stalled upload holds a place in the queue. */
const UPLOAD_TIMEOUT_MS = 30_000;

/** The HTTP API, not yet listening. Fastify's own log stays off: it records addresses. */
export async function buildApp(
  settings: Settings,
  engines: EnginePool,
  log: Log,
) {
  const app: FastifyInstance = Fastify({
    https: settings.tls,
    trustProxy: settings.trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    // A request that slips in while the server drains is answered like any other.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
  });
  // Node takes the longer of these two as the limit for a whole request.
  app.server.headersTimeout = UPLOAD_TIMEOUT_MS;

  app.decorate('logLine', log);
  app.setValidatorCompiler<z.ZodType>(
    ({ schema }) =>
      body =>
        validate(schema, body),
  );
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No such route. /openapi.json lists them.');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await guardAccess(app, settings);
  await describeApi(app, settings.accessToken !== undefined);

  app.get('/health', {
    schema: {
      summary: 'The state of each engine',
      response: replies(healthReply),
    },
    handler: async () => ({ engines: engines.health() }),
  });

  await app.register(async jobs => {
    if (settings.dailyLimit > 0) {
      await limitDailyUse(jobs, settings.dailyLimit);
    }
    const options = {
      slots: engines.slots,
      queue: createQueue(settings.queueSize),
    };
    await jobs.register(textRoutes, options);
    await jobs.register(mediaRoutes, options);
  });
  return app;
}
