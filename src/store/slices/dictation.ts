import { createSlice } from '@reduxjs/toolkit';

export const dictationSlice = createSlice({
  name: 'dictation',
  initialState: {},
  reducers: {},
});
