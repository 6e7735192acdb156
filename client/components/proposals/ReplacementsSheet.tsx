import type { BodyRegion, ProposalResponse } from '@/api/generated';
import { EmptyState, Sheet } from '@/components/ui';

import { ProposalReview } from './ProposalReview';
import { useApprovalToast } from './useApprovalToast';

interface ReplacementsSheetProps {
  sessionId: string;
  /** Keep it constant while the sheet is open: a change builds another proposal. */
  bodyRegions: BodyRegion[];
  visible: boolean;
  onClose: () => void;
}

/** Proposes replacements for the exercises that injuries to `bodyRegions` have paused. */
export function ReplacementsSheet({
  sessionId,
  bodyRegions,
  ...sheetProps
}: ReplacementsSheetProps) {
  const showApprovalToast = useApprovalToast();

  function handleApproved(proposal: ProposalResponse) {
    showApprovalToast('Replacements are in', proposal);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Replacements" subtitle="Until you say it’s better." {...sheetProps}>
      <ProposalReview
        request={{
          scope: 'template',
          session_id: sessionId,
          operations: bodyRegions.map((region) => ({ kind: 'cover_injury', body_region: region })),
        }}
        onApproved={handleApproved}
        onDeclined={sheetProps.onClose}
        noChangesState={
          <EmptyState
            icon="bandage-outline"
            title="Nothing safe to swap in"
            message="With your equipment, every alternative loads the same spot. These lifts wait until you’re better."
          />
        }
      />
    </Sheet>
  );
}
