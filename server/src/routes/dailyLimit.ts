import { createHmac, randomBytes } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError, ERROR_STATUS } from '@wayword/contract/errors';
import type { FastifyInstance } from 'fastify';

const DAY_MS = 24 * 60 * 60 * 1000;
const COUNTED_ADDRESSES = 100_000;

/**
 * Names an address for one UTC day. The key lives only in memory and is
 * forgotten with the day, so no count can be traced to an address afterwards.
 */
function createPseudonyms() {
  let current = { day: NaN, key: Buffer.alloc(0) };
  return (address: string) => {
    const day = Math.floor(Date.now() / DAY_MS);
    if (day !== current.day) {
      current = { day, key: randomBytes(32) };
    }
    return createHmac('sha256', current.key).update(address).digest('base64');
  };
}

/** Allows each address `max` requests a day, over all the routes of `app`. */
export async function limitDailyUse(app: FastifyInstance, max: number) {
  const pseudonymOf = createPseudonyms();
  await app.register(rateLimit, {
    max,
    cache: COUNTED_ADDRESSES,
    timeWindow: () => DAY_MS - (Date.now() % DAY_MS),
    keyGenerator: ({ ip }) => pseudonymOf(normalizeIP(ip)),
    errorResponseBuilder: () =>
      new ApiError(
        'daily_limit',
        `The daily limit of ${max} requests is reached. It starts afresh at midnight UTC.`,
      ),
  });

  // Being turned away by a busy or unready server costs nothing.
  const count = app.createRateLimit();
  app.addHook('onSend', async (request, { statusCode }) => {
    if (statusCode === ERROR_STATUS.busy) {
      await count(request, { refund: true });
    }
  });
}
