import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Nutrients } from '@/api/generated';
import { ProgressRing } from '@/components/today/ProgressRing';
import { Card, ProgressBar, Skeleton, Text } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

import { formatGramProgress, formatRemainder, getRemainder, MACROS } from './macros';

const RING_SIZE = 124;
// The ring does not grow with its text.
const MAX_RING_FONT_SCALE = 1.15;

interface DaySummaryCardProps {
  eaten: Nutrients;
  targets: Nutrients;
  /** Shown below the ring and the bars. */
  children?: ReactNode;
}

export function DaySummaryCard({ eaten, targets, children }: DaySummaryCardProps) {
  const kcal = getRemainder(eaten.kcal, targets.kcal);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <ProgressRing progress={kcal.progress} color="accent" size={RING_SIZE} strokeWidth={10}>
          <View accessible role="group" aria-label={formatRemainder(kcal)} className="items-center">
            <Text
              variant="display"
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
              numberOfLines={1}
              className="-my-1"
            >
              {formatKcal(kcal.amount)}
            </Text>
            <Text variant="label" color="muted" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
              {kcal.isOver ? 'kcal over' : 'kcal left'}
            </Text>
          </View>
        </ProgressRing>
        <View className="flex-1 gap-2.5">
          {MACROS.map(({ field, label, color }) => (
            <View key={field} className="gap-1">
              <View className="flex-row flex-wrap justify-between gap-x-2">
                <Text variant="caption" color="muted">
                  {label}
                </Text>
                <Text variant="captionStrong" tabular>
                  {formatGramProgress(eaten[field], targets[field])}
                </Text>
              </View>
              <ProgressBar
                label={label}
                color={color}
                progress={getRemainder(eaten[field], targets[field]).progress}
              />
            </View>
          ))}
        </View>
      </View>
      {kcal.isOver && (
        <Text variant="caption" color="muted">
          One day changes little. The week counts.
        </Text>
      )}
      {children}
    </Card>
  );
}

export function DaySummarySkeleton() {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading your targets"
      className="flex-row items-center gap-4"
    >
      <Skeleton className="h-[124px] w-[124px]" radius={RING_SIZE / 2} />
      <View className="flex-1 gap-4">
        {MACROS.map(({ field }) => (
          <Skeleton key={field} className="h-5" />
        ))}
      </View>
    </Card>
  );
}
