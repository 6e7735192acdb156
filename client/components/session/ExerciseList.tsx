import { useWeightUnit } from '@/api/profile';
import { useSessionExercise, useSessionValue } from '@/session/hooks';

import { CompactExerciseCard } from './CompactExerciseCard';
import { ExpandedExerciseCard } from './ExpandedExerciseCard';
import { PausedExerciseCard } from './PausedExerciseCard';

/** Each card subscribes to its own exercise, so logging a set renders no other. */
export function ExerciseList() {
  const exerciseIds = useSessionValue((session) => session.exerciseIds);
  return exerciseIds?.map((id) => <ExerciseCard key={id} exerciseId={id} />);
}

function ExerciseCard({ exerciseId }: { exerciseId: string }) {
  const unit = useWeightUnit();
  const exercise = useSessionExercise(exerciseId);
  const isExpanded = useSessionValue((session) => session.expandedExerciseId === exerciseId);

  if (!exercise) return null;
  if (exercise.planned?.paused_region && exercise.sets.length === 0) {
    return <PausedExerciseCard planned={exercise.planned} details={exercise.details} />;
  }
  if (isExpanded) return <ExpandedExerciseCard exercise={exercise} unit={unit} />;
  return <CompactExerciseCard exercise={exercise} unit={unit} />;
}
