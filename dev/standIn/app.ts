import { setTimeout } from 'node:timers/promises';
import cors from '@fastify/cors';
import * as api from '@wayword/contract/api';
import { ApiError, ERROR_STATUS } from '@wayword/contract/errors';
import { LIMITS } from '@wayword/contract/limits';
import Fastify from 'fastify';
import * as z from 'zod';
import { ANSWERS } from './answers';
import { FAULTS, type Fault } from './faults';

const PAST_EVERY_TIMEOUT_MS = 35_000;

const faultName = z.enum(Object.keys(FAULTS) as Fault[]);

/** The canned backend. `POST /fault/<name>` sets how it misbehaves. */
export async function buildStandIn(origins: string[]) {
  const app = Fastify({
    bodyLimit: LIMITS.imageBytes,
    forceCloseConnections: true,
  });
  let fault: Fault = 'none';

  await app.register(cors, { origin: origins });
  app.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer' },
    async () => ({}),
  );
  app.setErrorHandler((error, _, reply) => {
    const { code, message } =
      error instanceof ApiError
        ? error
        : new ApiError('bad_request', 'The request does not fit the contract.');
    reply.code(ERROR_STATUS[code]).send({ code, message });
  });

  function answer<Request>(
    route: string,
    request: z.ZodType<Request>,
    reply: (request: Request) => object,
  ) {
    app.post(route, async ({ body }) => {
      if (fault === 'delay') {
        await setTimeout(PAST_EVERY_TIMEOUT_MS, undefined, { ref: false });
      } else if (fault !== 'none') {
        throw new ApiError(fault, 'This error is canned.');
      }
      return { ...reply(request.parse(body)), canned: true };
    });
  }

  answer('/translate', api.translateRequest, ANSWERS.translate);
  answer('/word', api.wordRequest, ANSWERS.word);
  answer('/tokens', api.tokensRequest, ANSWERS.tokens);
  answer('/chat', api.chatRequest, ANSWERS.chat);
  answer('/passage', api.passageRequest, ANSWERS.passage);
  answer('/ocr', z.unknown(), ANSWERS.ocr);
  answer('/transcribe', z.unknown(), ANSWERS.transcribe);
  app.get('/health', () => ({
    engines: Object.fromEntries(
      api.ENGINE_NAMES.map(name => [
        name,
        { state: 'ready', model: 'Canned replies' },
      ]),
    ),
    fault,
  }));
  app.post<{ Params: { name: string } }>('/fault/:name', ({ params }) => ({
    fault: (fault = faultName.parse(params.name)),
  }));
  return app;
}
