import type { ExerciseResponse } from '@/api/generated';
import { MUSCLE_LABELS } from '@/constants/labels';

/** "Chest · Triceps", with the primary muscle first. */
export function formatMuscles({ primary_muscle, secondary_muscles }: ExerciseResponse): string {
  return [primary_muscle, ...secondary_muscles].map((muscle) => MUSCLE_LABELS[muscle]).join(' · ');
}
