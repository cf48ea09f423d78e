import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { EnginePool } from '../engines/pool';
import type { Queue } from './queue';

/** A group of routes that hand work to the engines. */
export type JobRoutes = FastifyPluginAsyncZod<{
  slots: EnginePool['slots'];
  queue: Queue;
}>;
