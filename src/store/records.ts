import uuid from 'react-native-uuid';
import { WriteRefusal } from '../services/storage/recordStorage';
import { latestFirst } from '../types/fields';
import type { RecordChange, RecordKind } from '../types/records';
import { kindsIn, recordsChanged, type RecordTable } from './slices/records';
import { hideToast, showToast } from './slices/toast';
import type { AppThunk, RootState } from './types';
import { shareRecords, undoOf } from './undo';

const NOT_LOADED = new Map<string, never>();

const WRITE_FAILED = {
  message: "Couldn't save to this phone",
  detail: 'Free some space, then retry before you close Wayword.',
  // Storage holds on to what it failed to write, so any write retries it.
  action: { label: 'Retry', change: {} },
};
const WRITE_REFUSED = {
  message: WRITE_FAILED.message,
  detail: "Data that Wayword couldn't read is never written over.",
};

export const selectTable = <Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
): RecordTable<Kind> => state.records[kind] ?? NOT_LOADED;

export const selectIsLoaded = (state: RootState, ...kinds: RecordKind[]) =>
  kinds.every(kind => state.records[kind]);

/** What every new record starts with. */
export const newRecord = () => ({
  id: uuid.v4(),
  createdAt: new Date().toISOString(),
});

export const newestFirst = latestFirst('createdAt');

/** Records load behind the first screen. Await this before relying on having them all. */
export const loadRecords =
  (...kinds: RecordKind[]): AppThunk<Promise<unknown>> =>
  (dispatch, _, { storage, loads }) =>
    Promise.all(
      kinds.map(
        kind =>
          (loads[kind] ??= storage
            .readAll(kind)
            .then(records =>
              dispatch(recordsChanged({ put: { [kind]: records } })),
            )),
      ),
    );

/** Shows a failed write, and tells whether it went through. */
export const watchWrite =
  (write: Promise<void>): AppThunk<Promise<boolean>> =>
  async dispatch => {
    try {
      await write;
      return true;
    } catch (error) {
      dispatch(
        showToast(error instanceof WriteRefusal ? WRITE_REFUSED : WRITE_FAILED),
      );
      return false;
    }
  };

/** The one way to change records: on screen at once, then in storage. */
export const saveRecords =
  (change: RecordChange): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { storage }) => {
    if (!selectIsLoaded(getState(), ...kindsIn(change))) {
      await dispatch(loadRecords(...kindsIn(change)));
    }
    // The Undo on offer would now wipe this change out too.
    if (shareRecords(getState().toast?.action?.change ?? {}, change)) {
      dispatch(hideToast());
    }
    dispatch(recordsChanged(change));
    return dispatch(watchWrite(storage.save(change)));
  };

/** The kinds in `change` must be loaded. */
export const saveWithUndo =
  (message: string, change: RecordChange): AppThunk =>
  (dispatch, getState) => {
    const undo = undoOf(change, getState().records);
    dispatch(saveRecords(change));
    dispatch(showToast({ message, action: { label: 'Undo', change: undo } }));
  };
