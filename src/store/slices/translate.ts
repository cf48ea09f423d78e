import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TranslateRequest } from '@wayword/contract/api';
import type { TranslationProgress } from '../../translate/translateInChunks';
import type { Origin, Translation } from '../../types/translation';

/** The screens that each show a translation of their own. */
export type Surface = 'translate' | 'scan';

export interface TranslationJob extends Omit<TranslateRequest, 'likely'> {
  origin: Origin;
  /** The id of a record that the result updates. */
  replaces?: string;
}

export type Outcome =
  | {
      status: 'running' | 'incomplete';
      job: TranslationJob;
      progress: TranslationProgress;
    }
  | { status: 'alreadyInTarget'; job: TranslationJob }
  | { status: 'done'; result: Translation; wasDetected: boolean };

interface TranslateState {
  draft: string;
  outcomes: Partial<Record<Surface, Outcome>>;
}

const initialState: TranslateState = { draft: '', outcomes: {} };

export const translateSlice = createSlice({
  name: 'translate',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<string>) {
      state.draft = payload;
    },
    outcomeChanged(
      state,
      { payload }: PayloadAction<{ surface: Surface; outcome?: Outcome }>,
    ) {
      state.outcomes[payload.surface] = payload.outcome;
    },
  },
});

export const { draftChanged, outcomeChanged } = translateSlice.actions;
