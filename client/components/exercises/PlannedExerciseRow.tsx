import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExerciseResponse, PlannedExercise, WeightUnit } from '@/api/generated';
import { Icon, Text } from '@/components/ui';
import { formatPrescription, formatWarmupCount } from '@/utils/prescription';

import { ExerciseButton } from './ExerciseButton';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { describePause } from './pausedExercises';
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

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-[5px]';

export function PlannedExerciseRow({
  plannedExercise,
  exercise,
  unit,
  trailing = <TrendBadge reason={plannedExercise.reason} />,
  onPress,
}: PlannedExerciseRowProps) {
  const prescription = formatPrescription(plannedExercise, exercise, unit, {
    includeWarmups: false,
  });
  const warmupText = formatWarmupCount(plannedExercise);
  const content = plannedExercise.paused_region ? (
    <PausedContent plannedExercise={plannedExercise} exercise={exercise} />
  ) : (
    <>
      <ExerciseThumbnail exercise={exercise} />
      <View className="flex-1">
        <Text variant="bodyStrong">{exercise.name}</Text>
        {/* Separate texts, so that a line wraps before the warm-ups and not at their hyphen. */}
        <View className="flex-row flex-wrap">
          <Text variant="caption" color="muted">
            {prescription}
            {warmupText && ' · '}
          </Text>
          {warmupText && (
            <Text variant="caption" color="muted">
              {warmupText}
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

function PausedContent({
  plannedExercise,
  exercise,
}: Pick<PlannedExerciseRowProps, 'plannedExercise' | 'exercise'>) {
  return (
    <>
      <ExerciseThumbnail exercise={exercise} isDimmed />
      <View className="flex-1">
        <Text variant="bodyStrong" color="muted">
          {exercise.name}
        </Text>
        <Text variant="caption" color="warning">
          {describePause(plannedExercise)}
        </Text>
      </View>
      <Icon name="pause-circle-outline" size={24} color="warning" />
    </>
  );
}
