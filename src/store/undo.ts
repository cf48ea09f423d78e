import type { RecordChange, RecordKind } from '../types/records';
import { kindsIn, type RecordsState } from './slices/records';

const idsIn = ({ put, remove }: RecordChange, kind: RecordKind) => [
  ...(put?.[kind] ?? []).map(record => record.id),
  ...(remove?.[kind] ?? []),
];

/** The change that would take `change` back. */
export function undoOf(
  change: RecordChange,
  before: RecordsState,
): RecordChange {
  const undo = { put: {}, remove: {} };
  for (const kind of kindsIn(change)) {
    const table = before[kind];
    const ids = idsIn(change, kind);
    Object.assign(undo.put, {
      [kind]: ids.flatMap(id => table?.get(id) ?? []),
    });
    Object.assign(undo.remove, { [kind]: ids.filter(id => !table?.has(id)) });
  }
  return undo;
}

export const shareRecords = (a: RecordChange, b: RecordChange) =>
  kindsIn(b).some(kind => {
    const ids = new Set(idsIn(a, kind));
    return idsIn(b, kind).some(id => ids.has(id));
  });
