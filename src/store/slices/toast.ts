import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordChange } from '../../types/records';

export interface Toast {
  message: string;
  /** A second line, for what the user can do. */
  detail?: string;
  /** A button that saves a change, such as Undo. */
  action?: { label: string; change: RecordChange };
  isFailure?: boolean;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_, { payload }: PayloadAction<Toast>) => payload,
    hideToast: () => null,
    /** A new attempt makes the last failure old news. */
    hideFailure: toast => (toast?.isFailure ? null : toast),
  },
});

export const { showToast, hideToast, hideFailure } = toastSlice.actions;
