import type { Catalogue } from '@/api/exercises';
import type { ExerciseResponse, ImportedName } from '@/api/generated';

import type { Draft } from './useImportFlow';

/** The user's choice for `item`, or else the server's match. Undefined for an own exercise. */
export function findMatchedExercise(
  { name, exercise_id }: ImportedName,
  { choices }: Draft,
  catalogue: Catalogue,
): ExerciseResponse | undefined {
  const exerciseId = choices.has(name) ? choices.get(name) : exercise_id;
  return exerciseId ? catalogue.get(exerciseId) : undefined;
}

/** Returns the commonest name that is matched to a lift with a weight in each hand. */
export function findDumbbellExample(draft: Draft, catalogue: Catalogue): ImportedName | undefined {
  return draft.preview.names.find(
    (item) => item.max_kg > 0 && findMatchedExercise(item, draft, catalogue)?.implement_count === 2,
  );
}
