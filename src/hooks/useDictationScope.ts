import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { cancelDictation } from '../store/dictation';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';
import { useSetting } from './useSetting';

/** Android's permission prompt also sends the app to the background, but comes before any dictation. */
const selectIsAbandoned = ({ status, dictation }: RootState) =>
  !status.isForeground &&
  (dictation.current
    ? dictation.current.phase !== 'transcribing'
    : !!dictation.isDenied);

/** Cancels dictation when the screen or the app is left, or the language changes under it. */
export function useDictationScope() {
  const dispatch = useAppDispatch();
  const isAbandoned = useAppSelector(selectIsAbandoned);
  const isFocused = useIsFocused();
  const source = useSetting('source');
  useEffect(
    () => () => dispatch(cancelDictation()),
    [isFocused, source, dispatch],
  );
  useEffect(() => {
    if (isAbandoned) {
      dispatch(cancelDictation());
    }
  }, [isAbandoned, dispatch]);
}
