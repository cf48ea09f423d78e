import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HealthReply } from '@wayword/contract/api';
import type { StorageProblem } from '../../services/storage/recordStorage';
import type { VoiceChoice } from '../../speech/voices';

/** What is known of the phone and the server. */
interface Status {
  isStarted: boolean;
  isOnline: boolean;
  isForeground: boolean;
  voices: VoiceChoice;
  /** The text being read aloud. */
  speaking?: string;
  storageProblem?: StorageProblem;
  engines?: HealthReply['engines'];
}

const initialState: Status = {
  isStarted: false,
  isOnline: true,
  isForeground: true,
  voices: {},
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, { payload }: PayloadAction<Partial<Status>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { statusChanged } = statusSlice.actions;
