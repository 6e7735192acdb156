import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';

import { ApiError } from './errors';
import { getMealEstimate } from './generated';
import { queryKeys } from './queryKeys';

/** Enable it once the photo is uploaded. The data is null if the server has no photo models. */
export function useMealEstimateQuery(storageKey: string, { enabled }: { enabled: boolean }) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.mealEstimates, storageKey],
    async queryFn() {
      try {
        const path = { storage_key: storageKey };
        return (await getMealEstimate({ client: apiClient, path })).data;
      } catch (error) {
        if (error instanceof ApiError && error.code === 'photo_models_unavailable') return null;
        throw error;
      }
    },
    enabled,
    // A refetch could reorder the candidates while the user picks one.
    staleTime: Infinity,
  });
}
