import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { mergeWeighIns } from '@/sync/mergeWeighIns';
import { useOutboxItems } from '@/sync/useOutboxState';
import { createId } from '@/utils/createId';
import { getLocalDate } from '@/utils/dates';

import { listWeighIns, type WeighInResponse } from './generated';
import { queryKeys } from './queryKeys';

type NewWeighIn = Pick<WeighInResponse, 'kg'> & Partial<WeighInResponse>;

/** Returns a record for `outbox.saveWeighIn`. By default it is a manual one, taken at `now`. */
export function createWeighIn(values: NewWeighIn, now: Date): WeighInResponse {
  return {
    id: createId(),
    revision: 0,
    date: getLocalDate(now),
    logged_at: now.toISOString(),
    source: 'manual',
    health_sample_id: null,
    ...values,
  };
}

export function getWeighInsQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return queryOptions({
    queryKey: queryKeys.weighIns,
    queryFn: async () => (await listWeighIns({ client: apiClient })).data,
  });
}

/** The data lists the weigh-ins, newest first, merged with the outbox. */
export function useWeighInsQuery() {
  const items = useOutboxItems();
  return useQuery({
    ...getWeighInsQueryOptions(useAccount()),
    select: useCallback((weighIns: WeighInResponse[]) => mergeWeighIns(weighIns, items), [items]),
  });
}

/** Returns the data of `useWeighInsQuery` for code that runs outside React. */
export function getMergedWeighIns({
  queryClient,
  outbox,
}: Pick<Account, 'queryClient' | 'outbox'>): WeighInResponse[] {
  const weighIns = queryClient.getQueryData<WeighInResponse[]>(queryKeys.weighIns);
  return mergeWeighIns(weighIns ?? [], outbox.getState().items);
}

/**
 * Returns the weigh-in that counts for each day: the latest manual one, or else the latest sample.
 * `weighIns` and the result are newest first.
 */
export function selectDailyWeighIns(weighIns: readonly WeighInResponse[]): WeighInResponse[] {
  const weighInsByDate = new Map<string, WeighInResponse>();
  for (const weighIn of weighIns) {
    const later = weighInsByDate.get(weighIn.date);
    if (!later || (later.source === 'health' && weighIn.source === 'manual')) {
      weighInsByDate.set(weighIn.date, weighIn);
    }
  }
  return [...weighInsByDate.values()];
}
