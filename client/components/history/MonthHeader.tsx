import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import { useWeightUnit } from '@/api/profile';
import { Text } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';
import { calculateSessionTotals } from '@/utils/sessionTotals';
import { formatTotalWeight } from '@/utils/weight';

import { isLiftingSession, type MonthSection } from './grouping';

interface MonthHeaderProps {
  section: MonthSection;
  /** False when a later page may hold more of the month, which would make its totals wrong. */
  isComplete: boolean;
}

export function MonthHeader({ section, isComplete }: MonthHeaderProps) {
  const unit = useWeightUnit();
  const liftingSessions = section.data.filter(isLiftingSession);
  const { totalKg } = calculateSessionTotals(liftingSessions, useCatalogue());

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-background px-4 py-2">
      <Text role="heading" variant="heading">
        {section.key}
      </Text>
      {isComplete && (
        <Text variant="caption" color="muted">
          {formatCount(section.data.length, 'session')}
          {totalKg > 0 && ` · ${formatTotalWeight(totalKg, unit)}`}
        </Text>
      )}
    </View>
  );
}
