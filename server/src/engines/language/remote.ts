import { ApiError } from '@wayword/contract/errors';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import * as z from 'zod';
import type { Generated, Generation, Prompt } from '../types';
import { tooLongForModel } from './errors';
import type { LanguageModel } from './types';

export interface RemoteAddress {
  /** With or without the closing `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
}

/** The API can't count tokens. English takes about four bytes a token, and Chinese about three. */
const BYTES_PER_TOKEN = 3;

/**
 * Such servers read `<|im_end|>` or `[INST]` in a message as the model's own
 * markers. An invisible joiner after the bracket keeps them text.
 */
const MARKER_START = /<(?=[^\s<>]+>)|\[(?=\/?[A-Z_]{3,}\])/g;
const JOINER = '\u2060';
const asText = (text: string) => text.replace(MARKER_START, `$&${JOINER}`);

const streamEvent = z.object({
  choices: z.array(
    z.object({
      text: z.string().nullish(),
      delta: z.object({ content: z.string().nullish() }).nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

function requestBody(model: string, generation: Generation) {
  const { prompt, jsonSchema, repeatPenalty = 1 } = generation;
  const input =
    typeof prompt === 'string'
      ? { prompt: asText(prompt) }
      : {
          messages: prompt.map(({ role, text }) => ({
            role,
            content: asText(text),
          })),
          // No thinking aloud: the first is for llama.cpp and vLLM, the second for Ollama.
          chat_template_kwargs: { enable_thinking: false },
          reasoning_effort: 'none',
        };
  return {
    model,
    ...input,
    stream: true,
    max_tokens: generation.maxTokens,
    stop: generation.stop,
    temperature: generation.temperature ?? 0,
    top_p: generation.topP,
    top_k: generation.topK,
    seed: generation.seed,
    // llama.cpp's name for it, then vLLM's.
    repeat_penalty: repeatPenalty,
    repetition_penalty: repeatPenalty,
    response_format: jsonSchema && {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: jsonSchema },
    },
  };
}

/** The server's own words may quote the prompt, so they are never passed on. */
async function refusal(response: Response) {
  const { status } = response;
  const detail = await response.text();
  if (status === 413 || /context (size|length|window)/i.test(detail)) {
    return tooLongForModel();
  }
  if (status === 429 || status === 503) {
    return new ApiError('busy', 'The model server is busy. Try again shortly.');
  }
  const suspect = [401, 403].includes(status)
    ? 'its API key'
    : "its address, the model's name and its log";
  return new ApiError(
    'not_ready',
    `The model server answered ${status}. Check ${suspect}.`,
  );
}

async function complete(
  { url, model, apiKey }: RemoteAddress,
  generation: Generation,
): Promise<Generated> {
  const { prompt, signal, onText } = generation;
  const route = typeof prompt === 'string' ? 'completions' : 'chat/completions';
  const response = await fetch(
    `${url.replace(/(\/v1)?\/?$/, '')}/v1/${route}`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        // llama.cpp offers to keep the connection, then drops it under the next request.
        connection: 'close',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(requestBody(model, generation)),
      // The text goes to the address that the operator named, and nowhere else.
      redirect: 'error',
      signal,
    },
  );
  if (!response.ok || !response.body) {
    throw await refusal(response);
  }
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  let text = '';
  let ending: string | null | undefined;
  for await (const { data } of events) {
    signal.throwIfAborted();
    if (data !== '[DONE]') {
      const [choice] = streamEvent.parse(JSON.parse(data)).choices;
      const piece = (choice?.delta?.content ?? choice?.text)?.replaceAll(
        JOINER,
        '',
      );
      if (piece) {
        text += piece;
        onText?.(piece);
      }
      ending ||= choice?.finish_reason;
    }
  }
  if (ending !== 'stop' && ending !== 'length') {
    throw new Error('The reply has no end.');
  }
  return { text, cutOff: ending === 'length' };
}

/** A model behind the OpenAI-compatible API of vLLM, llama.cpp or Ollama. */
export const remoteModel = (address: RemoteAddress): LanguageModel => ({
  name: address.model,
  prepare:
    async () =>
    async ({ contextSize }) => {
      async function fits(prompt: Prompt, maxTokens: number) {
        const bytes = Buffer.byteLength(JSON.stringify(prompt));
        return bytes / BYTES_PER_TOKEN + maxTokens < contextSize;
      }
      return {
        fits,
        async generate(generation) {
          if (!(await fits(generation.prompt, generation.maxTokens))) {
            throw tooLongForModel();
          }
          return complete(address, generation).catch(error => {
            generation.signal.throwIfAborted();
            throw error instanceof ApiError
              ? error
              : new ApiError(
                  'not_ready',
                  'The model server could not be reached, or broke off its reply. Check that it is running.',
                );
          });
        },
        dispose: async () => {},
      };
    },
});
