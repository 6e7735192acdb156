import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getHistoryQueryOptions } from '@/api/history';
import { getPlanQueryOptions } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import { useUpdateUserMutation, useUserQuery } from '@/api/user';
import { useAccount } from '@/context/AccountContext';
import { useToday } from '@/hooks/useToday';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

function useOfflineQueries(): void {
  const account = useAccount();
  // An observer makes the plan refetch on reconnect, on foreground and after a sync.
  useQuery(getPlanQueryOptions(account));

  useEffect(() => {
    void account.queryClient.prefetchInfiniteQuery(getHistoryQueryOptions(account));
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

/** Keeps the offline data and the server's time zone current, whichever screen is open. */
export function BackgroundRefresh() {
  useOfflineQueries();
  useNewDayRefetch();
  useTimeZoneUpdate();
  return null;
}
