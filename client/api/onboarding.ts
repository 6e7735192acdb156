import { useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import { ApiError } from './errors';
import {
  completeOnboarding,
  getProfile,
  previewFirstWeek,
  type OnboardingRequest,
} from './generated';
import { getPlanQueryOptions } from './plan';
import { queryKeys } from './queryKeys';

export function useWeekPreviewQuery(request: OnboardingRequest) {
  const { apiClient } = useAccount();

  return useQuery({
    queryKey: ['weekPreview', request],
    queryFn: async () => (await previewFirstWeek({ client: apiClient, body: request })).data,
  });
}

async function createProfile({ apiClient }: Account, request: OnboardingRequest) {
  try {
    return (await completeOnboarding({ client: apiClient, body: request })).data;
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'already_onboarded') throw error;
    // An earlier request succeeded, but its response was lost.
    return (await getProfile({ client: apiClient })).data;
  }
}

/** Caching the profile makes the route guard open Today, so the plan is cached first. */
export function useCompleteOnboardingMutation({ onSuccess }: { onSuccess: () => void }) {
  const account = useAccount();
  const { queryClient } = account;

  return useMutation({
    mutationFn: async (request: OnboardingRequest) => {
      const profile = await createProfile(account, request);
      await queryClient.fetchQuery(getPlanQueryOptions(account));
      queryClient.setQueryData(queryKeys.profile, profile);
    },
    onSuccess,
  });
}
