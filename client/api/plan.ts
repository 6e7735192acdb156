import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { keepUnsyncedSessions, mergePlan } from '@/sync/mergePlan';
import { useOutboxItems } from '@/sync/useOutboxState';

import { useExercisesQuery } from './exercises';
import { getPlan, type ExerciseResponse, type PlanResponse } from './generated';
import { queryKeys } from './queryKeys';

/** The plan as the server knows it. Screens use `usePlanQuery`. */
export function getPlanQueryOptions({
  apiClient,
  queryClient,
  outbox,
}: Pick<Account, 'apiClient' | 'queryClient' | 'outbox'>) {
  return queryOptions({
    queryKey: queryKeys.plan,
    async queryFn(): Promise<PlanResponse> {
      const { data } = await getPlan({ client: apiClient });
      const cachedPlan = queryClient.getQueryData<PlanResponse>(queryKeys.plan);
      return keepUnsyncedSessions(data, cachedPlan, outbox.getState().items);
    },
  });
}

/** Returns the plan merged with the outbox. Unchanged sessions and sets keep their identity. */
export function usePlanQuery() {
  const items = useOutboxItems();
  const exercises = useExercisesQuery().data;
  return useQuery({
    ...getPlanQueryOptions(useAccount()),
    select: useCallback(
      (plan: PlanResponse) => mergePlan(plan, items, exercises),
      [items, exercises],
    ),
  });
}

/** Returns the data of `usePlanQuery` for code that runs outside React. */
export function getMergedPlan({
  queryClient,
  outbox,
}: Pick<Account, 'queryClient' | 'outbox'>): PlanResponse | undefined {
  const plan = queryClient.getQueryData<PlanResponse>(queryKeys.plan);
  const exercises = queryClient.getQueryData<ExerciseResponse[]>(queryKeys.exercises);
  return plan && mergePlan(plan, outbox.getState().items, exercises);
}
