import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The replies being written, by conversation. Each is stored only once it ends. */
const initialState: { replies: Partial<Record<string, string>> } = {
  replies: {},
};

export const tutorSlice = createSlice({
  name: 'tutor',
  initialState,
  reducers: {
    replyChanged(
      state,
      { payload }: PayloadAction<{ conversationId: string; text?: string }>,
    ) {
      state.replies[payload.conversationId] = payload.text;
    },
  },
});

export const { replyChanged } = tutorSlice.actions;
