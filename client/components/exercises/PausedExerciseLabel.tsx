import { View } from 'react-native';

import type { ExerciseResponse, PlannedExercise } from '@/api/generated';
import { Text } from '@/components/ui';

import { ExerciseThumbnail } from './ExerciseThumbnail';
import { describePause } from './pausedExercises';

interface PausedExerciseLabelProps {
  plannedExercise: PlannedExercise;
  exercise: ExerciseResponse;
}

/** The dimmed thumbnail, the name and the reason for the pause, as children of a row. */
export function PausedExerciseLabel({ plannedExercise, exercise }: PausedExerciseLabelProps) {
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
    </>
  );
}
