import { router } from 'expo-router';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { MemoryChangeResponse, ProposalResponse } from '@/api/generated';
import { ConnectedProposalCard } from '@/components/proposals/ConnectedProposalCard';
import { ProposalCardSkeleton } from '@/components/proposals/ProposalCardSkeleton';
import { Banner, Button, ErrorState } from '@/components/ui';
import { formatShortDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';

interface InjuryReviewProps {
  /** Undefined until the server has stored the injury. */
  change: MemoryChangeResponse | undefined;
  error: Error | null;
  onRetry: () => void;
  onApproved: (proposal: ProposalResponse) => void;
  onClose: () => void;
}

function describeEffect({ item, paused_exercise_ids, proposal }: MemoryChangeResponse): string {
  const pausedCount = paused_exercise_ids.length;
  return [
    pausedCount > 0 && `${formatCount(pausedCount, 'lift')} paused.`,
    pausedCount === 0 && !proposal && 'Nothing in your plan loads it.',
    item?.expires_on && `I’ll check in on ${formatShortDate(item.expires_on)}.`,
    'If it’s sharp or worsening, get it seen.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The outcome of reporting an injury: what was remembered, and the replacements to approve. */
export function InjuryReview({ change, error, onRetry, onApproved, onClose }: InjuryReviewProps) {
  function openMemory() {
    onClose();
    router.push('/memory');
  }

  if (error) {
    return (
      <ErrorState title="That didn’t save" message={getErrorMessage(error)} onRetry={onRetry} />
    );
  }
  if (!change) return <ProposalCardSkeleton />;

  return (
    <View className="gap-3">
      <Banner icon="bookmark" title="Saved to Memory" message={describeEffect(change)} />
      {change.proposal ? (
        <ConnectedProposalCard
          proposal={change.proposal}
          onApproved={onApproved}
          onDeclined={onClose}
        />
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
      <Button
        label="Wrong spot? Delete it in Memory"
        variant="ghost"
        size="medium"
        onPress={openMemory}
      />
    </View>
  );
}
