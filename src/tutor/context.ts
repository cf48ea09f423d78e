import type { ChatMessage } from '@wayword/contract/api';
import { LIMITS } from '@wayword/contract/limits';
import { startOf } from '../text/fit';
import type { Message } from '../types/chat';

/** What the tutor is told of a chat: its last messages that did not fail. */
export const contextOf = (messages: Message[]): ChatMessage[] =>
  messages
    .filter(message => message.status !== 'failed')
    .slice(-LIMITS.chatMessages)
    .map(({ role, text }) => ({
      role,
      text: startOf(text, LIMITS.tutorMessage),
    }));

/** Now, or just after `last` if the clock is not past it, so that a chat keeps its order. */
export const momentAfter = (last: Message | undefined) =>
  new Date(
    Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0),
  ).toISOString();
