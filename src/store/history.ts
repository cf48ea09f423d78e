import { createSelector } from '@reduxjs/toolkit';
import { searchIndexer } from '../text/search';
import { isRepeat, takeOffList, type SavedList } from '../translate/history';
import type { Origin, Phrase, Translation } from '../types/translation';
import {
  newestFirst,
  newRecord,
  saveRecords,
  saveWithUndo,
  selectTable,
} from './records';
import { noteLanguagesUsed } from './settings';
import type { AppThunk, RootState } from './types';

const selectTranslations = createSelector(
  (state: RootState) => selectTable(state, 'translations'),
  table => [...table.values()].sort(newestFirst),
);

export const indexPhrases = searchIndexer<Phrase>(phrase => [
  phrase.sourceText,
  phrase.translatedText,
  phrase.sourceReading,
  phrase.reading,
]);

/** Every translation, newest first. */
export const selectTranslationIndex = createSelector(selectTranslations, all =>
  indexPhrases(all),
);

export const selectHistory = createSelector(selectTranslations, all =>
  all.filter(record => record.inHistory),
);

export const selectIsFavourite = (state: RootState, id: string) =>
  selectTable(state, 'translations').get(id)?.isFavourite ?? false;

/** The side of the latest translation that is not in the user's own language. */
export function selectLatestForeignText(state: RootState) {
  // With History off, a result is only on screen.
  const shown = Object.values(state.translate.outcomes).flatMap(outcome =>
    outcome?.status === 'done' ? outcome.result : [],
  );
  const [latest] = [...shown, ...selectHistory(state).slice(0, 1)].sort(
    newestFirst,
  );
  return latest?.targetLang === state.settings.nativeLang
    ? latest.sourceText
    : latest?.translatedText;
}

/** Makes a fresh result into a record, and keeps it if History is on. */
export const recordTranslation =
  (phrase: Phrase, origin: Origin, replaces?: string): AppThunk<Translation> =>
  (dispatch, getState) => {
    const state = getState();
    const fresh = {
      ...phrase,
      ...newRecord(),
      origin,
      isFavourite: false,
      inHistory: state.settings.historyEnabled,
    };
    // With History off, only a favourite is brought up to date.
    const earlier = selectTranslations(state).find(
      record =>
        (fresh.inHistory || record.isFavourite) &&
        (record.id === replaces || isRepeat(record, fresh)),
    );
    const record = earlier
      ? {
          ...fresh,
          id: earlier.id,
          isFavourite: earlier.isFavourite,
          inHistory: earlier.inHistory || fresh.inHistory,
        }
      : fresh;
    if (record.inHistory || record.isFavourite) {
      dispatch(saveRecords({ put: { translations: [record] } }));
    }
    dispatch(noteLanguagesUsed(phrase.targetLang, phrase.sourceLang));
    return record;
  };

/** Starring a result that was never saved saves it. */
export const toggleFavourite =
  (translation: Translation): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const record = selectTable(state, 'translations').get(translation.id) ?? {
      ...translation,
      isFavourite: false,
      inHistory: state.settings.historyEnabled,
    };
    dispatch(
      saveRecords(
        record.isFavourite
          ? takeOffList([record], 'isFavourite')
          : { put: { translations: [{ ...record, isFavourite: true }] } },
      ),
    );
  };

export const removeFromList = (record: Translation, list: SavedList) =>
  saveWithUndo(
    list === 'isFavourite' ? 'Removed from Favourites' : 'Removed from History',
    takeOffList([record], list),
  );

export const clearHistory = (): AppThunk => (dispatch, getState) => {
  dispatch(saveRecords(takeOffList(selectHistory(getState()), 'inHistory')));
};
