import type { ProposalResponse } from '@/api/generated';
import { useProposalActionMutation } from '@/api/proposals';
import { useToast } from '@/context/ToastContext';
import { useUndoToast } from '@/hooks/useUndoToast';

/** Returns a function that confirms an approved proposal in a toast, with Undo if it allows one. */
export function useApprovalToast() {
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { mutateAsync: sendAction } = useProposalActionMutation();

  // The toast outlives the calling component, whose `mutate` callbacks would no longer run.
  async function undoProposal(proposalId: string) {
    await sendAction({ proposalId, action: { type: 'undo' } });
    showToast({ message: 'Change undone' });
  }

  return function showApprovalToast(message: string, proposal: ProposalResponse): void {
    if (proposal.can_undo) showUndoToast(message, () => undoProposal(proposal.id));
    else showToast({ message });
  };
}
