import { showToast } from './slices/toast';
import type { AppThunk } from './types';

export const openPhoneSettings =
  (): AppThunk =>
  (dispatch, _, { permissions }) => {
    permissions.openSettings().catch(() =>
      dispatch(
        showToast({
          message: "Couldn't open the settings",
          detail: "Find Wayword's permissions there yourself, then come back.",
        }),
      ),
    );
  };
