import uuid from 'react-native-uuid';
import { latestFirst } from '../types/fields';
import type { RecordChange, RecordKind } from '../types/records';
import { kindsIn, recordsChanged, type RecordTable } from './slices/records';
import { showToast } from './slices/toast';
import type { AppThunk, RootState } from './types';

const NOT_LOADED = new Map<string, never>();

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
    } catch {
      dispatch(
        showToast({
          message: "Couldn't save to this phone",
          detail: 'Free some space, then retry before you close Wayword.',
          // Storage holds on to what it failed to write, so any write retries it.
          action: { label: 'Retry', change: {} },
        }),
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
    dispatch(recordsChanged(change));
    return dispatch(watchWrite(storage.save(change)));
  };

/** The change that would take `change` back. */
export function selectUndo(
  state: RootState,
  change: RecordChange,
): RecordChange {
  const undo = { put: {}, remove: {} };
  for (const kind of kindsIn(change)) {
    const table = selectTable(state, kind);
    const ids = [
      ...(change.put?.[kind] ?? []).map(record => record.id),
      ...(change.remove?.[kind] ?? []),
    ];
    Object.assign(undo.put, { [kind]: ids.flatMap(id => table.get(id) ?? []) });
    Object.assign(undo.remove, { [kind]: ids.filter(id => !table.has(id)) });
  }
  return undo;
}

export const saveWithUndo =
  (message: string, change: RecordChange): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    dispatch(
      showToast({
        message,
        action: { label: 'Undo', change: selectUndo(getState(), change) },
      }),
    );
    return dispatch(saveRecords(change));
  };
