import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { checkCamera } from '../store/permissions';

/** Whether the camera may be used, checked each time the screen comes into view. */
export function useCameraAccess() {
  const dispatch = useAppDispatch();
  const access = useAppSelector(state => state.scan.camera);
  const isForeground = useAppSelector(state => state.status.isForeground);
  const isInView = useIsFocused() && isForeground;
  useEffect(() => {
    if (isInView) {
      dispatch(checkCamera());
    }
  }, [isInView, dispatch]);
  return { access, isInView };
}
