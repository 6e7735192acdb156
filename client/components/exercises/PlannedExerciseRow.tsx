import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExerciseResponse, PlannedExercise, WeightUnit } from '@/api/generated';
import { Icon, Text } from '@/components/ui';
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

// At a large font scale, the badge wraps onto its own line.
const ROW_CLASS_NAME = 'flex-row flex-wrap items-center gap-x-3 py-[5px]';

export function PlannedExerciseRow({
  plannedExercise,
  exercise,
  unit,
  trailing = <TrendBadge reason={plannedExercise.reason} />,
  onPress,
}: PlannedExerciseRowProps) {
  const warmupCount = getWarmupSets(plannedExercise.sets).length;
  const content = plannedExercise.paused_region ? (
    <>
      <PausedExerciseLabel plannedExercise={plannedExercise} exercise={exercise} />
      <Icon name="pause-circle-outline" size={24} color="warning" />
    </>
  ) : (
    <>
      <ExerciseThumbnail exercise={exercise} />
      <View className="min-w-24 flex-1">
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
      </View>
      {trailing}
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
