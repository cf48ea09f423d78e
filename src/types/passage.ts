import { languageCode, level, question, token } from '@wayword/contract/fields';
import * as z from 'zod';
import { moment, recordId } from './fields';

export const passageSchema = z.object({
  id: recordId,
  lang: languageCode,
  level,
  topic: z.string().optional(),
  body: z.string(),
  tokens: z.array(token),
  createdAt: moment,
});
export type Passage = z.infer<typeof passageSchema>;

export const questionSchema = question.extend({
  id: recordId,
  passageId: recordId,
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
