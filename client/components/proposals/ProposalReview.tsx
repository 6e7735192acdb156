import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { ProposalRequest } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { EmptyState, ErrorState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ProposalCard } from './ProposalCard';
import { ProposalCardSkeleton } from './ProposalCardSkeleton';
import { useProposalReview } from './useProposalReview';

interface ProposalReviewProps {
  title: string;
  request: ProposalRequest;
  /** Called once the plan and profile caches contain the change. */
  onApproved: () => void;
  onDeclined: () => void;
  /** Controls above and below the card. They are locked during approval. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Shows the proposal for `request`. Unmounting it declines a proposal that is still pending. */
export function ProposalReview({
  title,
  request,
  onApproved,
  onDeclined,
  header,
  footer,
}: ProposalReviewProps) {
  const { haptics } = useServices();
  const catalogue = useCatalogue();
  const isOnline = useIsOnline();
  // Approval can change the profile's unit while the card still shows the old plan.
  const [unitBefore] = useState(useWeightUnit());
  const unitChange = request.operations.find((operation) => operation.kind === 'change_units');
  const units = { before: unitBefore, after: unitChange?.weight_unit ?? unitBefore };
  const review = useProposalReview(request, () => {
    haptics.play('success');
    onApproved();
  });
  const { proposal, error, isBuilding } = review;

  function renderContent() {
    if (!isOnline && (!proposal || isBuilding)) {
      return (
        <EmptyState
          tone="warning"
          icon="cloud-offline-outline"
          title="You’re offline"
          message="Changing your plan needs a connection. This will carry on when you’re back online."
        />
      );
    }
    if (!proposal) {
      if (!error) return <ProposalCardSkeleton />;
      return (
        <ErrorState
          title="That didn’t work"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          onRetry={review.rebuildProposal}
        />
      );
    }
    return (
      <ProposalCard
        title={title}
        proposal={proposal}
        context={{ catalogue, units }}
        isApproving={review.isApproving}
        isRebuilding={isBuilding}
        errorMessage={error ? getErrorMessage(error) : undefined}
        onApprove={() => review.approveProposal(proposal.id)}
        onDecline={() => {
          review.declineProposal(proposal.id);
          onDeclined();
        }}
        onRebuild={review.rebuildProposal}
      />
    );
  }

  return (
    <View className="gap-3" style={{ pointerEvents: review.isApproving ? 'none' : 'auto' }}>
      {header}
      {renderContent()}
      {footer}
    </View>
  );
}
