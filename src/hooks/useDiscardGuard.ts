import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheets } from '../components/ui';

/**
 * Asks before unsaved changes are lost to Back, a swipe or Android's back
 * button. Call the returned function once they are saved, just before leaving.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (
      isSaved.current ||
      (await sheets.confirm({
        title: 'Discard your changes?',
        action: 'Discard',
        danger: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
  };
}
