import type { QueryClient } from '@tanstack/react-query';

import type { ExerciseResponse, PlanResponse, StreakResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { formatDate } from '@/utils/dates';

import { mergeHistory, type HistoryData } from './mergeHistory';
import { mergePlan } from './mergePlan';
import { getSessionId, type OutboxItem } from './outboxItem';

async function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: readonly string[],
  merge: (data: Data) => Data,
): Promise<void> {
  // A response that was already in flight may predate the items, and would erase them.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, (data) => data && merge(data));
  void queryClient.invalidateQueries({ queryKey });
}

/** Further sets of a day that the streak already counts cannot change it. */
function canChangeStreak(item: OutboxItem, streak: StreakResponse | undefined): boolean {
  if (item.entity !== 'logged_set' || item.data.is_deleted) return true;
  return formatDate(item.data.logged_at, 'yyyy-MM-dd') !== streak?.last_active_date;
}

/** Writes items that the server has applied into the cache, and refetches what they affect. */
export async function updateCache(queryClient: QueryClient, items: OutboxItem[]): Promise<void> {
  const exercises = queryClient.getQueryData<ExerciseResponse[]>(queryKeys.exercises);
  await updateQuery<PlanResponse>(queryClient, queryKeys.plan, (plan) =>
    mergePlan(plan, items, exercises),
  );

  const streak = queryClient.getQueryData<StreakResponse>(queryKeys.streak);
  if (items.some((item) => canChangeStreak(item, streak))) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.streak });
  }

  const plan = queryClient.getQueryData<PlanResponse>(queryKeys.plan);
  const unfinishedIds = new Set(
    plan?.sessions.filter(({ status }) => status !== 'done').map(({ id }) => id),
  );
  if (items.some((item) => !unfinishedIds.has(getSessionId(item)))) {
    await updateQuery<HistoryData>(queryClient, queryKeys.history, (history) =>
      mergeHistory(history, items, plan),
    );
  }
}
