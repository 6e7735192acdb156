import { useEffect } from 'react';

import type { FinishedSessionResponse, SessionResponse } from '@/api/generated';
import { useHistoryQuery } from '@/api/history';
import { usePlanQuery } from '@/api/plan';

export type FinishedSession = FinishedSessionResponse | SessionResponse;

export type FinishedSessionResult =
  | { status: 'found'; session: FinishedSession }
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'not_found' };

/** Finds a finished session in the cache, fetching older pages of history until it appears. */
export function useFinishedSession(sessionId: string): FinishedSessionResult {
  const {
    data: history,
    error,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useHistoryQuery();
  const { data: plan } = usePlanQuery();

  // The plan holds this week's sessions even if history has never been fetched.
  const session =
    history?.find((item) => item.id === sessionId) ??
    plan?.sessions.find((item) => item.id === sessionId && item.status === 'done');
  const shouldFetchNextPage = !session && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
    // A fast response can arrive without a render in which `isFetching` is true.
  }, [shouldFetchNextPage, fetchNextPage, history]);

  if (session) return { status: 'found', session };
  if (isFetching) return { status: 'loading' };
  if (error) return { status: 'error', error, retry: () => void refetch() };
  return !history || hasNextPage ? { status: 'loading' } : { status: 'not_found' };
}
