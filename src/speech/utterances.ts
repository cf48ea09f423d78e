import type { LanguageCode } from '@wayword/contract/languages';
import { splitIntoChunks } from '../translate/chunks';

/** Android's engines refuse a text of this length. */
const TOO_LONG = 4000;

/** A text in pieces that can each be spoken. Most stay whole, which spares them the pauses. */
export const utterancesOf = (text: string, lang: LanguageCode) =>
  text.length < TOO_LONG
    ? [text]
    : splitIntoChunks(text, lang).map(chunk => chunk.text);
