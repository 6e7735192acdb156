import type { BodyRegion, PlannedExercise } from '@/api/generated';
import { BODY_REGION_LABELS } from '@/constants/labels';

/** "Paused for your knee" */
export function describePause({ paused_region: region }: PlannedExercise): string {
  return region ? `Paused for your ${BODY_REGION_LABELS[region].toLowerCase()}` : 'Paused';
}

export function listPausedRegions(exercises: readonly PlannedExercise[]): BodyRegion[] {
  return [...new Set(exercises.flatMap((exercise) => exercise.paused_region ?? []))];
}

export function isEveryExercisePaused(exercises: readonly PlannedExercise[]): boolean {
  return exercises.length > 0 && exercises.every((exercise) => exercise.paused_region);
}
