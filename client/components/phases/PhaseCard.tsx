import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { PhaseSummary } from '@/api/generated';
import { useNutritionTargetsQuery } from '@/api/nutritionTargets';
import { StatTile } from '@/components/exercises/StatTile';
import { Banner, Button, Card, Icon, RetryBanner, Skeleton, Text } from '@/components/ui';

import { GoalIcon } from './GoalIcon';
import { PhaseHeading } from './PhaseHeading';
import { formatRate } from './phaseText';

export function PhaseCard() {
  const { data, error, refetch } = useNutritionTargetsQuery();

  if (data) return data.phase ? <RunningPhaseCard phase={data.phase} /> : <NoPhaseCard />;
  if (!error) return <PhaseCardSkeleton />;
  return (
    <RetryBanner
      title="Your phase didn’t load"
      message={getErrorMessage(error)}
      onRetry={() => void refetch()}
    />
  );
}

export function PhaseCardSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading your phase" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-12 w-12" />
        <View className="gap-2">
          <Skeleton className="h-5 w-24" />
          <Skeleton className="h-3.5 w-44" />
        </View>
      </View>
      <Skeleton className="h-14 w-full" />
    </Card>
  );
}

function RunningPhaseCard({ phase }: { phase: PhaseSummary }) {
  const router = useRouter();
  const { advice, rate_percent: rate } = phase;

  return (
    <Card className="gap-3" onPress={() => router.push('/phase')}>
      <PhaseHeading phase={phase} />
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label={phase.is_early_estimate ? 'Early estimate' : 'Last week'}
          value={rate === null ? '–' : formatRate(rate)}
        />
        <StatTile label="Weekly target" value={formatRate(phase.target_rate_percent)} />
      </View>
      {advice && <Banner tone="warning" title={advice.title} message={advice.text} />}
      <View className="flex-row items-center justify-between">
        <Text variant="bodyStrong" color="accent">
          Weekly reports and targets
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Card>
  );
}

function NoPhaseCard() {
  const router = useRouter();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <GoalIcon goal="maintain" />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            Lose fat or build muscle?
          </Text>
          <Text variant="caption" color="muted">
            You’re eating to maintain. A phase sets your food and training, and checks your pace
            each week.
          </Text>
        </View>
      </View>
      <Button
        label="Find my phase"
        variant="secondary"
        size="medium"
        onPress={() => router.push('/phase/setup')}
      />
    </Card>
  );
}
