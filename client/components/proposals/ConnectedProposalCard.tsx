import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { ProposalResponse } from '@/api/generated';
import { useMemoryQuery } from '@/api/memory';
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
  const memory = useMemoryQuery().data;
  const isCoveredInjuryRemoved = proposal.covered_regions.some((region) =>
    memory?.items.every((item) => item.kind !== 'injury' || item.body_region !== region),
  );

  return (
    <ProposalCard
      proposal={actions.proposal}
      context={{ catalogue, units: { before: unit, after: unit } }}
      pendingAction={actions.pendingAction}
      errorMessage={actions.error ? getErrorMessage(actions.error) : undefined}
      canRebuild={!isCoveredInjuryRemoved}
      onAction={actions.runAction}
    />
  );
}
