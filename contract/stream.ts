import * as z from 'zod';

export const EVENT_STREAM = 'text/event-stream';

/**
 * A stream is any number of `update` events, then one `done` with the route's
 * usual reply or one `error` with its usual error. Each event's data is JSON.
 */
export type StreamEvent = 'update' | 'done' | 'error';

export const streamUpdate = z.object({
  /** Follows on from the text sent so far. */
  text: z.string().optional(),
  /** How much of a passage is written, from 0 to 1. */
  progress: z.number().optional(),
});
export type StreamUpdate = z.infer<typeof streamUpdate>;

/** What a streamed call is given, on either side of the wire. */
export interface CallContext {
  signal: AbortSignal;
  onUpdate?: (update: StreamUpdate) => void;
}
