import type { Equipment, ExerciseResponse } from '@/api/generated';

const DEFAULT_MAX_RESULT_COUNT = 12;

export function isAvailable(exercise: ExerciseResponse, equipment: readonly Equipment[]): boolean {
  return exercise.required_equipment.every((item) => equipment.includes(item));
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function removePluralEnding(word: string): string {
  return word.length > 2 ? word.replace(/s$/, '') : word;
}

/** Ignores case and punctuation, so that "pullup" matches "Pull-up". */
function containsTerms(name: string, terms: string[]): boolean {
  const compactName = splitWords(name).join('');
  return terms.every((term) => compactName.includes(term));
}

/** Searches names and aliases. Exercises that `equipment` allows rank first, then name matches. */
export function searchExercises(
  exercises: readonly ExerciseResponse[],
  query: string,
  equipment: readonly Equipment[],
  maxResultCount = DEFAULT_MAX_RESULT_COUNT,
): ExerciseResponse[] {
  const terms = splitWords(query).map(removePluralEnding);
  if (terms.length === 0) return [];

  return exercises
    .filter(({ name, aliases }) => [name, ...aliases].some((text) => containsTerms(text, terms)))
    .sort(
      (first, second) =>
        Number(isAvailable(second, equipment)) - Number(isAvailable(first, equipment)) ||
        Number(containsTerms(second.name, terms)) - Number(containsTerms(first.name, terms)) ||
        first.name.length - second.name.length,
    )
    .slice(0, maxResultCount);
}
