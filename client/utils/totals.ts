import type {
  ExerciseResponse,
  LoggedSetResponse,
  PlannedExercise,
  SetKind,
} from '@/api/generated';

import { isOwnExerciseId } from './exerciseName';

type WeightedSet = Pick<LoggedSetResponse, 'exercise_id' | 'kind' | 'kg' | 'reps'>;

export function getWorkingSets<T extends { kind: SetKind }>(sets: readonly T[]): T[] {
  return sets.filter((set) => set.kind === 'working');
}

export function getWarmupSets<T extends { kind: SetKind }>(sets: readonly T[]): T[] {
  return sets.filter((set) => set.kind === 'warmup');
}

/** Leaves out paused exercises. */
export function countPlannedWorkingSets(exercises: readonly PlannedExercise[]): number {
  const activeExercises = exercises.filter((exercise) => !exercise.paused_region);
  return getWorkingSets(activeExercises.flatMap((exercise) => exercise.sets)).length;
}

function calculateSetKg(set: WeightedSet, exercise: ExerciseResponse | undefined): number {
  if (isOwnExerciseId(set.exercise_id)) return set.kg * set.reps;
  if (!exercise || exercise.load_type === 'assisted') return 0;
  const sideCount = exercise.is_unilateral ? 2 : 1;
  return set.kg * set.reps * exercise.implement_count * sideCount;
}

/** Sums load × reps over working sets, counting both implements and both sides. */
export function calculateTotalKg(
  sets: readonly WeightedSet[],
  catalogue: ReadonlyMap<string, ExerciseResponse>,
): number {
  return getWorkingSets(sets).reduce(
    (totalKg, set) => totalKg + calculateSetKg(set, catalogue.get(set.exercise_id)),
    0,
  );
}
