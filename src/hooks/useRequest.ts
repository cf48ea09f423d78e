import { useEffect, useState } from 'react';
import { describeFailure } from '../store/failures';
import { useAppDispatch } from '../store/hooks';
import type { Toast } from '../store/slices/toast';
import type { AppThunk } from '../store/types';

export type Request<T> = (signal: AbortSignal) => AppThunk<Promise<T>>;

interface Answer<T> {
  request: Request<T>;
  data?: T;
  failure?: Toast;
}

/**
 * Runs a call whose answer only one component needs. Memoise `request`: a new
 * one cancels the last, and so does unmounting.
 */
export function useRequest<T>(request: Request<T>) {
  const dispatch = useAppDispatch();
  const [latest, setLatest] = useState<Answer<T>>();
  const answer = latest?.request === request ? latest : undefined;
  const isLoading = !answer;

  useEffect(() => {
    if (isLoading) {
      const call = new AbortController();
      dispatch(request(call.signal))
        .then(
          data => ({ data }),
          error => ({ failure: describeFailure(error) }),
        )
        .then(
          result => call.signal.aborted || setLatest({ request, ...result }),
        );
      return () => call.abort();
    }
  }, [request, isLoading, dispatch]);

  return {
    data: answer?.data,
    failure: answer?.failure,
    isLoading,
    retry: () => setLatest(undefined),
  };
}
