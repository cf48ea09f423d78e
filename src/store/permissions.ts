import { scanChanged } from './slices/scan';
import { showToast } from './slices/toast';
import type { AppThunk } from './types';

/** Asks for the camera the first time. After that it only looks, since the settings may have changed. */
export const checkCamera =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { permissions }) => {
    const { camera } = getState().scan;
    if (camera === 'asking') {
      return;
    }
    if (camera === 'unasked') {
      dispatch(scanChanged({ camera: 'asking' }));
    }
    const answer =
      camera === 'unasked'
        ? permissions.request('camera')
        : permissions.isGranted('camera');
    const isGranted = await answer.catch(() => false);
    dispatch(scanChanged({ camera: isGranted ? 'granted' : 'denied' }));
  };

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
