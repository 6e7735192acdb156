import type { Catalogue } from '@/api/exercises';
import type { ExerciseResponse, LoggedSetResponse } from '@/api/generated';

import { getExerciseName } from './exerciseName';
import type { ExerciseLoad } from './prescription';

export type LoggedExercise = ExerciseLoad & Pick<ExerciseResponse, 'id' | 'name'>;

type LoggedLoad = Pick<LoggedSetResponse, 'exercise_id' | 'target_kg' | 'target_duration_seconds'>;

/**
 * What showing or editing `set` needs. An import adds own exercises, and weights on bodyweight
 * exercises. Both behave as a machine does: one weight, with no plates.
 */
export function getLoggedExercise(catalogue: Catalogue, set: LoggedLoad): LoggedExercise {
  const exercise: LoggedExercise = catalogue.get(set.exercise_id) ?? {
    id: set.exercise_id,
    name: getExerciseName(catalogue, set.exercise_id),
    load_type: set.target_duration_seconds === null ? 'bodyweight' : 'hold',
    implement_count: 1,
    is_unilateral: false,
  };
  const hasAddedWeight = exercise.load_type === 'bodyweight' && set.target_kg > 0;
  return hasAddedWeight ? { ...exercise, load_type: 'machine' } : exercise;
}
