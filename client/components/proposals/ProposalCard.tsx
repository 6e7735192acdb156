import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { ProposalResponse } from '@/api/generated';
import { Badge, Banner, Button, Card, Text } from '@/components/ui';
import { formatWeekdays } from '@/utils/formatWeekdays';
import { joinClassNames } from '@/utils/joinClassNames';

import { ChangeDetailsSheet } from './ChangeDetailsSheet';
import { ChangeRow } from './ChangeRow';
import { ComparisonTile } from './ComparisonTile';
import { describeChange, type DisplayContext } from './describeChange';

interface ProposalCardProps {
  title: string;
  proposal: Pick<ProposalResponse, 'status' | 'scope' | 'comparison'>;
  context: DisplayContext;
  isApproving?: boolean;
  /** True while a proposal that will replace this one is being built. */
  isRebuilding?: boolean;
  /** Why the last action failed. The actions stay available for a retry. */
  errorMessage?: string;
  onApprove: () => void;
  onDecline: () => void;
  onRebuild: () => void;
}

const BADGES = {
  pending: { label: 'Your call', tone: 'warning' },
  approved: { label: 'Approved', tone: 'accent', icon: 'checkmark' },
  declined: { label: 'Declined', tone: 'neutral' },
  stale: { label: 'Out of date', tone: 'neutral' },
} as const;

const MAX_CHANGE_ROW_COUNT = 3;

export function ProposalCard({
  title,
  proposal,
  context,
  isApproving = false,
  isRebuilding = false,
  errorMessage,
  onApprove,
  onDecline,
  onRebuild,
}: ProposalCardProps) {
  const { status } = proposal;
  const isPending = status === 'pending';

  return (
    <Card
      highlighted={isPending}
      className={joinClassNames('gap-3', !isPending && 'border-[1.5px] border-track')}
    >
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <Badge {...BADGES[status]} />
      </View>
      <View aria-busy={isRebuilding} className={isRebuilding ? 'opacity-50' : 'opacity-100'}>
        <ComparisonSummary proposal={proposal} context={context} />
      </View>
      {status === 'stale' && (
        <Banner message="Your plan has moved on since this was worked out, so it wasn’t applied." />
      )}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {status === 'stale' && (
        <Button label="Rebuild it" icon="refresh" loading={isRebuilding} onPress={onRebuild} />
      )}
      {isPending && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Decline"
            variant="secondary"
            className="grow"
            disabled={isApproving}
            onPress={onDecline}
          />
          <Button
            label="Approve"
            className="grow"
            loading={isApproving}
            disabled={isRebuilding}
            onPress={onApprove}
          />
        </View>
      )}
    </Card>
  );
}

function ComparisonSummary({ proposal, context }: Pick<ProposalCardProps, 'proposal' | 'context'>) {
  const [isDetailsVisible, setIsDetailsVisible] = useState(false);
  const { before, after, changes, notices } = proposal.comparison;
  const weekdaysBefore = formatWeekdays(before.weekdays);
  const weekdaysAfter = formatWeekdays(after.weekdays);
  const isWholePlan = proposal.scope === 'template';

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <ComparisonTile
          label={isWholePlan ? 'Sets a week' : 'Sets'}
          before={before.working_set_count}
          after={after.working_set_count}
        />
        <ComparisonTile
          label={isWholePlan ? 'Minutes a session' : 'Minutes'}
          before={before.minutes_per_session}
          after={after.minutes_per_session}
        />
      </View>
      {weekdaysBefore !== weekdaysAfter && (
        <ChangeRow type="rescheduled" title={weekdaysAfter} detail={`Was ${weekdaysBefore}`} />
      )}
      {changes.slice(0, MAX_CHANGE_ROW_COUNT).map((change, index) => (
        <ChangeRow key={index} {...describeChange(change, context)} />
      ))}
      {changes.length === 0 ? (
        <ChangeRow
          type="unchanged"
          title="Same exercises and sets"
          detail="Your next targets stay as they are."
        />
      ) : (
        <Pressable
          role="button"
          onPress={() => setIsDetailsVisible(true)}
          className="-my-3 min-h-11 justify-center active:opacity-60"
        >
          <Text variant="bodyStrong" color="accent">
            {changes.length > 1 ? `See all ${changes.length} changes` : 'See it set by set'}
          </Text>
        </Pressable>
      )}
      {notices.map((notice) => (
        <Banner key={notice} tone="warning" message={notice} />
      ))}
      <ChangeDetailsSheet
        changes={changes}
        context={context}
        visible={isDetailsVisible}
        onClose={() => setIsDetailsVisible(false)}
      />
    </View>
  );
}
