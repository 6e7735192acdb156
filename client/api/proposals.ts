import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import {
  approveProposal,
  createProposal,
  declineProposal,
  listAlternatives,
  rebuildProposal,
  undoProposal,
  type DiffScope,
  type ProposalRequest,
  type ProposalResponse,
} from './generated';
import { queryKeys } from './queryKeys';
import { refetchAfterPlanChange } from './refetchAfterPlanChange';

/** The result describes the plan at one moment: it is fetched once per use and never reused. */
const SINGLE_USE_OPTIONS = { gcTime: 0, staleTime: 'static', retry: false } as const;

export type ProposalAction =
  | { type: 'approve' | 'decline' | 'undo' }
  /** Replaces the proposal with a new one for the current plan. `scope` defaults to its own. */
  | { type: 'rebuild'; scope?: DiffScope };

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

async function sendAction(
  { apiClient: client, outbox }: Account,
  proposalId: string,
  action: ProposalAction,
): Promise<ProposalResponse> {
  const options = { client, path: { proposal_id: proposalId } };
  if (action.type === 'decline') return (await declineProposal(options)).data;

  // The server validates the other actions against the logged sets.
  await outbox.flush();
  switch (action.type) {
    case 'approve':
      return (await approveProposal(options)).data;
    case 'undo':
      return (await undoProposal(options)).data;
    case 'rebuild':
      return (await rebuildProposal({ ...options, body: { scope: action.scope } })).data;
  }
}

/**
 * Succeeds once the caches reflect the result. Approve, decline and undo are idempotent.
 * `onAlreadyApproved` is called, even after unmounting, if a decline finds the proposal approved.
 */
export function useProposalActionMutation(
  onAlreadyApproved?: (proposal: ProposalResponse) => void,
) {
  const account = useAccount();

  return useMutation({
    mutationFn: async ({ proposalId, action }: { proposalId: string; action: ProposalAction }) => {
      const proposal = await sendAction(account, proposalId, action);
      // A decline also returns "approved" if the response to an earlier approval was lost.
      if (action.type === 'decline' && proposal.status === 'approved')
        onAlreadyApproved?.(proposal);
      if (proposal.status === 'approved' || proposal.status === 'undone') {
        await refetchAfterPlanChange(account);
      } else {
        void account.queryClient.invalidateQueries({ queryKey: queryKeys.coachMessages });
      }
      return proposal;
    },
  });
}
