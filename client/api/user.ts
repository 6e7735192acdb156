import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';

import { getUser, updateUser, type UserUpdateRequest } from './generated';
import { queryKeys } from './queryKeys';

export function useUserQuery() {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: queryKeys.user,
    queryFn: async () => (await getUser({ client: apiClient })).data,
  });
}

export function useUpdateUserMutation() {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (body: UserUpdateRequest) =>
      (await updateUser({ client: apiClient, body })).data,
    onSuccess(user) {
      queryClient.setQueryData(queryKeys.user, user);
      // The time zone decides which day is today.
      void queryClient.invalidateQueries({ queryKey: queryKeys.plan });
    },
  });
}
