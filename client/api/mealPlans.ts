import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';

import { addDaysToDate } from '@/utils/dates';

import { queryKeys } from './queryKeys';
import type { StoredMealPlan } from './storedMealPlan';

/** The server stores no plans, so the persisted cache is their only copy. */
export function useStoredMealPlan(date: string): StoredMealPlan | undefined {
  const query = useQuery<StoredMealPlan[]>({ queryKey: queryKeys.mealPlans, queryFn: skipToken });
  return query.data?.find((plan) => plan.date === date);
}

/** Replaces the plan of the same date, and drops those more than a day before it. */
export function storeMealPlan(queryClient: QueryClient, plan: StoredMealPlan): void {
  const previousDate = addDaysToDate(plan.date, -1);
  queryClient.setQueryData<StoredMealPlan[]>(queryKeys.mealPlans, (plans = []) => [
    ...plans.filter(({ date }) => date !== plan.date && date >= previousDate),
    plan,
  ]);
}
