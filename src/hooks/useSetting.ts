import { useAppSelector } from '../store/hooks';
import type { Settings } from '../types/settings';

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useAppSelector(state => state.settings[name]);
