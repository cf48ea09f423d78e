import { useAppSelector } from '../store/hooks';

export const useIsOnline = () => useAppSelector(state => state.status.isOnline);
