import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';

import { getFood, lookUpBarcode, saveLabel, searchFoods, type LabelRequest } from './generated';
import { queryKeys } from './queryKeys';

export const MAX_SEARCH_LENGTH = 100;

/** An empty `query` lists the user's own foods. */
export function useFoodSearchQuery(query: string) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.foods, 'search', query],
    queryFn: async () => (await searchFoods({ client: apiClient, query: { query } })).data,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useFoodQuery(foodId: string | null) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.foods, 'id', foodId],
    queryFn: foodId
      ? async () => (await getFood({ client: apiClient, path: { food_id: foodId } })).data
      : skipToken,
  });
}

function getProductQueryKey(barcode: string) {
  return [...queryKeys.foods, 'barcode', barcode];
}

/** Fails with status 404 for an unknown product, and with 422 for an invalid `barcode`. */
export function useProductQuery(barcode: string) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: getProductQueryKey(barcode),
    queryFn: async () => (await lookUpBarcode({ client: apiClient, path: { barcode } })).data,
  });
}

export function useSaveLabelMutation(barcode: string) {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (body: LabelRequest) =>
      (await saveLabel({ client: apiClient, path: { barcode }, body })).data,
    onSuccess: (product) => queryClient.setQueryData(getProductQueryKey(barcode), product),
  });
}
