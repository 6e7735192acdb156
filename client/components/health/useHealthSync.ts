import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { HealthSyncState } from '@/health/HealthSync';

export function useHealthSyncState(): HealthSyncState {
  const { healthSync } = useAccount();
  return useSyncExternalStore(healthSync.subscribe, healthSync.getState);
}

/** Checks again on each return to the app, which may follow an update of the store. */
export function useHealthAvailabilityQuery() {
  const { health } = useServices();
  return useQuery({
    queryKey: queryKeys.healthAvailability,
    queryFn: () => health.getAvailability(),
    staleTime: 0,
  });
}
