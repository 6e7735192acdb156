import type { Account } from '@/auth/account';

import { getPlanQueryOptions } from './plan';
import { getProfileQueryOptions } from './profile';
import { queryKeys } from './queryKeys';

/**
 * Resolves once the plan, the profile and the running session contain a change that the user has
 * just made. Memory and the coach's thread refetch in the background.
 */
export async function refetchAfterPlanChange(account: Account): Promise<void> {
  const { queryClient, sessionStore } = account;
  void queryClient.invalidateQueries({ queryKey: queryKeys.memory });
  void queryClient.invalidateQueries({ queryKey: queryKeys.coachMessages });
  // A request that is already in flight may predate the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.plan });
  await queryClient.cancelQueries({ queryKey: queryKeys.profile });
  await Promise.all([
    queryClient.fetchQuery({ ...getPlanQueryOptions(account), staleTime: 0 }),
    queryClient.fetchQuery({ ...getProfileQueryOptions(account), staleTime: 0 }),
  ]);
  sessionStore.adoptPlan();
}
