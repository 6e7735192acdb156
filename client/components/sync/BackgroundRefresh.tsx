import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getHistoryQueryOptions } from '@/api/history';
import { getRecentMealsQueryOptions } from '@/api/meals';
import { getPlanQueryOptions } from '@/api/plan';
import { getProgressQueryOptions } from '@/api/progress';
import { queryKeys } from '@/api/queryKeys';
import { getStreakQueryOptions } from '@/api/streak';
import { useEntitlementUpdates } from '@/api/subscription';
import { useUpdateUserMutation, useUserQuery } from '@/api/user';
import { getWeighInsQueryOptions } from '@/api/weighIns';
import { useAccount } from '@/context/AccountContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useToday } from '@/hooks/useToday';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

function useOfflineQueries(): void {
  const account = useAccount();
  // An observer makes a query refetch on reconnect, on foreground and after a sync.
  useQuery(getPlanQueryOptions(account));
  useQuery(getStreakQueryOptions(account));
  useQuery(getRecentMealsQueryOptions(account));
  useQuery(getWeighInsQueryOptions(account));

  useEffect(() => {
    void account.queryClient.prefetchInfiniteQuery(getHistoryQueryOptions(account));
    void account.queryClient.prefetchQuery(getProgressQueryOptions(account));
  }, [account]);
}

function useNewDayRefetch(): void {
  const { queryClient } = useAccount();
  const today = useToday();
  const previousDay = useRef(today);

  useEffect(() => {
    if (previousDay.current === today) return;
    previousDay.current = today;
    void queryClient.invalidateQueries({ queryKey: queryKeys.plan });
    void queryClient.invalidateQueries({ queryKey: queryKeys.streak });
    void queryClient.invalidateQueries({ queryKey: queryKeys.progress });
  }, [queryClient, today]);
}

function useTimeZoneUpdate(): void {
  const { data: user, dataUpdatedAt } = useUserQuery();
  const { mutate: updateUser } = useUpdateUserMutation();

  // `dataUpdatedAt` repeats the comparison after every refetch, as after a flight.
  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (user && user.time_zone !== timeZone) updateUser({ time_zone: timeZone });
  }, [user, dataUpdatedAt, updateUser]);
}

function useLiveUpdates(): void {
  const { liveUpdates } = useAccount();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    liveUpdates.start();
    return () => liveUpdates.stop();
  }, [isForeground, liveUpdates]);
}

/** Keeps the offline data and the server's time zone current, whichever screen is open. */
export function BackgroundRefresh() {
  useOfflineQueries();
  useNewDayRefetch();
  useTimeZoneUpdate();
  useLiveUpdates();
  useEntitlementUpdates();
  return null;
}
