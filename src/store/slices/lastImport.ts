import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of the cards imported last, so that that can be undone after its toast has gone. */
export const lastImportSlice = createSlice({
  name: 'lastImport',
  initialState: [] as string[],
  reducers: {
    importNoted: (_, { payload }: PayloadAction<string[]>) => payload,
  },
});

export const { importNoted } = lastImportSlice.actions;
