import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import {
  getProfile,
  updateProfile,
  type ProfileResponse,
  type ProfileUpdateRequest,
  type WeightUnit,
} from './generated';
import { queryKeys } from './queryKeys';

export function getProfileQueryOptions({ apiClient }: Account) {
  return queryOptions({
    queryKey: queryKeys.profile,
    async queryFn(): Promise<ProfileResponse | null> {
      const { data } = await getProfile({ client: apiClient });
      // The generated client replaces a null body with {}.
      return data && Object.keys(data).length > 0 ? data : null;
    },
  });
}

/** The data is null until the user has finished onboarding. */
export function useProfileQuery() {
  return useQuery(getProfileQueryOptions(useAccount()));
}

export function useWeightUnit(): WeightUnit {
  return useProfileQuery().data?.weight_unit ?? 'kg';
}

export function useUpdateProfileMutation() {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (body: ProfileUpdateRequest) =>
      (await updateProfile({ client: apiClient, body })).data,
    onSuccess: (profile) => queryClient.setQueryData(queryKeys.profile, profile),
  });
}
