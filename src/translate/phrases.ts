import type { WordReply } from '@wayword/contract/api';
import { foldCase } from '@wayword/contract/fold';
import { writesSpaces } from '@wayword/contract/scripts';
import type { CardContent } from '../types/card';
import type { Phrase, Translation } from '../types/translation';

/** Where no spaces are written, a longer run is a phrase. */
const UNSPACED_WORD = /^[\p{L}\p{M}]{1,6}$/u;
/** Persian writes an invisible joiner inside words, and Catalan a dot. */
export const SPACED_WORD = /^\p{L}[\p{L}\p{M}\p{Cf}·'’-]{0,60}$/u;

export const isSingleWord = ({ sourceText, sourceLang }: Phrase) =>
  (writesSpaces(sourceLang) ? SPACED_WORD : UNSPACED_WORD).test(sourceText);

/** A word's meanings besides the one already shown. */
export function otherMeanings(
  { translatedText, targetLang }: Phrase,
  { translation, alternatives = [] }: WordReply,
) {
  const meanings = new Map(
    [translation, ...alternatives].map(meaning => [
      foldCase(meaning, targetLang),
      meaning,
    ]),
  );
  meanings.delete(foldCase(translatedText, targetLang));
  return [...meanings.values()];
}

export const cardOf = (phrase: Phrase): CardContent => ({
  front: phrase.sourceText,
  back: phrase.translatedText,
  frontReading: phrase.sourceReading,
  backReading: phrase.reading,
  sourceLang: phrase.sourceLang,
  targetLang: phrase.targetLang,
});

/** A text with its translation, as the subject of a chat. */
export const aboutText = (text: string, translation: string) =>
  `${text} (${translation})`;

/** A phrasebook's phrase as a result. It keeps its id, so that it is starred only once. */
export const asTranslation = (
  phrase: Phrase & { id: string },
): Translation => ({
  origin: 'text',
  isFavourite: false,
  inHistory: false,
  createdAt: new Date().toISOString(),
  ...phrase,
});
