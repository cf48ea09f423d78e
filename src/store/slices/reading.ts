import { createSlice } from '@reduxjs/toolkit';

export const readingSlice = createSlice({
  name: 'reading',
  initialState: {},
  reducers: {},
});
