import type { Catalogue } from '@/api/exercises';
import type { ImportedName } from '@/api/generated';

import type { Draft } from './useImportFlow';

/** Returns the commonest name that is matched to a lift with a weight in each hand. */
export function findDumbbellExample(
  { preview, choices }: Draft,
  catalogue: Catalogue,
): ImportedName | undefined {
  return preview.names.find(({ name, exercise_id, max_kg }) => {
    const exercise = catalogue.get((choices.has(name) ? choices.get(name) : exercise_id) ?? '');
    return max_kg > 0 && exercise?.implement_count === 2;
  });
}
