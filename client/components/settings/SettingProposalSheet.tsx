import type { ReactNode } from 'react';

import type { ProposalRequest, ProposalResponse } from '@/api/generated';
import { ProposalReview } from '@/components/proposals/ProposalReview';
import { Sheet } from '@/components/ui';

export type SettingChange = ProposalRequest['operations'][number];

interface SettingProposalSheetProps {
  /** Keep it set while the sheet closes, or the card disappears during the animation. */
  change: SettingChange | null;
  visible: boolean;
  /** Shown above the card. */
  header?: ReactNode;
  onApproved: (proposal: ProposalResponse) => void;
  onClose: () => void;
}

export function SettingProposalSheet({
  change,
  visible,
  header,
  onApproved,
  onClose,
}: SettingProposalSheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Review changes"
      subtitle="Nothing changes until you approve."
    >
      {change && (
        <ProposalReview
          request={{ scope: 'template', session_id: null, operations: [change] }}
          onApproved={(proposal) => {
            onClose();
            onApproved(proposal);
          }}
          onDeclined={onClose}
          header={header}
        />
      )}
    </Sheet>
  );
}
