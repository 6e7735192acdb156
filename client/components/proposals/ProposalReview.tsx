import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { ProposalRequest, ProposalResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Banner, EmptyState, ErrorState } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ProposalCard } from './ProposalCard';
import { ProposalCardSkeleton } from './ProposalCardSkeleton';
import { useProposalReview } from './useProposalReview';

interface ProposalReviewProps {
  request: ProposalRequest;
  /** Called once the plan and profile caches contain the change. */
  onApproved: (proposal: ProposalResponse) => void;
  onDeclined: () => void;
  /** Controls above and below the card. They are locked during approval. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the card if the proposal changes no exercise. */
  noChangesState?: ReactNode;
}

/** Shows the proposal for `request`. Unmounting it declines a proposal that is still pending. */
export function ProposalReview({
  request,
  onApproved,
  onDeclined,
  header,
  footer,
  noChangesState,
}: ProposalReviewProps) {
  const catalogue = useCatalogue();
  const isOnline = useIsOnline();
  // Approval can change the profile's unit while the card still shows the old plan.
  const [unitBefore] = useState(useWeightUnit());
  const unitChange = request.operations.find((operation) => operation.kind === 'change_units');
  const units = { before: unitBefore, after: unitChange?.weight_unit ?? unitBefore };
  const review = useProposalReview(request, { onApproved, onDeclined });
  const { proposal, error, isBuilding, pendingAction } = review;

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
      if (error instanceof ApiError && error.status === 422) {
        return <Banner tone="warning" title="That doesn’t fit your plan" message={error.message} />;
      }
      return (
        <ErrorState
          title="That didn’t work"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          onRetry={review.retryBuild}
        />
      );
    }
    if (noChangesState && proposal.comparison.changes.length === 0) return noChangesState;
    return (
      <ProposalCard
        proposal={proposal}
        context={{ catalogue, units }}
        pendingAction={isBuilding ? 'rebuild' : pendingAction}
        errorMessage={error ? getErrorMessage(error) : undefined}
        onAction={review.runAction}
      />
    );
  }

  return (
    <View
      className="gap-3"
      style={{ pointerEvents: pendingAction === 'approve' ? 'none' : 'auto' }}
    >
      {header}
      {renderContent()}
      {footer}
    </View>
  );
}
