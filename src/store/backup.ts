import { writeBackup, type Backup } from '../backup/backupFile';
import { mergeRecords } from '../backup/merge';
import { countLabel } from '../text/labels';
import { RECORD_KINDS, type RecordLists } from '../types/records';
import { failAbandonedMessages } from './conversations';
import { datedName, saveFile } from './files';
import { loadRecords, saveRecords, selectTable } from './records';
import { changeSettings } from './settings';
import { showToast } from './slices/toast';
import { clearOutcome } from './translation';
import type { AppThunk, RootState } from './types';

const selectAllRecords = (state: RootState): RecordLists =>
  Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, [...selectTable(state, kind).values()]]),
  );

export const backUp =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    await dispatch(loadRecords(...RECORD_KINDS));
    const state = getState();
    const { storageProblem } = state.status;
    if (storageProblem && storageProblem !== 'damaged') {
      dispatch(
        showToast({
          message: "Couldn't back up",
          detail: "Your data hasn't been read, so it would be left out.",
        }),
      );
      return;
    }
    const file = {
      name: datedName('backup', 'json'),
      mimeType: 'application/json',
      text: writeBackup(selectAllRecords(state), state.settings),
    };
    await dispatch(saveFile(file, 'Backup saved'));
  };

/** Merges a backup in with one write, and tells whether that went through. */
export const restore =
  (backup: Backup, withSettings: boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    await dispatch(loadRecords(...RECORD_KINDS));
    const put = mergeRecords(selectAllRecords(getState()), backup.records);
    const isSaved =
      (await dispatch(saveRecords({ put }))) &&
      (!withSettings || (await dispatch(changeSettings(backup.settings))));
    dispatch(failAbandonedMessages());
    if (withSettings) {
      // The pair above it may have changed.
      dispatch(clearOutcome('translate'));
    }
    if (isSaved) {
      const { length } = Object.values(put).flat();
      const detail = length
        ? `${countLabel(length, 'item')} added or brought up to date.`
        : 'Everything in it was already here.';
      dispatch(showToast({ message: 'Backup restored', detail }));
    }
    return isSaved;
  };
