import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { ProposalResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';

import { ProposalCard } from './ProposalCard';
import { useProposalActions, type ProposalCallbacks } from './useProposalActions';

interface ConnectedProposalCardProps extends ProposalCallbacks {
  proposal: ProposalResponse;
}

/** Shows and answers an existing proposal. Unlike `ProposalReview`, unmounting leaves it pending. */
export function ConnectedProposalCard({ proposal, ...callbacks }: ConnectedProposalCardProps) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();
  const actions = useProposalActions(proposal, callbacks);

  return (
    <ProposalCard
      proposal={actions.proposal}
      context={{ catalogue, units: { before: unit, after: unit } }}
      pendingAction={actions.pendingAction}
      errorMessage={actions.error ? getErrorMessage(actions.error) : undefined}
      onAction={actions.runAction}
    />
  );
}
