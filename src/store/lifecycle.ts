import { defaultSettings } from '../settings/defaults';
import { RECORD_KINDS } from '../types/records';
import { failAbandonedMessages } from './conversations';
import { resumePhrasebook } from './phrasebook';
import { loadRecords } from './records';
import { followEngines } from './server';
import { settingsChanged } from './slices/settings';
import { statusChanged } from './slices/status';
import { refreshVoices } from './speech';
import type { AppThunk } from './types';

/** Only the settings stand before the first screen; records follow behind it. */
const openStorage =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { storage, deviceLocale }) => {
    dispatch(
      settingsChanged({
        ...defaultSettings(deviceLocale),
        ...(await storage.open()),
      }),
    );
    dispatch(statusChanged({ isStarted: true }));
    dispatch(followEngines());
    for (const kind of RECORD_KINDS) {
      await dispatch(loadRecords(kind));
    }
    dispatch(failAbandonedMessages());
  };

/** Starts the app, and gives the function that stops it. */
export const startApp =
  (): AppThunk<() => void> =>
  (dispatch, getState, { connectivity, clearTemporaryFiles, tasks }) => {
    const stopWatching = connectivity.watch(isOnline => {
      dispatch(statusChanged({ isOnline }));
      if (isOnline && getState().status.isStarted) {
        dispatch(followEngines());
        dispatch(resumePhrasebook());
      }
    });
    dispatch(openStorage());
    dispatch(refreshVoices());
    // A closed app may have left a photo or a recording; the next start tries again.
    clearTemporaryFiles().catch(() => {});
    return () => {
      stopWatching();
      tasks.cancelAll();
    };
  };

/** Voices may have been installed, and models downloaded, while the app was away. */
export const foregroundChanged =
  (isForeground: boolean): AppThunk =>
  (dispatch, getState) => {
    dispatch(statusChanged({ isForeground }));
    if (isForeground && getState().status.isStarted) {
      dispatch(refreshVoices());
      dispatch(followEngines());
    }
  };
