import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { SessionResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Badge, Card, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { formatCount } from '@/utils/formatCount';
import { formatTotalWeight } from '@/utils/weight';

import { ProgressRing } from './ProgressRing';
import { calculateWeekProgress } from './weekProgress';

export function WeekSummaryCard({ weekSessions }: { weekSessions: SessionResponse[] }) {
  const unit = useWeightUnit();
  const progress = calculateWeekProgress(weekSessions, useCatalogue());

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          This week
        </Text>
        {progress.totalKg > 0 && (
          <Badge tone="accent" label={`${formatTotalWeight(progress.totalKg, unit)} moved`} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <RingStat
          icon="barbell"
          color="accent"
          noun="session"
          count={progress.doneSessionCount}
          expectedCount={progress.expectedSessionCount}
        />
        <RingStat
          icon="layers"
          color="info"
          noun="set"
          count={progress.workingSetCount}
          expectedCount={progress.expectedSetCount}
        />
      </View>
    </Card>
  );
}

interface RingStatProps {
  icon: IconName;
  color: ColorToken;
  noun: string;
  count: number;
  expectedCount: number;
}

function RingStat({ icon, color, noun, count, expectedCount }: RingStatProps) {
  return (
    <View
      accessible
      aria-label={`${count} of ${formatCount(expectedCount, noun)} this week`}
      className="grow flex-row items-center gap-2.5"
    >
      <ProgressRing progress={count / Math.max(1, expectedCount)} icon={icon} color={color} />
      <View>
        <Text variant="title">
          {count}
          <Text variant="heading" color="muted">
            /{expectedCount}
          </Text>
        </Text>
        <Text variant="caption" color="muted">
          {noun}s
        </Text>
      </View>
    </View>
  );
}
