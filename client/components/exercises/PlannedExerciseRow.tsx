import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExerciseResponse, PlannedExercise, WeightUnit } from '@/api/generated';
import { Icon, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCount } from '@/utils/formatCount';
import { formatPrescription } from '@/utils/prescription';
import { getWarmupSets } from '@/utils/totals';

import { ExerciseButton } from './ExerciseButton';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { PausedExerciseLabel } from './PausedExerciseLabel';
import { TrendBadge } from './TrendBadge';

interface PlannedExerciseRowProps {
  plannedExercise: PlannedExercise;
  exercise: ExerciseResponse;
  unit: WeightUnit;
  /** Replaces the trend badge. Pass null for nothing. */
  trailing?: ReactNode;
  /** Replaces the default, which opens the exercise sheet without the targets. */
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-x-3 py-[5px]';

export function PlannedExerciseRow({
  plannedExercise,
  exercise,
  unit,
  trailing = <TrendBadge reason={plannedExercise.reason} />,
  onPress,
}: PlannedExerciseRowProps) {
  const isLargeText = useIsLargeText();
  const warmupCount = getWarmupSets(plannedExercise.sets).length;
  const content = plannedExercise.paused_region ? (
    <>
      <PausedExerciseLabel plannedExercise={plannedExercise} exercise={exercise} />
      <Icon name="pause-circle-outline" size={24} color="warning" />
    </>
  ) : (
    <>
      <ExerciseThumbnail exercise={exercise} />
      <View className="flex-1">
        <Text variant="bodyStrong">{exercise.name}</Text>
        {/* Separate texts, so that a line wraps before the warm-ups and not at their hyphen. */}
        <View className="flex-row flex-wrap gap-x-1">
          <Text variant="caption" color="muted">
            {formatPrescription(plannedExercise, exercise, unit)}
          </Text>
          {warmupCount > 0 && (
            <Text variant="caption" color="muted">
              + {formatCount(warmupCount, 'warm-up')}
            </Text>
          )}
        </View>
        {isLargeText && <View className="items-start">{trailing}</View>}
      </View>
      {!isLargeText && trailing}
    </>
  );

  if (!onPress) {
    return (
      <ExerciseButton exercise={exercise} className={ROW_CLASS_NAME}>
        {content}
      </ExerciseButton>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS_NAME} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
