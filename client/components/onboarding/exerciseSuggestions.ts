import type { Equipment, ExerciseResponse } from '@/api/generated';
import { isAvailable } from '@/components/exercises/exerciseSearch';

const MAX_SUGGESTION_COUNT = 6;

/** Movements that are often avoided, with some for every kind of equipment. */
const SUGGESTED_EXERCISE_IDS = [
  'deadlift',
  'back_squat',
  'bulgarian_split_squat',
  'overhead_press',
  'pull_up',
  'dumbbell_lunge',
  'dumbbell_shoulder_press',
  'kettlebell_swing',
  'reverse_lunge',
  'push_up',
  'plank',
  'split_squat',
  'pike_push_up',
];

export function listSuggestions(
  exercises: readonly ExerciseResponse[],
  equipment: readonly Equipment[],
): ExerciseResponse[] {
  return SUGGESTED_EXERCISE_IDS.flatMap((id) => exercises.find((item) => item.id === id) ?? [])
    .filter((exercise) => isAvailable(exercise, equipment))
    .slice(0, MAX_SUGGESTION_COUNT);
}
