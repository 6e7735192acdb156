import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { setUnreadCount } from '@/coach/thread';
import { useAccount } from '@/context/AccountContext';

import { listCoachMessages, markCoachMessagesRead } from './generated';
import { queryKeys } from './queryKeys';

export function getCoachMessagesQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return infiniteQueryOptions({
    queryKey: queryKeys.coachMessages,
    queryFn: async ({ pageParam }) =>
      (await listCoachMessages({ client: apiClient, query: { cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
  });
}

export function useCoachMessagesQuery() {
  return useInfiniteQuery(getCoachMessagesQueryOptions(useAccount()));
}

export function useUnreadCount(): number {
  const { data } = useInfiniteQuery({
    ...getCoachMessagesQueryOptions(useAccount()),
    select: ({ pages }) => pages[0]?.unread_count,
  });
  return data ?? 0;
}

/** Clears the unread count at once. After a failure, the next refetch restores it. */
export function useMarkReadMutation() {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (messageId: string) =>
      (await markCoachMessagesRead({ client: apiClient, body: { message_id: messageId } })).data,
    onMutate: () => setUnreadCount(queryClient, 0),
  });
}
