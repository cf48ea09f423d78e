import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useToastLifetime } from '../../hooks/useToastLifetime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { foregroundChanged, startApp } from '../../store/lifecycle';

/** Runs what lasts as long as the app does, and shows its children once the settings are read. */
export default function Lifecycle({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const isStarted = useAppSelector(state => state.status.isStarted);

  useToastLifetime();
  useEffect(() => dispatch(startApp()), [dispatch]);
  useEffect(() => {
    // iOS is "inactive" under its own permission prompts, which is not leaving.
    const subscription = AppState.addEventListener('change', state =>
      dispatch(foregroundChanged(state !== 'background')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  return isStarted && children;
}
