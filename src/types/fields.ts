import { languageCode } from '@wayword/contract/fields';
import * as z from 'zod';

export const recordId = z.string().min(1).max(200);

/** UTC in ISO 8601, so that times sort as text. */
export const moment = z.iso.datetime();

export const languagePair = z.object({
  sourceLang: languageCode,
  targetLang: languageCode,
});
export type LanguagePair = z.infer<typeof languagePair>;
