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

/** A sort order by one of a record's moments. */
export const earliestFirst =
  <Field extends string>(field: Field) =>
  (a: Record<Field, string>, b: Record<Field, string>) =>
    Number(a[field] > b[field]) - Number(a[field] < b[field]);

export const latestFirst =
  <Field extends string>(field: Field) =>
  (a: Record<Field, string>, b: Record<Field, string>) =>
    Number(a[field] < b[field]) - Number(a[field] > b[field]);
