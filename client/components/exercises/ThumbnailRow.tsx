import { View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { Text } from '@/components/ui';

import { ExerciseThumbnail } from './ExerciseThumbnail';

// The most tiles that fit on one line of a card on a 360-point screen.
const MAX_TILE_COUNT = 6;

/** Decorative. When the exercises exceed the row, the last tile counts the remainder. */
export function ThumbnailRow({ exercises, size }: { exercises: ExerciseResponse[]; size: number }) {
  const visibleExercises =
    exercises.length > MAX_TILE_COUNT ? exercises.slice(0, MAX_TILE_COUNT - 1) : exercises;
  const hiddenCount = exercises.length - visibleExercises.length;

  return (
    <View aria-hidden className="flex-row flex-wrap gap-1.5">
      {visibleExercises.map((exercise) => (
        <ExerciseThumbnail key={exercise.id} exercise={exercise} size={size} />
      ))}
      {hiddenCount > 0 && (
        <View
          className="items-center justify-center rounded-control bg-inset"
          style={{ minWidth: size }}
        >
          <Text variant="labelStrong" color="muted">
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}
