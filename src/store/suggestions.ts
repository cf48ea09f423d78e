import { createSelector } from '@reduxjs/toolkit';
import { AUTO } from '@wayword/contract/languages';
import { search, type SearchIndex } from '../text/search';
import type { SavedPhrase } from '../types/phrasebook';
import type { Translation } from '../types/translation';
import { indexPhrases, selectTranslationIndex } from './history';
import { selectTable } from './records';
import type { RootState } from './types';

const MOST = 3;
const WORTH_SEARCHING = /\S\S|\p{Script=Han}/u;

const selectKnownForPair = createSelector(
  selectTranslationIndex,
  (state: RootState) => selectTable(state, 'phrases'),
  (state: RootState) => state.settings.source,
  (state: RootState) => state.settings.target,
  (
    translations,
    phrases,
    source,
    target,
  ): SearchIndex<SavedPhrase | Translation> =>
    [...translations, ...indexPhrases([...phrases.values()])].filter(
      ({ item }) =>
        item.targetLang === target &&
        (source === AUTO || item.sourceLang === source),
    ),
);

/** What the phone already knows that matches the text being typed. */
export const selectSuggestions = createSelector(
  selectKnownForPair,
  (state: RootState) => state.translate.draft,
  (known, draft) => {
    const distinct: (SavedPhrase | Translation)[] = [];
    for (const match of WORTH_SEARCHING.test(draft)
      ? search(known, draft)
      : []) {
      if (distinct.length === MOST) {
        break;
      }
      if (!distinct.some(other => other.sourceText === match.sourceText)) {
        distinct.push(match);
      }
    }
    return distinct;
  },
);
