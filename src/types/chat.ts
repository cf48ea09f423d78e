import * as z from 'zod';
import { moment, recordId } from './fields';

export const conversationSchema = z.object({
  id: recordId,
  title: z.string(),
  /** The text that the chat was opened about. */
  about: z.string().optional(),
  createdAt: moment,
  updatedAt: moment,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const messageSchema = z.object({
  id: recordId,
  conversationId: recordId,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
  createdAt: moment,
});
export type Message = z.infer<typeof messageSchema>;
