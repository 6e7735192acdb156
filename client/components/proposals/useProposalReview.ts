import { useEffect, useRef } from 'react';

import type { ProposalRequest } from '@/api/generated';
import { useProposalQuery, type ProposalAction } from '@/api/proposals';

import {
  useAnswerMutation,
  useProposalActions,
  type ProposalCallbacks,
} from './useProposalActions';

/**
 * Builds a proposal for `request` and tracks the answer. One that is still unanswered when
 * `request` changes or the component unmounts is declined.
 */
export function useProposalReview(
  request: ProposalRequest,
  { onApproved, onDeclined }: Required<ProposalCallbacks>,
) {
  const query = useProposalQuery(request);
  const actions = useProposalActions(query.data, { onApproved });
  const { mutate: sendAction } = useAnswerMutation();
  const answeredIdRef = useRef<string | undefined>(undefined);
  const proposalId = actions.proposal?.id;

  useEffect(() => {
    if (actions.error) answeredIdRef.current = undefined;
  }, [actions.error]);

  useEffect(() => {
    return () => {
      if (!proposalId || answeredIdRef.current === proposalId) return;
      sendAction({ proposalId, action: { type: 'decline' } });
    };
  }, [proposalId, sendAction]);

  function runAction(action: ProposalAction) {
    answeredIdRef.current = proposalId;
    actions.runAction(action);
    // Does not wait for the server: an undelivered decline leaves the plan unchanged too.
    if (action.type === 'decline') onDeclined();
  }

  return {
    proposal: actions.proposal,
    pendingAction: actions.pendingAction,
    error: query.error ?? actions.error,
    isBuilding: query.isFetching || query.isPlaceholderData,
    runAction,
    retryBuild: () => void query.refetch(),
  };
}
