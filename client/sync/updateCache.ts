import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  ExerciseResponse,
  MealResponse,
  PlanResponse,
  RecentMealsResponse,
  StreakResponse,
  WeighInResponse,
} from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { ThreadData } from '@/coach/thread';
import { formatDate } from '@/utils/dates';

import { MEAL_QUERY_KEYS, WEIGH_IN_QUERY_KEYS } from './affectedQueries';
import { mergeHistory, type HistoryData } from './mergeHistory';
import { mergeLogCards } from './mergeLogCards';
import { mergeMeals } from './mergeMeals';
import { mergePlan } from './mergePlan';
import { mergeWeighIns } from './mergeWeighIns';
import { getSessionId, type OutboxItem } from './outboxItem';

type CacheUpdater = (queryClient: QueryClient, items: OutboxItem[]) => Promise<void>;

/** Changes every query whose key starts with `queryKey`. */
async function mergeIntoQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  merge: (data: Data) => Data,
): Promise<void> {
  // A response that was already in flight may predate the items, and would erase them.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && merge(data));
}

function refetchQueries(queryClient: QueryClient, keys: readonly QueryKey[]): void {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}

/** Further sets of a day that the streak already counts cannot change it. */
function canChangeStreak(item: OutboxItem, streak: StreakResponse | undefined): boolean {
  if (item.entity !== 'logged_set' || item.data.is_deleted) return true;
  return formatDate(item.data.logged_at, 'yyyy-MM-dd') !== streak?.last_active_date;
}

async function updateTraining(queryClient: QueryClient, items: OutboxItem[]): Promise<void> {
  const exercises = queryClient.getQueryData<ExerciseResponse[]>(queryKeys.exercises);
  await mergeIntoQueries<PlanResponse>(queryClient, queryKeys.plan, (plan) =>
    mergePlan(plan, items, exercises),
  );
  refetchQueries(queryClient, [queryKeys.plan, queryKeys.progress]);

  const streak = queryClient.getQueryData<StreakResponse>(queryKeys.streak);
  if (items.some((item) => canChangeStreak(item, streak))) {
    refetchQueries(queryClient, [queryKeys.streak]);
  }

  const plan = queryClient.getQueryData<PlanResponse>(queryKeys.plan);
  const unfinishedIds = new Set(
    plan?.sessions.filter(({ status }) => status !== 'done').map(({ id }) => id),
  );
  if (items.some((item) => !unfinishedIds.has(getSessionId(item)))) {
    await mergeIntoQueries<HistoryData>(queryClient, queryKeys.history, (history) =>
      mergeHistory(history, items, plan),
    );
    refetchQueries(queryClient, [queryKeys.history]);
  }
}

function updateLogCards(queryClient: QueryClient, items: OutboxItem[]): Promise<void> {
  return mergeIntoQueries<ThreadData>(queryClient, queryKeys.coachMessages, (thread) =>
    mergeLogCards(thread, items),
  );
}

async function updateMeals(queryClient: QueryClient, items: OutboxItem[]): Promise<void> {
  await mergeIntoQueries<RecentMealsResponse>(queryClient, queryKeys.recentMeals, (recent) => ({
    ...recent,
    meals: mergeMeals(recent.meals, items),
  }));
  await mergeIntoQueries<MealResponse[]>(queryClient, queryKeys.mealsByDate, (meals) =>
    mergeMeals(meals, items),
  );
  await updateLogCards(queryClient, items);
  refetchQueries(queryClient, MEAL_QUERY_KEYS);
}

async function updateWeighIns(queryClient: QueryClient, items: OutboxItem[]): Promise<void> {
  await mergeIntoQueries<WeighInResponse[]>(queryClient, queryKeys.weighIns, (weighIns) =>
    mergeWeighIns(weighIns, items),
  );
  await updateLogCards(queryClient, items);
  refetchQueries(queryClient, WEIGH_IN_QUERY_KEYS);
}

const CACHE_UPDATERS: Record<OutboxItem['entity'], CacheUpdater> = {
  logged_set: updateTraining,
  session: updateTraining,
  cardio_session: updateTraining,
  meal: updateMeals,
  weigh_in: updateWeighIns,
};

/** Writes items that the server has applied into the cache, and refetches what they affect. */
export async function updateCache(queryClient: QueryClient, items: OutboxItem[]): Promise<void> {
  for (const updater of new Set(items.map(({ entity }) => CACHE_UPDATERS[entity]))) {
    await updater(
      queryClient,
      items.filter(({ entity }) => CACHE_UPDATERS[entity] === updater),
    );
  }
}
