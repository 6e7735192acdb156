import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';

import {
  checkInjury,
  deleteMemoryItem,
  listMemory,
  reportInjury,
  type BodyRegion,
  type MemoryChangeResponse,
  type MemoryResponse,
} from './generated';
import { queryKeys } from './queryKeys';
import { refetchAfterPlanChange } from './refetchAfterPlanChange';

function getMemoryQueryOptions({ apiClient }: Account) {
  return queryOptions({
    queryKey: queryKeys.memory,
    queryFn: async () => (await listMemory({ client: apiClient })).data,
  });
}

export function useMemoryQuery() {
  return useQuery(getMemoryQueryOptions(useAccount()));
}

/** Stores the changed item, which is null once removed, and refetches the plan that it shapes. */
async function applyChange(account: Account, { item }: MemoryChangeResponse, itemId = item?.id) {
  await account.queryClient.cancelQueries({ queryKey: queryKeys.memory });
  account.queryClient.setQueryData<MemoryResponse>(queryKeys.memory, (memory) => {
    if (!memory) return undefined;
    const otherItems = memory.items.filter(({ id }) => id !== itemId);
    return { items: item ? [item, ...otherItems] : otherItems };
  });
  // The write has succeeded, so a failed refetch must not fail the mutation.
  await refetchAfterPlanChange(account).catch((error) =>
    reportError('Refetching the plan after a memory change failed', error),
  );
}

export function useReportInjuryMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async (bodyRegion: BodyRegion) => {
      await account.outbox.flush();
      const body = { body_region: bodyRegion };
      return (await reportInjury({ client: account.apiClient, body })).data;
    },
    onSuccess: (change) => applyChange(account, change),
  });
}

export function useCheckInjuryMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async ({ itemId, isStillHurting }: { itemId: string; isStillHurting: boolean }) => {
      const request = { path: { item_id: itemId }, body: { is_still_hurting: isStillHurting } };
      return (await checkInjury({ client: account.apiClient, ...request })).data;
    },
    onSuccess: (change, { itemId }) => applyChange(account, change, itemId),
  });
}

export function useDeleteMemoryItemMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async (itemId: string) =>
      (await deleteMemoryItem({ client: account.apiClient, path: { item_id: itemId } })).data,
    onSuccess: (change, itemId) => applyChange(account, change, itemId),
  });
}
