import { cutToFit, joinToFit } from '@wayword/contract/chunks';
import type { LanguageCode } from '@wayword/contract/languages';
import { splitSentences } from '@wayword/contract/sentences';
import type { Segment } from '@wayword/contract/sentences';

/** Packs whole sentences into chunks that each fit one request. */
export const splitIntoChunks = (text: string, lang?: LanguageCode): Segment[] =>
  joinToFit(splitSentences(text, lang).flatMap(cutToFit));
