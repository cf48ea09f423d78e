import { useAppSelector } from '../store/hooks';
import type { Dictation } from '../store/slices/dictation';

/** The words recognised so far, or nothing unless `owner` is dictating. */
export const useHeardText = (owner: Dictation['owner']) =>
  useAppSelector(({ dictation: { current } }) =>
    current?.owner === owner ? current.text : undefined,
  );
