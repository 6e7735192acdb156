import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import { listExercises, type ExerciseResponse } from './generated';
import { queryKeys } from './queryKeys';

export type Catalogue = ReadonlyMap<string, ExerciseResponse>;

const STALE_TIME_MS = 60 * 60 * 1000;

function getExercisesQueryOptions({ apiClient }: Account) {
  return queryOptions({
    queryKey: queryKeys.exercises,
    queryFn: async () => (await listExercises({ client: apiClient })).data,
    staleTime: STALE_TIME_MS,
  });
}

export function useExercisesQuery() {
  return useQuery(getExercisesQueryOptions(useAccount()));
}

/** Returns the exercises by id. Signed-in routes render only once the catalogue has loaded. */
export function useCatalogue(): Catalogue {
  const { data } = useExercisesQuery();
  return useMemo(() => new Map(data?.map((exercise) => [exercise.id, exercise])), [data]);
}
