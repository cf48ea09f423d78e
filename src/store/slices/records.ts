import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  RECORD_KINDS,
  type RecordChange,
  type RecordKind,
  type RecordOf,
} from '../../types/records';

export type RecordTable<Kind extends RecordKind> = ReadonlyMap<
  string,
  RecordOf<Kind>
>;

/** A kind is absent until it has been read from storage. */
export type RecordsState = { [Kind in RecordKind]?: RecordTable<Kind> };

export const recordsChanged = createAction<RecordChange>('records/changed');

export const kindsIn = ({ put, remove }: RecordChange) =>
  RECORD_KINDS.filter(kind => put?.[kind] ?? remove?.[kind]);

/** Plain maps in place of a slice: drafting and freezing 20,000 records would slow every change. */
export function recordsReducer(
  state: RecordsState = {},
  action: UnknownAction,
): RecordsState {
  if (!recordsChanged.match(action)) {
    return state;
  }
  const { put, remove } = action.payload;
  const changed = kindsIn(action.payload).map(kind => {
    const table = new Map<string, RecordOf<RecordKind>>(state[kind]);
    put?.[kind]?.forEach(record => table.set(record.id, record));
    remove?.[kind]?.forEach(id => table.delete(id));
    return [kind, table];
  });
  return { ...state, ...Object.fromEntries(changed) };
}
