import { createSelector } from '@reduxjs/toolkit';
import type { LanguageCode } from '@wayword/contract/languages';
import { PHRASES } from '../phrasebook/situations';
import { failedWith } from '../services/backend/BackendError';
import { countLabel } from '../text/labels';
import { reportFailure } from './failures';
import { loadRecords, saveRecords, saveWithUndo, selectTable } from './records';
import { selectOtherLanguage } from './settings';
import { savingChanged } from './slices/phrasebook';
import { hideFailure, showToast } from './slices/toast';
import { translateText } from './translation';
import type { AppThunk, RootState } from './types';

const TASK = 'phrasebook';
/** The server translates phrases that arrive together as one batch. */
const AT_ONCE = 4;

/** The saved phrases for a destination's language, by their English. */
export const selectPhrasebook = createSelector(
  (state: RootState) => selectTable(state, 'phrases'),
  (_: RootState, target: LanguageCode) => target,
  (table, target) =>
    new Map(
      [...table.values()]
        .filter(phrase => phrase.targetLang === target)
        .map(phrase => [phrase.english, phrase]),
    ),
);

/** The phrasebook to open first: one that is saved, if there is one, and the nearest to the pair in use. */
export function selectLikelyDestination(state: RootState) {
  const { target, source, nativeLang } = state.settings;
  const saved = [...selectTable(state, 'phrases').values()].map(
    phrase => phrase.targetLang,
  );
  const inUse =
    target === nativeLang ? selectOtherLanguage(state, nativeLang) : target;
  return (
    saved.find(code => code === target || code === source) ?? saved[0] ?? inUse
  );
}

/** A user who does not speak English gets the phrase in their own language too. */
const savePhrase =
  (
    english: string,
    target: LanguageCode,
    signal: AbortSignal,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const own = selectOtherLanguage(getState(), target);
    const into = (lang: LanguageCode) =>
      lang === 'en'
        ? undefined
        : dispatch(
            translateText(
              { text: english, source: 'en', target: lang },
              { signal },
            ),
          );
    const [mine, theirs] = [await into(own), await into(target)];
    const phrase = {
      translatedText: english,
      ...theirs,
      // The same on every phone, so that no Undo or backup can double a phrase.
      id: `${target}:${english}`,
      english,
      sourceText: mine?.translatedText ?? english,
      sourceLang: own,
      targetLang: target,
    };
    return dispatch(saveRecords({ put: { phrases: [phrase] } }));
  };

/** Translates and stores the phrases that are not saved yet, so it also resumes. */
export const savePhrasebook =
  (
    target: LanguageCode,
    { isUnprompted = false } = {},
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tasks }) => {
    const signal = tasks.begin(TASK);
    dispatch(hideFailure());
    dispatch(savingChanged({ target, isCutOff: false }));
    await dispatch(loadRecords('phrases'));
    const missing = () =>
      PHRASES.filter(
        ({ english }) => !selectPhrasebook(getState(), target).has(english),
      );
    const waiting = missing();
    // Each write takes along any that failed before it, so the last one tells.
    let isStored = true;
    const work = async () => {
      for (let next = waiting.shift(); next; next = waiting.shift()) {
        try {
          isStored = await dispatch(savePhrase(next.english, target, signal));
        } catch (error) {
          // A phrase that the model can't manage must not hold up the rest.
          if (!failedWith(error, 'bad_model_output')) {
            throw error;
          }
        }
      }
    };
    try {
      await Promise.all(Array.from({ length: AT_ONCE }, work));
      if (signal.aborted) {
        return;
      }
      dispatch(savingChanged(null));
      if (isStored) {
        const left = missing().length;
        const message = left
          ? `${countLabel(left, 'phrase')} couldn't be translated`
          : 'Phrasebook saved';
        dispatch(showToast({ message }));
      }
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      tasks.cancel(TASK);
      dispatch(savingChanged({ target, isCutOff: true }));
      if (!isUnprompted) {
        dispatch(reportFailure(error));
      }
    }
  };

export const resumePhrasebook = (): AppThunk => (dispatch, getState) => {
  const saving = getState().phrasebook;
  if (saving?.isCutOff) {
    dispatch(savePhrasebook(saving.target, { isUnprompted: true }));
  }
};

export const pausePhrasebook =
  (): AppThunk =>
  (dispatch, _, { tasks }) => {
    tasks.cancel(TASK);
    dispatch(savingChanged(null));
  };

export const deletePhrasebook =
  (target: LanguageCode): AppThunk =>
  (dispatch, getState) => {
    if (getState().phrasebook?.target === target) {
      dispatch(pausePhrasebook());
    }
    const phrases = [...selectPhrasebook(getState(), target).values()].map(
      phrase => phrase.id,
    );
    dispatch(saveWithUndo('Phrasebook deleted', { remove: { phrases } }));
  };
