import * as z from 'zod';
import { languagePair, moment, recordId } from './fields';

const cardContent = languagePair.extend({
  front: z.string(),
  back: z.string(),
  frontReading: z.string().optional(),
  backReading: z.string().optional(),
  /** The sentence that the word was met in. */
  sentence: z.string().optional(),
  translationId: recordId.optional(),
});
/** What a card says, without its schedule. */
export type CardContent = z.infer<typeof cardContent>;

const schedule = z.object({
  ease: z.number().positive(),
  intervalDays: z.int().min(0),
  dueAt: moment,
  reviewCount: z.int().min(0),
  /** When it was last rated or started afresh, which tells a restore whose progress is newer. */
  scheduledAt: moment.optional(),
});
export type Schedule = z.infer<typeof schedule>;

export const cardSchema = cardContent.extend({
  ...schedule.shape,
  id: recordId,
  createdAt: moment,
  /** When its content last changed. */
  updatedAt: moment.optional(),
});
export type Card = z.infer<typeof cardSchema>;

/** One day's reviews; the id is the local date. */
export const reviewTallySchema = z.object({
  id: z.iso.date(),
  count: z.int().min(0),
});
export type ReviewTally = z.infer<typeof reviewTallySchema>;
