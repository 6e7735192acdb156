import { useEffect, useRef } from 'react';

import type { ProposalRequest, ProposalResponse } from '@/api/generated';
import {
  useApproveProposalMutation,
  useDeclineProposalMutation,
  useProposalQuery,
} from '@/api/proposals';

/**
 * Builds a proposal for `request` and tracks the answer. One that is still unanswered when
 * `request` changes or the component unmounts is declined.
 */
export function useProposalReview(request: ProposalRequest, onApproved: () => void) {
  const query = useProposalQuery(request);
  const approval = useApproveProposalMutation();
  const { mutate: sendDecline, variables: declinedId } = useDeclineProposalMutation();
  const answeredIdRef = useRef<string | null>(null);
  const proposalId = query.data?.id;

  useEffect(() => {
    return () => {
      if (proposalId && answeredIdRef.current !== proposalId) sendDecline(proposalId);
    };
  }, [proposalId, sendDecline]);

  function approveProposal(id: string) {
    answeredIdRef.current = id;
    approval.mutate(id, {
      onSuccess: ({ status }) => {
        if (status === 'approved') onApproved();
      },
      onError: () => {
        answeredIdRef.current = null;
      },
    });
  }

  /** Does not wait for the server: an undelivered decline leaves the plan unchanged too. */
  function declineProposal(id: string) {
    answeredIdRef.current = id;
    sendDecline(id);
  }

  function getCurrentProposal(): ProposalResponse | undefined {
    if (!query.data) return undefined;
    if (declinedId === proposalId) return { ...query.data, status: 'declined' };
    return approval.data?.id === proposalId ? approval.data : query.data;
  }

  return {
    proposal: getCurrentProposal(),
    error: query.error ?? (approval.variables === proposalId ? approval.error : null),
    isApproving: approval.isPending,
    isBuilding: query.isFetching || query.isPlaceholderData,
    approveProposal,
    declineProposal,
    rebuildProposal: () => void query.refetch(),
  };
}
