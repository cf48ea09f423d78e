import { combineSlices, createAction, type Reducer } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '../types/records';
import { dictationSlice } from './slices/dictation';
import { faceToFaceSlice } from './slices/faceToFace';
import { lastImportSlice } from './slices/lastImport';
import { phrasebookSlice } from './slices/phrasebook';
import { recordsReducer } from './slices/records';
import { scanSlice } from './slices/scan';
import { settingsSlice } from './slices/settings';
import { statusSlice } from './slices/status';
import { studySlice } from './slices/study';
import { toastSlice } from './slices/toast';
import { translateSlice } from './slices/translate';
import { tutorSlice } from './slices/tutor';

const slices = combineSlices(
  { records: recordsReducer },
  dictationSlice,
  faceToFaceSlice,
  lastImportSlice,
  phrasebookSlice,
  scanSlice,
  settingsSlice,
  statusSlice,
  studySlice,
  toastSlice,
  translateSlice,
  tutorSlice,
);

export type RootState = ReturnType<typeof slices>;

export const dataErased = createAction('dataErased');

/** Erasing names what stays, so that no slice can keep the user's text by oversight. */
export const reducer: Reducer<RootState> = (state, action) =>
  state && dataErased.match(action)
    ? {
        ...slices(undefined, action),
        settings: state.settings,
        status: state.status,
        records: Object.fromEntries(
          RECORD_KINDS.map(kind => [kind, new Map()]),
        ),
      }
    : slices(state, action);
