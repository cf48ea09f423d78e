import * as api from '@wayword/contract/api';
import { errorReply } from '@wayword/contract/errors';
import { question } from '@wayword/contract/fields';
import { EVENT_STREAM } from '@wayword/contract/stream';
import axios, { isAxiosError } from 'axios';
import * as z from 'zod';
import { BackendError } from './BackendError';
import { readStream } from './readStream';
import type { Backend, BackendCall, Route, Upload } from './types';

const UNREACHABLE = "Can't reach the server. Check its address in Settings.";
const NOT_OURS =
  "The reply didn't come from a Wayword server. Check the address, or sign in to this Wi-Fi.";
const DOWN = 'The server is down or restarting.';
const CUT_OFF = 'The connection dropped before the reply ended.';

function refusalIn(body: string) {
  const { code, message } = errorReply
    .partial({ message: true })
    .parse(JSON.parse(body));
  return new BackendError(code, message);
}

/** The body of a successful reply, whether it was streamed or not. */
async function exchange(
  route: Route,
  data: object | undefined,
  { server, signal, onUpdate }: BackendCall,
) {
  const follow = readStream(onUpdate);
  const response = await axios.request<string>({
    url: `${server.address}/${route}`,
    method: data ? 'POST' : 'GET',
    data,
    signal,
    headers: {
      Accept: onUpdate ? EVENT_STREAM : 'application/json',
      ...(data instanceof FormData && {
        'Content-Type': 'multipart/form-data',
      }),
      ...(server.token && { Authorization: `Bearer ${server.token}` }),
    },
    responseType: 'text',
    validateStatus: null,
    onDownloadProgress:
      onUpdate && (({ event }) => follow(event?.target?.responseText ?? '')),
  });
  const type = String(response.headers['content-type']);
  // A proxy answers for a server that it can't reach, so the address is right.
  if ([502, 503, 504].includes(response.status) && !type.includes('json')) {
    throw new BackendError('unreachable', DOWN);
  }
  if (response.status !== 200) {
    throw refusalIn(response.data);
  }
  if (!type.startsWith(EVENT_STREAM)) {
    return response.data;
  }
  const { done, error } = follow(response.data);
  if (error !== undefined) {
    throw refusalIn(error);
  }
  if (done === undefined) {
    throw new BackendError('unreachable', CUT_OFF);
  }
  return done;
}

async function send<Reply>(
  route: Route,
  data: object | undefined,
  reply: z.ZodType<Reply>,
  call: BackendCall,
) {
  try {
    return reply.parse(JSON.parse(await exchange(route, data, call)));
  } catch (error) {
    throw error instanceof BackendError
      ? error
      : new BackendError(
          'unreachable',
          isAxiosError(error) ? UNREACHABLE : NOT_OURS,
        );
  }
}

function formWith(field: string, file: Upload, lang?: string) {
  const form = new FormData();
  if (lang) {
    form.append('lang', lang);
  }
  form.append(field, file as Blob);
  return form;
}

/** A malformed question is dropped, so that it counts towards the retry and spares the rest. */
const passageReply = api.passageReply.extend({
  questions: z
    .array(z.unknown())
    .transform(all => all.flatMap(one => question.safeParse(one).data ?? [])),
});

export const httpBackend: Backend = {
  health: (_, call) => send('health', undefined, api.healthReply, call),
  translate: (request, call) =>
    send('translate', request, api.translateReply, call),
  word: (request, call) => send('word', request, api.wordReply, call),
  tokens: (request, call) => send('tokens', request, api.tokensReply, call),
  ocr: ({ image, lang }, call) =>
    send('ocr', formWith('image', image, lang), api.ocrReply, call),
  transcribe: ({ audio, lang }, call) =>
    send(
      'transcribe',
      formWith('audio', audio, lang),
      api.transcribeReply,
      call,
    ),
  chat: (request, call) => send('chat', request, api.chatReply, call),
  passage: (request, call) => send('passage', request, passageReply, call),
};
