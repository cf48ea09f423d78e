import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Side } from './faceToFace';

export interface Dictation {
  /** Whose microphone button was pressed. */
  owner: 'composer' | Side;
  phase: 'starting' | 'listening' | 'transcribing';
  /** What has been recognised so far. */
  text: string;
  seconds: number;
  /** Loudness, from 0 to 1. */
  level: number;
}

interface DictationState {
  current?: Dictation;
  isDenied?: boolean;
}

export const dictationSlice = createSlice({
  name: 'dictation',
  initialState: {} as DictationState,
  reducers: {
    microphoneDenied: () => ({ isDenied: true }),
    dictationStarted: (_, { payload }: PayloadAction<Dictation['owner']>) => ({
      current: {
        owner: payload,
        phase: 'starting' as const,
        text: '',
        seconds: 0,
        level: 0,
      },
    }),
    dictationChanged(state, { payload }: PayloadAction<Partial<Dictation>>) {
      if (state.current) {
        Object.assign(state.current, payload);
      }
    },
    dictationEnded: () => ({}),
  },
});

export const {
  microphoneDenied,
  dictationStarted,
  dictationChanged,
  dictationEnded,
} = dictationSlice.actions;
