import type { Catalogue } from '@/api/exercises';

/** An import creates the user's own exercises. Their id is this prefix and the name. */
const OWN_ID_PREFIX = 'own:';

export function isOwnExerciseId(exerciseId: string): boolean {
  return exerciseId.startsWith(OWN_ID_PREFIX);
}

export function getExerciseName(catalogue: Catalogue, exerciseId: string): string {
  if (isOwnExerciseId(exerciseId)) return exerciseId.slice(OWN_ID_PREFIX.length);
  return catalogue.get(exerciseId)?.name ?? 'Exercise';
}
