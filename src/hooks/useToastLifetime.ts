import { useEffect } from 'react';
import { useAnnouncement } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { hideToast } from '../store/slices/toast';

const BRIEF_MS = 3000;
const LONG_MS = 7000;

/** Announces each toast and ends it, whichever pages show it meanwhile. */
export function useToastLifetime() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  useAnnouncement(toast ? [toast.message, toast.detail].join('. ') : undefined);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => dispatch(hideToast()),
        toast.detail || toast.action ? LONG_MS : BRIEF_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, dispatch]);
}
