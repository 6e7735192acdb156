import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import {
  getAllTrends,
  getExerciseProgress,
  getProgress,
  listExerciseSessions,
  listMuscleSessions,
  listRecords,
  type Muscle,
} from './generated';
import { queryKeys } from './queryKeys';

export function getProgressQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return queryOptions({
    queryKey: queryKeys.progress,
    queryFn: async () => (await getProgress({ client: apiClient })).data,
  });
}

/** Pass false while the tab is hidden, so that each logged set does not refetch it. */
export function useProgressQuery(isVisible: boolean) {
  return useQuery({ ...getProgressQueryOptions(useAccount()), subscribed: isVisible });
}

/** The weekly series of the whole log. */
export function useAllTrendsQuery(isEnabled: boolean) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.progress, 'trends'],
    queryFn: async () => (await getAllTrends({ client: apiClient })).data,
    enabled: isEnabled,
  });
}

export function useMuscleSessionsQuery(muscle: Muscle, date: string) {
  const { apiClient: client } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.progress, 'muscle', muscle, date],
    queryFn: async () =>
      (await listMuscleSessions({ client, path: { muscle }, query: { date } })).data,
  });
}

export function useRecordsQuery() {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.progress, 'records'],
    queryFn: async () => (await listRecords({ client: apiClient })).data,
  });
}

export function useExerciseProgressQuery(exerciseId: string) {
  const { apiClient: client } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.progress, 'exercise', exerciseId],
    queryFn: async () =>
      (await getExerciseProgress({ client, query: { exercise_id: exerciseId } })).data,
  });
}

/** The data lists the loaded sessions, newest first. */
export function useExerciseSessionsQuery(exerciseId: string) {
  const { apiClient: client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...queryKeys.progress, 'exerciseSessions', exerciseId],
    queryFn: async ({ pageParam: cursor }) =>
      (await listExerciseSessions({ client, query: { exercise_id: exerciseId, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: (data) => data.pages.flatMap((page) => page.sessions),
  });
}
