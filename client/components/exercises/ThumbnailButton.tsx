import type { ExerciseResponse } from '@/api/generated';

import { ExerciseButton } from './ExerciseButton';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { ThumbnailBadge } from './ThumbnailBadge';

/**
 * Opens the exercise sheet from a row whose own press does something else. Render it beside the
 * row's pressable: a screen reader cannot reach a button inside another.
 */
export function ThumbnailButton({ exercise }: { exercise: ExerciseResponse | undefined }) {
  if (!exercise) return <ExerciseThumbnail exercise={undefined} />;

  return (
    <ExerciseButton exercise={exercise} aria-label={`Watch ${exercise.name}`}>
      <ExerciseThumbnail exercise={exercise} />
      <ThumbnailBadge name="play-circle" color="accent" />
    </ExerciseButton>
  );
}
