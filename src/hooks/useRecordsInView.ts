import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectTable } from '../store/records';
import type { RecordKind } from '../types/records';

/**
 * Every record of a kind, held still while the screen is covered or `isPaused`.
 * Otherwise each rating would have the screens under Study recount every card.
 */
export function useRecordsInView<Kind extends RecordKind>(
  kind: Kind,
  isPaused = false,
) {
  const isHeld = !useIsFocused() || isPaused;
  const table = useAppSelector(
    state => selectTable(state, kind),
    (before, after) => isHeld || before === after,
  );
  return useMemo(() => [...table.values()], [table]);
}
