import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  AUTO,
  type LanguageCode,
  type SourceCode,
} from '@wayword/contract/languages';
import { outcomeChanged } from './translate';

export interface Review {
  name: 'review';
  text: string;
  hasUnreadLines: boolean;
  /** The record that later translations of this photo update. */
  recordId?: string;
  hasUntranslatedEdit?: boolean;
}

type Step =
  | { name: 'aiming' }
  | { name: 'reading'; still?: string }
  | { name: 'noText'; hasUnreadLines: boolean }
  | Review;

export interface ScanState {
  camera: 'unasked' | 'asking' | 'granted' | 'denied' | 'unavailable';
  flash: boolean;
  source: SourceCode;
  /** Until one is picked, it follows "I speak". */
  target?: LanguageCode;
  step: Step;
}

const initialState: ScanState = {
  camera: 'unasked',
  flash: false,
  source: AUTO,
  step: { name: 'aiming' },
};

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanChanged: (state, { payload }: PayloadAction<Partial<ScanState>>) => ({
      ...state,
      ...payload,
    }),
    scanTextEdited({ step }, { payload }: PayloadAction<string>) {
      if (step.name === 'review') {
        step.text = payload;
        step.hasUntranslatedEdit = payload.trim() !== '';
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(outcomeChanged, ({ step }, { payload }) => {
      if (
        step.name === 'review' &&
        payload.surface === 'scan' &&
        payload.outcome?.status === 'done'
      ) {
        step.recordId = payload.outcome.result.id;
        step.hasUntranslatedEdit = false;
      }
    }),
});

export const { scanChanged, scanTextEdited } = scanSlice.actions;
