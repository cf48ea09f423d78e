import { token } from '@wayword/contract/fields';
import * as z from 'zod';
import { languagePair, moment, recordId } from './fields';

/** A text in two languages, wherever it came from. */
export const phraseSchema = languagePair.extend({
  sourceText: z.string(),
  translatedText: z.string(),
  sourceReading: z.string().optional(),
  reading: z.string().optional(),
  /** The translated text's words. */
  tokens: z.array(token).optional(),
  /** A single word's other meanings. */
  meanings: z.array(z.string()).optional(),
});
export type Phrase = z.infer<typeof phraseSchema>;

/** Favourites and History are two flags on one record, which goes when both are off. */
export const translationSchema = phraseSchema.extend({
  id: recordId,
  origin: z.enum(['text', 'voice', 'scan']),
  isFavourite: z.boolean(),
  inHistory: z.boolean(),
  createdAt: moment,
});
export type Translation = z.infer<typeof translationSchema>;
export type Origin = Translation['origin'];
