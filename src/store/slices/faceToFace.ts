import { createSlice } from '@reduxjs/toolkit';

export const faceToFaceSlice = createSlice({
  name: 'faceToFace',
  initialState: {},
  reducers: {},
});
