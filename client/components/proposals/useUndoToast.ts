import { getErrorMessage } from '@/api/errors';
import type { ProposalResponse } from '@/api/generated';
import { useProposalActionMutation } from '@/api/proposals';
import { useToast } from '@/context/ToastContext';

/** Returns a function that confirms an approved proposal in a toast, with Undo if it allows one. */
export function useUndoToast() {
  const showToast = useToast();
  const { mutateAsync: sendAction } = useProposalActionMutation();

  // The toast outlives the calling component, whose `mutate` callbacks would no longer run.
  async function undoProposal(proposalId: string) {
    try {
      await sendAction({ proposalId, action: { type: 'undo' } });
      showToast({ message: 'Change undone' });
    } catch (error) {
      showToast({ type: 'error', message: getErrorMessage(error) });
    }
  }

  return function showUndoToast(message: string, proposal: ProposalResponse): void {
    const action = { label: 'Undo', onPress: () => void undoProposal(proposal.id) };
    showToast({ message, action: proposal.can_undo ? action : undefined });
  };
}
