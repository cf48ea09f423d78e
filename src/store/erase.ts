import { RECORD_KINDS } from '../types/records';
import { loadRecords } from './records';
import { dataErased } from './reducer';
import { followEngines } from './server';
import { changeSettings } from './settings';
import { statusChanged } from './slices/status';
import { showToast } from './slices/toast';
import type { AppThunk } from './types';

/** Deletes every record, recent language, temporary file and reply under way. Settings stay. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, tasks, clearTemporaryFiles }) => {
    // A load that ended later would bring its records back.
    await dispatch(loadRecords(...RECORD_KINDS));
    tasks.cancelAll();
    // Cancelled work may save what it has so far; let it, so that that is erased too.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    dispatch(dataErased());
    try {
      await Promise.all([storage.erase(), clearTemporaryFiles()]);
      dispatch(statusChanged({ storageProblem: undefined }));
      dispatch(showToast({ message: 'All data deleted' }));
      dispatch(changeSettings({ recentLanguages: [] }));
    } catch {
      const isNewer = getState().status.storageProblem === 'newer';
      dispatch(
        showToast({
          message: "Couldn't delete everything",
          detail: `${isNewer ? 'Update' : 'Restart'} Wayword and try again.`,
        }),
      );
    }
    dispatch(followEngines());
  };
