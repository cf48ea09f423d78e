import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import {
  ApiError,
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReply,
} from '@wayword/contract/errors';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { traceOf, type Log } from '../log';

declare module 'fastify' {
  interface FastifyInstance {
    logLine: Log;
  }
}

const RETRY_AFTER_SECONDS: Partial<Record<ErrorCode, number>> = {
  busy: 2,
  not_ready: 10,
};

/** Fastify's own messages can quote the request, so its refusals are worded anew. */
function frameworkRefusal(status: number): ErrorReply {
  switch (status) {
    case ERROR_STATUS.too_large:
      return { code: 'too_large', message: 'The request is too large.' };
    case ERROR_STATUS.unsupported_media:
      return {
        code: 'unsupported_media',
        message:
          'Send files as multipart/form-data, and all else as application/json.',
      };
    default:
      return {
        code: 'bad_request',
        message: "The request's address, headers or JSON body is malformed.",
      };
  }
}

/** What the client is told of an error. A fault of ours is also logged. */
export function explain(error: unknown, reply: FastifyReply): ErrorReply {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  const { code, statusCode = 500 }: Partial<FastifyError> = Object(error);
  if (String(code).startsWith('FST_') && statusCode < 500) {
    return frameworkRefusal(statusCode);
  }
  const clientLeft = reply.raw.destroyed;
  if (!clientLeft) {
    const route = reply.request.routeOptions.url;
    reply.server.logLine(`${route} failed with ${traceOf(error)}`);
  }
  return { code: 'internal', message: 'The server had a fault. Try again.' };
}

export function sendError(
  error: unknown,
  _request: FastifyRequest,
  reply: FastifyReply,
) {
  const body = explain(error, reply);
  const wait = RETRY_AFTER_SECONDS[body.code];
  if (wait) {
    reply.header('retry-after', wait);
  }
  reply.code(ERROR_STATUS[body.code]).send(body);
}

function connectionRefusal({ code }: ConnectionError): [number, ErrorReply] {
  // On a 408, browsers and phones know to try a new connection.
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') {
    return [
      408,
      { code: 'bad_request', message: 'The request did not arrive in time.' },
    ];
  }
  const status =
    ERROR_STATUS[code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'bad_request'];
  return [status, frameworkRefusal(status)];
}

/** Answers a request that stalled or is not HTTP, which no route sees. */
export function refuseConnection(error: ConnectionError, socket: Socket) {
  const [status, reply] = connectionRefusal(error);
  const body = JSON.stringify(reply);
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy(error);
}
