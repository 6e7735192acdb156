import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import { getNutritionTargets, type DailyTargets, type NutritionTargetsResponse } from './generated';
import { queryKeys } from './queryKeys';

function getNutritionTargetsQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return queryOptions({
    queryKey: queryKeys.nutritionTargets,
    queryFn: async () => (await getNutritionTargets({ client: apiClient })).data,
  });
}

export function useNutritionTargetsQuery() {
  return useQuery(getNutritionTargetsQueryOptions(useAccount()));
}

/** `date` is a calendar date in the form YYYY-MM-DD. */
export function getTargetsOn(response: NutritionTargetsResponse, date: string): DailyTargets {
  const period = response.periods.filter(({ start_date }) => start_date <= date).at(-1);
  return period?.targets ?? response.maintenance;
}
