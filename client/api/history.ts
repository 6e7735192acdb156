import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { mergeCardioSessions } from '@/sync/mergeCardio';
import { mergeHistory, type HistoryData } from '@/sync/mergeHistory';
import { useOutboxItems } from '@/sync/useOutboxState';

import { listHistory } from './generated';
import { usePlanQuery } from './plan';
import { queryKeys } from './queryKeys';

export function getHistoryQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return infiniteQueryOptions({
    queryKey: queryKeys.history,
    queryFn: async ({ pageParam }) =>
      (await listHistory({ client: apiClient, query: { cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
  });
}

/** The data lists the loaded finished sessions, newest first, merged with the outbox. */
export function useHistoryQuery() {
  const items = useOutboxItems();
  const plan = usePlanQuery().data;
  return useInfiniteQuery({
    ...getHistoryQueryOptions(useAccount()),
    select: useCallback(
      (history: HistoryData) =>
        mergeHistory(history, items, plan).pages.flatMap((page) => page.sessions),
      [items, plan],
    ),
  });
}

/** The walks and runs of the pages that `useHistoryQuery` has loaded, merged with the outbox. */
export function useCardioHistory() {
  const items = useOutboxItems();
  return useInfiniteQuery({
    ...getHistoryQueryOptions(useAccount()),
    select: useCallback(
      (history: HistoryData) =>
        mergeCardioSessions(
          history.pages.flatMap((page) => page.cardio_sessions),
          items,
        ),
      [items],
    ),
  }).data;
}
