import type * as z from 'zod';
import { recordId } from './fields';
import { phraseSchema } from './translation';

/** A phrasebook's phrase, translated and kept for use with no connection. */
export const savedPhraseSchema = phraseSchema.extend({ id: recordId });
export type SavedPhrase = z.infer<typeof savedPhraseSchema>;
