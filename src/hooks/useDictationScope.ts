import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { cancelDictation } from '../store/dictation';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';

/** Android's permission prompt also sends the app to the background, but comes before any dictation. */
const selectIsAbandoned = ({ status, dictation }: RootState) =>
  !status.isForeground &&
  (dictation.current
    ? dictation.current.phase !== 'transcribing'
    : !!dictation.isDenied);

/** For a screen with a microphone button: listening ends when the screen or the app is left. */
export function useDictationScope() {
  const dispatch = useAppDispatch();
  const isAbandoned = useAppSelector(selectIsAbandoned);
  useFocusEffect(
    useCallback(() => () => dispatch(cancelDictation()), [dispatch]),
  );
  useEffect(() => {
    if (isAbandoned) {
      dispatch(cancelDictation());
    }
  }, [isAbandoned, dispatch]);
}
