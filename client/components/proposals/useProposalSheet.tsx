import { useState } from 'react';

import type { ProposalResponse } from '@/api/generated';
import { Sheet } from '@/components/ui';

import { ConnectedProposalCard } from './ConnectedProposalCard';
import { useApprovalToast } from './useApprovalToast';

/** Offers a proposal that the server raised in answer to another request. Render `sheet`. */
export function useProposalSheet(title: string) {
  const showApprovalToast = useApprovalToast();
  // Outlives the open sheet, which needs its content while it animates out.
  const [proposal, setProposal] = useState<ProposalResponse | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  function showProposal(nextProposal: ProposalResponse) {
    setProposal(nextProposal);
    setIsVisible(true);
  }

  function handleApproved(approvedProposal: ProposalResponse) {
    showApprovalToast('Plan updated', approvedProposal);
    closeSheet();
  }

  const sheet = proposal && (
    <Sheet
      visible={isVisible}
      onClose={closeSheet}
      title={title}
      subtitle="Nothing changes until you approve."
    >
      <ConnectedProposalCard
        proposal={proposal}
        onApproved={handleApproved}
        onDeclined={closeSheet}
      />
    </Sheet>
  );

  return { showProposal, sheet };
}
