import swagger from '@fastify/swagger';
import { errorReply } from '@wayword/contract/errors';
import { EVENT_STREAM } from '@wayword/contract/stream';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type * as z from 'zod';

export const STREAMS =
  `With \`Accept: ${EVENT_STREAM}\`, any number of \`update\` events ` +
  '(`{text?, progress?}`) are followed by `done` with this reply, or by `error`.';

/** A route's reply, and the error that any route may give instead. */
export const replies = <Reply extends z.ZodType>(reply: Reply) => ({
  200: reply,
  default: errorReply,
});

/** Serves a description of the routes that are added after this. */
export async function describeApi(app: FastifyInstance, needsToken: boolean) {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wayword', version: '1.0.0' },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
      security: needsToken ? [{ token: [] }] : [],
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
