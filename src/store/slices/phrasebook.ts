import { createSlice } from '@reduxjs/toolkit';

export const phrasebookSlice = createSlice({
  name: 'phrasebook',
  initialState: {},
  reducers: {},
});
