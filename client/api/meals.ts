import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { mergeMeals } from '@/sync/mergeMeals';
import { useOutboxItems } from '@/sync/useOutboxState';
import { createId } from '@/utils/createId';
import { getLocalDate } from '@/utils/dates';

import {
  getRecentMeals,
  listMeals,
  type MealResponse,
  type RecentMealsResponse,
  type RepeatableMealResponse,
} from './generated';
import { queryKeys } from './queryKeys';

export interface DayMeals {
  /** The saved meals, oldest first, merged with the outbox. */
  meals: MealResponse[];
  /** False until the server's meals of the day are known. `meals` then holds only queued ones. */
  isComplete: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

type NewMeal = Pick<MealResponse, 'method' | 'entries'> & Partial<MealResponse>;

/** Returns a record for `outbox.saveMeal`. By default it is a saved meal eaten at `now`. */
export function createMeal(values: NewMeal, now: Date): MealResponse {
  return {
    id: createId(),
    revision: 0,
    date: getLocalDate(now),
    logged_at: now.toISOString(),
    status: 'saved',
    text: null,
    recipe_name: null,
    is_parse_pending: false,
    photo_storage_key: null,
    ...values,
  };
}

export function getRecentMealsQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return queryOptions({
    queryKey: queryKeys.recentMeals,
    queryFn: async () => (await getRecentMeals({ client: apiClient })).data,
  });
}

function getMealsByDateQueryOptions({ apiClient }: Account, date: string) {
  return queryOptions({
    queryKey: [...queryKeys.mealsByDate, date],
    queryFn: async () =>
      (await listMeals({ client: apiClient, query: { start_date: date, end_date: date } })).data,
  });
}

export function selectDayMeals(meals: readonly MealResponse[], date: string): MealResponse[] {
  return meals.filter((meal) => meal.date === date && meal.status === 'saved');
}

/** The data is as the server knows it, without the outbox. */
export function useRecentMealsQuery() {
  return useQuery(getRecentMealsQueryOptions(useAccount()));
}

function useMergedMeals(meals: MealResponse[] | undefined): MealResponse[] {
  const items = useOutboxItems();
  return useMemo(() => mergeMeals(meals ?? [], items), [meals, items]);
}

/** Recent days come from storage, and work offline. An older day is fetched. */
export function useDayMeals(date: string): DayMeals {
  const recentQuery = useRecentMealsQuery();
  const isOlder = recentQuery.data !== undefined && date < recentQuery.data.start_date;
  const olderQuery = useQuery({
    ...getMealsByDateQueryOptions(useAccount(), date),
    enabled: isOlder,
  });

  const fetchedMeals = isOlder ? olderQuery.data : recentQuery.data?.meals;
  const mergedMeals = useMergedMeals(fetchedMeals);
  const meals = useMemo(() => selectDayMeals(mergedMeals, date), [mergedMeals, date]);
  const { error, refetch } = isOlder ? olderQuery : recentQuery;
  return { meals, isComplete: fetchedMeals !== undefined, error, refetch };
}

/** Returns the meals that wait to be confirmed, newest first. */
export function useDraftMeals(): MealResponse[] {
  const meals = useMergedMeals(useRecentMealsQuery().data?.meals);
  return useMemo(() => meals.filter(({ status }) => status === 'draft').reverse(), [meals]);
}

export function useRepeatableMeals(): RepeatableMealResponse[] {
  return useRecentMealsQuery().data?.repeatable_meals ?? [];
}

/** Finds a saved meal or a draft among the queued, the recent and the loaded older meals. */
export function useMeal(id: string | undefined): MealResponse | undefined {
  const { queryClient } = useAccount();
  const meals = useMergedMeals(useRecentMealsQuery().data?.meals);
  const isQueued = useOutboxItems().some((item) => item.id === id);
  const meal = meals.find((candidate) => candidate.id === id);
  if (meal || isQueued) return meal;
  return queryClient
    .getQueriesData<MealResponse[]>({ queryKey: queryKeys.mealsByDate })
    .flatMap(([, olderMeals]) => olderMeals ?? [])
    .find((candidate) => candidate.id === id);
}

/** Returns the recent meals and the drafts, merged with the outbox, for code outside React. */
export function getMergedMeals({
  queryClient,
  outbox,
}: Pick<Account, 'queryClient' | 'outbox'>): MealResponse[] {
  const recent = queryClient.getQueryData<RecentMealsResponse>(queryKeys.recentMeals);
  return mergeMeals(recent?.meals ?? [], outbox.getState().items);
}
