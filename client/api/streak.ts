import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import { getStreak } from './generated';
import { queryKeys } from './queryKeys';

export function getStreakQueryOptions({ apiClient }: Pick<Account, 'apiClient'>) {
  return queryOptions({
    queryKey: queryKeys.streak,
    queryFn: async () => (await getStreak({ client: apiClient })).data,
  });
}

export function useStreakQuery() {
  return useQuery(getStreakQueryOptions(useAccount()));
}
