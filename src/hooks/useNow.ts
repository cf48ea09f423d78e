import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';

const TICK_MS = 15_000;

/** The time, kept fresh while the screen is in view, so that cards fall due without a tap. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.status.isForeground);
  useEffect(() => {
    if (isFocused && isForeground) {
      const tick = () => setNow(new Date());
      const timer = setInterval(tick, TICK_MS);
      tick();
      return () => clearInterval(timer);
    }
  }, [isFocused, isForeground]);
  return now;
}
