import type { Equipment, ExerciseResponse, Muscle } from '@/api/generated';
import { isAvailable, searchExercises } from '@/components/exercises/exerciseSearch';

export interface LibraryFilter {
  query: string;
  /** Matches the primary muscle. */
  muscle: Muscle | null;
  isMyEquipmentOnly: boolean;
}

export const EMPTY_FILTER: LibraryFilter = { query: '', muscle: null, isMyEquipmentOnly: false };

/** Orders the matches by relevance to `query`, or by name when it is blank. */
export function filterExercises(
  exercises: readonly ExerciseResponse[],
  { query, muscle, isMyEquipmentOnly }: LibraryFilter,
  equipment: readonly Equipment[],
): ExerciseResponse[] {
  const candidates = exercises
    .filter((exercise) => muscle === null || exercise.primary_muscle === muscle)
    .filter((exercise) => !isMyEquipmentOnly || isAvailable(exercise, equipment));

  if (query.trim() !== '') return searchExercises(candidates, query, equipment, Infinity);
  return candidates.sort((first, second) => (first.name < second.name ? -1 : 1));
}
