import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { SessionResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Badge, Card, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { formatCount } from '@/utils/formatCount';
import { formatTotalWeight } from '@/utils/weight';

import { RingStat } from './RingStat';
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
        <CountStat
          icon="barbell"
          color="accent"
          noun="session"
          count={progress.doneSessionCount}
          expectedCount={progress.expectedSessionCount}
        />
        <CountStat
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

interface CountStatProps {
  icon: IconName;
  color: ColorToken;
  noun: string;
  count: number;
  expectedCount: number;
}

function CountStat({ noun, count, expectedCount, ...ringProps }: CountStatProps) {
  return (
    <RingStat
      {...ringProps}
      progress={count / Math.max(1, expectedCount)}
      label={`${count} of ${formatCount(expectedCount, noun)} this week`}
      caption={`${noun}s`}
    >
      {count}
      <Text variant="heading" color="muted">
        /{expectedCount}
      </Text>
    </RingStat>
  );
}
