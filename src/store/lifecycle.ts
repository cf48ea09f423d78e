import { defaultSettings } from '../settings/defaults';
import { RECORD_KINDS } from '../types/records';
import { failAbandonedMessages } from './conversations';
import { resumePhrasebook } from './phrasebook';
import { loadRecords, saveRecords } from './records';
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

/** Takes up again what a lost connection, or a spell in the background, cut off. */
const reconnect = (): AppThunk => (dispatch, getState) => {
  const { isStarted, isOnline } = getState().status;
  if (isStarted && isOnline) {
    dispatch(followEngines());
    dispatch(resumePhrasebook());
  }
};

/** Starts the app, and gives the function that stops it. */
export const startApp =
  (): AppThunk<() => void> =>
  (dispatch, _, { connectivity, clearTemporaryFiles, tasks }) => {
    const stopWatching = connectivity.watch(isOnline => {
      dispatch(statusChanged({ isOnline }));
      dispatch(reconnect());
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

/** While the app was away, a voice may have been installed, or space freed for a write that failed. */
export const foregroundChanged =
  (isForeground: boolean): AppThunk =>
  dispatch => {
    dispatch(statusChanged({ isForeground }));
    if (isForeground) {
      dispatch(refreshVoices());
      dispatch(saveRecords({}));
      dispatch(reconnect());
    }
  };
