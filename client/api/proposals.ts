import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import {
  approveProposal,
  createProposal,
  declineProposal,
  listAlternatives,
  type ProposalRequest,
} from './generated';
import { getPlanQueryOptions } from './plan';
import { getProfileQueryOptions } from './profile';
import { queryKeys } from './queryKeys';

/** The result describes the plan at one moment: it is fetched once per use and never reused. */
const SINGLE_USE_OPTIONS = { gcTime: 0, staleTime: 'static', retry: false } as const;

async function refetchPlanAndProfile(account: Account): Promise<void> {
  const { queryClient } = account;
  // A request that is already in flight may predate the approval.
  await queryClient.cancelQueries({ queryKey: queryKeys.plan });
  await queryClient.cancelQueries({ queryKey: queryKeys.profile });
  await Promise.all([
    queryClient.fetchQuery({ ...getPlanQueryOptions(account), staleTime: 0 }),
    queryClient.fetchQuery({ ...getProfileQueryOptions(account), staleTime: 0 }),
  ]);
}

export function useAlternativesQuery(sessionId: string, exerciseId: string) {
  const { apiClient, outbox } = useAccount();

  return useQuery({
    ...SINGLE_USE_OPTIONS,
    queryKey: ['alternatives', sessionId, exerciseId],
    enabled: useIsOnline(),
    queryFn: async () => {
      await outbox.flush();
      const path = { session_id: sessionId, exercise_id: exerciseId };
      return (await listAlternatives({ client: apiClient, path })).data;
    },
  });
}

/** Creates a proposal for `request`, which changes nothing in the plan. `refetch` builds another. */
export function useProposalQuery(request: ProposalRequest) {
  const { apiClient, outbox } = useAccount();

  return useQuery({
    ...SINGLE_USE_OPTIONS,
    queryKey: ['proposal', request],
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) => {
      await outbox.flush();
      const { data: proposal } = await createProposal({ client: apiClient, body: request });
      // The query lost its observer during the request, so the user will never see this proposal.
      if (signal.aborted) {
        await declineProposal({ client: apiClient, path: { proposal_id: proposal.id } });
      }
      return proposal;
    },
  });
}

/** Succeeds once the plan and profile caches are fresh. Approval is idempotent, so a retry is safe. */
export function useApproveProposalMutation() {
  const account = useAccount();

  return useMutation({
    mutationFn: async (proposalId: string) => {
      await account.outbox.flush();
      const path = { proposal_id: proposalId };
      const { data: proposal } = await approveProposal({ client: account.apiClient, path });
      await refetchPlanAndProfile(account);
      return proposal;
    },
  });
}

export function useDeclineProposalMutation() {
  const account = useAccount();

  return useMutation({
    mutationFn: async (proposalId: string) => {
      const path = { proposal_id: proposalId };
      const { data: proposal } = await declineProposal({ client: account.apiClient, path });
      // An earlier approval was applied, but its response was lost.
      if (proposal.status === 'approved') await refetchPlanAndProfile(account);
      return proposal;
    },
  });
}
