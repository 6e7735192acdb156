import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

import { queryKeys } from './queryKeys';

// Being offline, or having no store account, is not a fault in the app.
const STORE_META = { isFailureExpected: true };

/** `data` is the last known status, also after a failed check and after a restart. */
export function useEntitlementQuery() {
  const { entitlements } = useServices();
  return useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => entitlements.getStatus(),
    meta: STORE_META,
  });
}

/** True only while the store's latest answer is "inactive". */
export function useIsLocked(): boolean {
  const { data, dataUpdatedAt, isSuccess } = useEntitlementQuery();
  // A status restored from storage has no update time.
  return data === 'inactive' && isSuccess && dataUpdatedAt > 0;
}

/** Checks the status at launch, on foreground, and whenever the store reports a change. */
export function useEntitlementUpdates(): void {
  const { entitlements } = useServices();
  const { refetch } = useEntitlementQuery();
  useEffect(() => entitlements.subscribe(() => void refetch()), [entitlements, refetch]);
}

export function useProductsQuery() {
  const { entitlements } = useServices();
  return useQuery({
    queryKey: queryKeys.storeProducts,
    queryFn: () => entitlements.listProducts(),
    meta: STORE_META,
  });
}

/** Runs `call`, then checks the status, which can change even if the call fails. */
export function useStoreMutation<Result, Input = void>(call: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: call,
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.entitlement }),
    meta: STORE_META,
  });
}
