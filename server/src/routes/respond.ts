import { PassThrough } from 'node:stream';
import {
  EVENT_STREAM,
  type CallContext,
  type StreamEvent,
} from '@wayword/contract/stream';
import type { FastifyReply } from 'fastify';
import { explain } from './errors';

type Work = (context: CallContext) => Promise<object>;

const STREAM_HEADERS = {
  'content-type': `${EVENT_STREAM}; charset=utf-8`,
  // nginx would otherwise hold the events back until the reply is whole.
  'x-accel-buffering': 'no',
};

/** Aborts once nobody waits for the reply: it was sent, or the client left. */
function untilClosed({ raw }: FastifyReply) {
  const closed = new AbortController();
  raw.once('close', () => closed.abort());
  return raw.destroyed ? AbortSignal.abort() : closed.signal;
}

export async function respond(reply: FastifyReply, work: Work) {
  await reply.send(await work({ signal: untilClosed(reply) }));
}

/**
 * Streams to a client that asks for it. The stream opens with its first event,
 * so that an earlier error keeps its HTTP status.
 */
export async function respondOrStream(reply: FastifyReply, work: Work) {
  if (!reply.request.headers.accept?.includes(EVENT_STREAM)) {
    return respond(reply, work);
  }

  let stream: PassThrough | undefined;
  function send(event: StreamEvent, data: object) {
    if (!stream) {
      stream = new PassThrough();
      reply.headers(STREAM_HEADERS).send(stream);
    }
    if (stream.writable) {
      stream.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    }
  }

  try {
    const result = await work({
      signal: untilClosed(reply),
      onUpdate: update => send('update', update),
    });
    send('done', result);
  } catch (error) {
    if (!stream) {
      throw error;
    }
    send('error', explain(error, reply));
  }
  stream?.end();
  await reply;
}
