import { setImmediate as nextCycle } from 'node:timers/promises';
import type { ChatReply, ChatRequest } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import type { CallContext } from '@wayword/contract/stream';
import { sumBy } from 'es-toolkit';
import type { Generator, Turn, WithEngine } from '../../engines/types';
import { createLoopGuard } from '../tutor/loopGuard';
import { writeUntil } from '../tutor/writeUntil';
import { chatPrompt } from './prompt';

export const MAX_REPLY_TOKENS = 512;
const TRIES = 2;
/** In characters. More could not fit, and counting its tokens would hold up every other request. */
const LONGEST_HISTORY = 24_000;

/** Drops the oldest messages until the rest fit beside the instruction and `about`. */
async function fittingPrompt(generator: Generator, request: ChatRequest) {
  for (const oldest of request.messages.keys()) {
    const messages = request.messages.slice(oldest);
    if (sumBy(messages, ({ text }) => text.length) > LONGEST_HISTORY) {
      continue;
    }
    const prompt = chatPrompt({ ...request, messages });
    if (await generator.fits(prompt, MAX_REPLY_TOKENS)) {
      return prompt;
    }
    await nextCycle();
  }
  throw new ApiError(
    'too_large',
    'The message and the text under discussion are too long for the tutor.',
  );
}

async function streamReply(
  generator: Generator,
  prompt: Turn[],
  { signal, onUpdate }: CallContext,
) {
  const inspect = createLoopGuard();
  let sent = '';
  // An update with no new text still tells the app that the tutor is at work.
  const sendUpTo = (reply: string) => {
    if (/[\p{L}\p{N}]/u.test(reply)) {
      onUpdate?.({ text: reply.trim().slice(sent.length) });
      sent = reply.trim();
    }
  };

  const { text, cutOff } = await writeUntil(
    generator,
    {
      prompt,
      instruction: prompt[0]?.text,
      maxTokens: MAX_REPLY_TOKENS,
      signal,
    },
    written => {
      const { settled, isLoop } = inspect(written);
      sendUpTo(settled);
      return isLoop;
    },
  );
  sendUpTo(cutOff ? `${sent} …` : text);
  return sent;
}

export async function chat(
  withEngine: WithEngine<Generator>,
  request: ChatRequest,
  context: CallContext,
): Promise<ChatReply> {
  if (request.messages.at(-1)?.role !== 'user') {
    throw new ApiError('bad_request', "The last message must be the user's.");
  }
  return withEngine(async generator => {
    const prompt = await fittingPrompt(generator, request);
    for (let tried = 0; tried < TRIES; tried++) {
      const reply = await streamReply(generator, prompt, context);
      if (reply) {
        return { reply };
      }
    }
    throw new ApiError('bad_model_output', 'The tutor gave an empty reply.');
  });
}
