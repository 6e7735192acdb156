import { View } from 'react-native';

import type { Nutrients } from '@/api/generated';
import { formatGramProgress, getRemainder, MACROS } from '@/components/food/macros';
import { Badge, Card, ProgressBar, Text } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

interface PlanTotalsCardProps {
  /** The logged and the planned meals together. */
  total: Nutrients;
  targets: Nutrients;
  eatenKcal: number;
  isOnTarget: boolean;
}

export function PlanTotalsCard({ total, targets, eatenKcal, isOnTarget }: PlanTotalsCardProps) {
  const plannedKcal = Math.round(total.kcal) - Math.round(eatenKcal);
  const parts = [
    eatenKcal >= 1 && `${formatKcal(eatenKcal)} eaten`,
    plannedKcal >= 1 && `${formatKcal(plannedKcal)} planned`,
  ];

  return (
    <Card role="group" aria-label="Day total" className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="display">{formatKcal(total.kcal)}</Text>
            <Text variant="caption" color="muted">
              of {formatKcal(targets.kcal)} kcal
            </Text>
          </View>
          {isOnTarget && (
            <View>
              <Badge tone="accent" icon="checkmark" label="On target" />
            </View>
          )}
        </View>
        {eatenKcal >= 1 && (
          <Text variant="caption" color="muted">
            {parts.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        {MACROS.map(({ field, label, color }) => (
          <View key={field} className="flex-1 gap-1">
            <ProgressBar
              label={label}
              color={color}
              progress={getRemainder(total[field], targets[field]).progress}
            />
            <View>
              <Text variant="captionStrong" tabular>
                {formatGramProgress(total[field], targets[field])}
              </Text>
              <Text variant="label" color="muted">
                {label}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {isOnTarget && (
        <Text variant="caption" color="muted">
          Calories and protein fit. The rest can vary.
        </Text>
      )}
    </Card>
  );
}
