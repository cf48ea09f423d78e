import { wordReply } from '@wayword/contract/api';
import { languageCode, level, question, token } from '@wayword/contract/fields';
import * as z from 'zod';
import { moment, recordId } from './fields';

const lookUpSchema = z.object({
  word: z.string(),
  sentence: z.string().optional(),
  target: languageCode,
  reply: wordReply,
});

export const passageSchema = z.object({
  id: recordId,
  lang: languageCode,
  /** The user's own text has none. */
  level: level.optional(),
  topic: z.string().optional(),
  body: z.string(),
  tokens: z.array(token),
  /** The learner's words that it was asked to use. */
  ownWords: z.array(z.string()).default([]),
  /** Kept so that they work offline. */
  lookUps: z.array(lookUpSchema).default([]),
  createdAt: moment,
});
export type Passage = z.infer<typeof passageSchema>;

export const questionSchema = question.extend({
  id: recordId,
  passageId: recordId,
  position: z.int().min(0),
});
export type Question = z.infer<typeof questionSchema>;

export const attemptSchema = z.object({
  id: recordId,
  passageId: recordId,
  answers: z.array(z.int()),
  score: z.int().min(0),
  total: z.int().min(0),
  finishedAt: moment,
});
export type Attempt = z.infer<typeof attemptSchema>;
