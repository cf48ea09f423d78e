import type * as z from 'zod';
import { cardSchema, reviewTallySchema } from './card';
import { conversationSchema, messageSchema } from './chat';
import { attemptSchema, passageSchema, questionSchema } from './passage';
import { savedPhraseSchema } from './phrasebook';
import { translationSchema } from './translation';

/** Of stored records and of backup files. Raise it only with a tested migration. */
export const FORMAT_VERSION = 1;

/** Every kind of record. Storage, backup and Delete all data follow this list. */
export const RECORD_SCHEMAS = {
  translations: translationSchema,
  phrases: savedPhraseSchema,
  cards: cardSchema,
  reviews: reviewTallySchema,
  conversations: conversationSchema,
  messages: messageSchema,
  passages: passageSchema,
  questions: questionSchema,
  attempts: attemptSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordOf<Kind extends RecordKind> = z.infer<
  (typeof RECORD_SCHEMAS)[Kind]
>;

export type RecordLists = { [Kind in RecordKind]?: RecordOf<Kind>[] };

/** Records to store and ids to delete, of any kinds. */
export interface RecordChange {
  put?: RecordLists;
  remove?: { [Kind in RecordKind]?: string[] };
}
