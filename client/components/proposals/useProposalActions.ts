import { useState } from 'react';

import type { ProposalResponse } from '@/api/generated';
import { useProposalActionMutation, type ProposalAction } from '@/api/proposals';
import { useServices } from '@/context/ServicesContext';

import { useApprovalToast } from './useApprovalToast';

export interface ProposalCallbacks {
  /** Called once the plan and profile caches contain the change. */
  onApproved?: (proposal: ProposalResponse) => void;
  onDeclined?: () => void;
}

/** Sends actions, and tells the user if the change that they decline is already in their plan. */
export function useAnswerMutation() {
  const showApprovalToast = useApprovalToast();
  return useProposalActionMutation((proposal) =>
    showApprovalToast('That change was already approved', proposal),
  );
}

/** Runs actions on `source`. The server's latest answer replaces it until `source` changes. */
export function useProposalActions<Source extends ProposalResponse | undefined>(
  source: Source,
  { onApproved, onDeclined }: ProposalCallbacks,
) {
  const { haptics } = useServices();
  const mutation = useAnswerMutation();
  const [answer, setAnswer] = useState<{ source: Source; proposal: ProposalResponse } | null>(null);
  const proposal = answer && answer.source === source ? answer.proposal : source;

  function handleAnswer(action: ProposalAction, answeredProposal: ProposalResponse) {
    setAnswer({ source, proposal: answeredProposal });
    if (action.type === 'approve' && answeredProposal.status === 'approved') {
      haptics.play('success');
      onApproved?.(answeredProposal);
    }
    if (action.type === 'decline') onDeclined?.();
  }

  function runAction(action: ProposalAction) {
    if (!proposal) return;
    mutation.mutate(
      { proposalId: proposal.id, action },
      { onSuccess: (answeredProposal) => handleAnswer(action, answeredProposal) },
    );
  }

  return {
    proposal,
    pendingAction: mutation.isPending ? mutation.variables.action.type : null,
    error: mutation.variables?.proposalId === proposal?.id ? mutation.error : null,
    runAction,
  };
}
