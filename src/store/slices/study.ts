import { createSlice } from '@reduxjs/toolkit';

export const studySlice = createSlice({
  name: 'study',
  initialState: {},
  reducers: {},
});
