import { View } from 'react-native';

import type { ProposalResponse } from '@/api/generated';
import type { ProposalAction } from '@/api/proposals';
import { Badge, Banner, Button, Card, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinClassNames } from '@/utils/joinClassNames';

import { ComparisonSummary, DetailsLink } from './ComparisonSummary';
import type { DisplayContext } from './describeChange';
import { ScopeControl } from './ScopeControl';

interface ProposalActionsProps {
  proposal: ProposalResponse;
  /** The action that awaits the server's answer. */
  pendingAction: ProposalAction['type'] | null;
  /** Pass false if rebuilding a stale proposal is known to fail. */
  canRebuild?: boolean;
  onAction: (action: ProposalAction) => void;
}

interface ProposalCardProps extends ProposalActionsProps {
  context: DisplayContext;
  /** Why the last action failed. The actions stay available for a retry. */
  errorMessage?: string;
}

const BADGES = {
  pending: { label: 'Your call', tone: 'warning' },
  approved: { label: 'Approved', tone: 'accent', icon: 'checkmark' },
  declined: { label: 'Declined', tone: 'neutral' },
  stale: { label: 'Out of date', tone: 'neutral' },
  undone: { label: 'Undone', tone: 'neutral', icon: 'arrow-undo' },
} as const;

const OUTCOMES = {
  declined: 'Your plan stayed as it was.',
  undone: 'Your plan is back as it was.',
  stale: 'Your plan has moved on since this was worked out, so it wasn’t applied.',
};

export function ProposalCard({ context, errorMessage, ...actionProps }: ProposalCardProps) {
  const { proposal, pendingAction, onAction } = actionProps;
  const { status } = proposal;
  const isLargeText = useIsLargeText();
  const isPending = status === 'pending';
  const isRebuilding = pendingAction === 'rebuild';

  return (
    <Card
      role="group"
      aria-label={proposal.title}
      highlighted={isPending}
      className={joinClassNames('gap-3', !isPending && 'border-[1.5px] border-track')}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text role="heading" variant="heading" className={isLargeText ? 'w-full' : 'flex-1'}>
          {proposal.title}
        </Text>
        <Badge {...BADGES[status]} />
      </View>
      <View
        aria-busy={isRebuilding}
        className={joinClassNames('gap-3', isRebuilding ? 'opacity-50' : 'opacity-100')}
      >
        {status === 'declined' || status === 'undone' || status === 'stale' ? (
          <>
            <Text color="muted">{OUTCOMES[status]}</Text>
            <DetailsLink proposal={proposal} context={context} />
          </>
        ) : (
          <ComparisonSummary proposal={proposal} context={context} />
        )}
        {isPending && proposal.can_change_scope && (
          <ScopeControl
            proposal={proposal}
            onChange={(scope) => !pendingAction && onAction({ type: 'rebuild', scope })}
          />
        )}
      </View>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ProposalActions {...actionProps} />
    </Card>
  );
}

function ProposalActions({
  proposal,
  pendingAction,
  canRebuild = true,
  onAction,
}: ProposalActionsProps) {
  function getButtonProps(type: ProposalAction['type']) {
    return {
      loading: pendingAction === type,
      disabled: pendingAction !== null && pendingAction !== type,
      onPress: () => onAction({ type }),
    };
  }

  if (proposal.status === 'pending') {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Decline"
          variant="secondary"
          className="grow basis-2/5"
          {...getButtonProps('decline')}
        />
        <Button label="Approve" className="grow basis-2/5" {...getButtonProps('approve')} />
      </View>
    );
  }
  if (proposal.status === 'stale' && canRebuild) {
    return <Button label="Rebuild it" icon="refresh" {...getButtonProps('rebuild')} />;
  }
  if (!proposal.can_undo) return null;
  return (
    <Button
      label="Undo"
      icon="arrow-undo"
      variant="secondary"
      size="medium"
      {...getButtonProps('undo')}
    />
  );
}
