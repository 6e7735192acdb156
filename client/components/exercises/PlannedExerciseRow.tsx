import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExerciseResponse, PlannedExercise, WeightUnit } from '@/api/generated';
import { Text } from '@/components/ui';
import { formatPrescription } from '@/utils/prescription';

import { ExerciseThumbnail } from './ExerciseThumbnail';
import { TrendBadge } from './TrendBadge';

interface PlannedExerciseRowProps {
  plannedExercise: PlannedExercise;
  exercise: ExerciseResponse;
  unit: WeightUnit;
  /** Replaces the prescription. */
  subtitle?: string;
  /** Replaces the trend badge. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-[5px]';

export function PlannedExerciseRow({
  plannedExercise,
  exercise,
  unit,
  subtitle = formatPrescription(plannedExercise, exercise, unit),
  trailing = <TrendBadge reason={plannedExercise.reason} />,
  onPress,
}: PlannedExerciseRowProps) {
  const content = (
    <>
      <ExerciseThumbnail muscle={exercise.primary_muscle} />
      <View className="flex-1">
        <Text variant="bodyStrong">{exercise.name}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS_NAME} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
