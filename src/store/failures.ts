import { NEEDS_CONNECTION } from '../constants/messages';
import {
  BackendError,
  failedWith,
  type FailureCode,
} from '../services/backend/BackendError';
import { followEngines } from './server';
import { showToast, type Toast } from './slices/toast';
import type { AppThunk } from './types';

const BUSY = 'Service busy, try again';
const HEADLINES: Partial<Record<FailureCode, string>> = {
  offline: NEEDS_CONNECTION,
  daily_limit: 'Daily translation limit reached',
};

/** `otherwise` is for an error that did not come from a call. */
export function describeFailure(
  error: unknown,
  otherwise: Toast = { message: BUSY },
): Toast {
  if (!(error instanceof BackendError)) {
    return otherwise;
  }
  return {
    message: HEADLINES[error.code] ?? BUSY,
    detail: error.message || undefined,
  };
}

/** Toasts a failure, unless the app itself cancelled the call. */
export const reportFailure =
  (error: unknown, otherwise?: Toast): AppThunk =>
  dispatch => {
    if (!failedWith(error, 'cancelled')) {
      dispatch(
        showToast({ ...describeFailure(error, otherwise), isFailure: true }),
      );
    }
    if (failedWith(error, 'not_ready')) {
      dispatch(followEngines());
    }
  };
