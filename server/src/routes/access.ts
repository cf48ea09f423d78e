import { isIP } from 'node:net';
import bearerAuth from '@fastify/bearer-auth';
import cors from '@fastify/cors';
import { ApiError } from '@wayword/contract/errors';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const PREFLIGHT_SECONDS = 7200;

const wrongToken = () =>
  new ApiError('unauthorized', 'The access token is missing or wrong.');

/** No one else's DNS record can make these lead here. */
const isDirectName = (hostname: string) =>
  /(^|\.)localhost$/i.test(hostname) ||
  isIP(hostname.replace(/^\[|\]$/g, '')) > 0;

/** Decides who may call any route. */
export async function guardAccess(
  app: FastifyInstance,
  { accessToken, allowedOrigins, isShared, tls }: Settings,
) {
  app.addHook('onRequest', async ({ headers: { origin }, hostname }) => {
    // CORS only hides the reply: any page could still post a form and set a model to work.
    if (origin !== undefined && !allowedOrigins.includes(origin)) {
      throw new ApiError(
        'unauthorized',
        "This web page is not in the server's ALLOWED_ORIGINS.",
      );
    }
    // A page that points its own name at this machine reads with no Origin. A certificate stops it too.
    if (!isShared && !tls && !isDirectName(hostname)) {
      throw new ApiError(
        'unauthorized',
        'This server answers only as localhost. To use it through a proxy, set TRUSTED_PROXIES.',
      );
    }
  });

  await app.register(cors, {
    origin: allowedOrigins,
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_SECONDS,
    strictPreflight: false,
  });

  if (accessToken) {
    await app.register(bearerAuth, { keys: [accessToken], addHook: false });
    app.addHook('onRequest', (request, reply, done) =>
      app.verifyBearerAuth!(request, reply, error =>
        done(error && wrongToken()),
      ),
    );
  }
}
