import * as z from 'zod';
import { recordId } from './fields';
import { phraseSchema } from './translation';

/** A phrasebook's phrase, translated and kept for use with no connection. */
export const savedPhraseSchema = phraseSchema.extend({
  id: recordId,
  /** The phrase as the app lists it, from which both sides were translated. */
  english: z.string(),
});
export type SavedPhrase = z.infer<typeof savedPhraseSchema>;
