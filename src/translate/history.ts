import type { RecordChange } from '../types/records';
import type { Translation } from '../types/translation';

const REPEAT_WINDOW_MS = 10_000;

export type SavedList = 'isFavourite' | 'inHistory';

/** Whether `next` only repeats `earlier`, and so updates it. */
export const isRepeat = (earlier: Translation, next: Translation) =>
  earlier.sourceText === next.sourceText &&
  earlier.sourceLang === next.sourceLang &&
  earlier.targetLang === next.targetLang &&
  Math.abs(Date.parse(next.createdAt) - Date.parse(earlier.createdAt)) <=
    REPEAT_WINDOW_MS;

/** Takes records off one list, and deletes those that are then on neither. */
export function takeOffList(
  records: Translation[],
  list: SavedList,
): RecordChange {
  const changed = records.map(record => ({ ...record, [list]: false }));
  const isListed = (record: Translation) =>
    record.isFavourite || record.inHistory;
  return {
    put: { translations: changed.filter(isListed) },
    remove: {
      translations: changed
        .filter(record => !isListed(record))
        .map(record => record.id),
    },
  };
}
