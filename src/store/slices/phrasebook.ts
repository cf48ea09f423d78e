import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguageCode } from '@wayword/contract/languages';

/** The phrasebook that is being saved, or whose saving was cut off. */
type Saving = { target: LanguageCode; isCutOff: boolean } | null;

export const phrasebookSlice = createSlice({
  name: 'phrasebook',
  initialState: null as Saving,
  reducers: {
    savingChanged: (_, { payload }: PayloadAction<Saving>) => payload,
  },
});

export const { savingChanged } = phrasebookSlice.actions;
