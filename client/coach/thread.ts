import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ExchangeResponse, MessagePageResponse, MessageResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';

export type ThreadData = InfiniteData<MessagePageResponse>;

const EMPTY_THREAD: ThreadData = {
  pages: [{ messages: [], next_cursor: null, unread_count: 0, starters: [] }],
  pageParams: [null],
};

/** The unread messages are the coach's newest. */
export function listUnreadMessages(page: MessagePageResponse): MessageResponse[] {
  return page.messages.filter(({ role }) => role === 'coach').slice(0, page.unread_count);
}

function updateFirstPage(
  queryClient: QueryClient,
  update: (page: MessagePageResponse) => MessagePageResponse,
): void {
  queryClient.setQueryData<ThreadData>(queryKeys.coachMessages, (thread = EMPTY_THREAD) => ({
    ...thread,
    pages: thread.pages.map((page, index) => (index === 0 ? update(page) : page)),
  }));
}

export function setUnreadCount(queryClient: QueryClient, unreadCount: number): void {
  updateFirstPage(queryClient, (page) => ({ ...page, unread_count: unreadCount }));
}

/** Writes a sent message and its replies into the cache, and refetches what they may affect. */
export async function addExchange(
  queryClient: QueryClient,
  { message, replies }: ExchangeResponse,
): Promise<void> {
  // A response that was already in flight may predate the exchange, and would erase it.
  await queryClient.cancelQueries({ queryKey: queryKeys.coachMessages });
  updateFirstPage(queryClient, (page) => {
    if (page.messages.some(({ id }) => id === message.id)) return page;
    return {
      ...page,
      messages: [...[message, ...replies].reverse(), ...page.messages],
      unread_count: page.unread_count + replies.length,
    };
  });
  // A message can store a memory item, and an injury pauses lifts at once.
  for (const queryKey of [queryKeys.coachMessages, queryKeys.memory, queryKeys.plan]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  if (replies.some((reply) => reply.meal_card)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.recentMeals });
  }
}
