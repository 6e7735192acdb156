import { getPlanQueryOptions } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';

/**
 * Sends the outbox, then fetches the plan if it is stale. With no React tree the plan has no
 * observer, so the targets that a set has changed would otherwise not arrive. Never rejects.
 */
export async function syncTraining(account: Account): Promise<void> {
  const { outbox, queryClient } = account;
  await outbox.flush();
  const hasPlan = queryClient.getQueryData(queryKeys.plan) !== undefined;
  // TanStack Query pauses a retry until the app is in the foreground.
  if (hasPlan) await queryClient.prefetchQuery({ ...getPlanQueryOptions(account), retry: false });
}
