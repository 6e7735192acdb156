import { z } from 'zod';

import type { ExerciseResponse, LoggedSetResponse, WeightUnit } from '@/api/generated';

import { hasWeight } from './prescription';
import { formatWeight } from './weight';

export const MAX_KG = 500;
export const MAX_REPS = 100;
export const MAX_DURATION_SECONDS = 3600;
const MAX_RATIO_TO_BEST = 1.3;
/** A first estimate is cautious, so this only catches a mistyped weight. */
const MAX_RATIO_TO_ESTIMATE = 4;
/** Absorbs the floating-point residue of unit conversion. */
export const KG_TOLERANCE = 1e-4;

/** The values in a set's fields. Null is an empty field, and a value may be out of range. */
export const setInputSchema = z.object({
  kg: z.number().nullable(),
  reps: z.number().nullable(),
  duration_seconds: z.number().nullable(),
  rir: z.number().nullable(),
  is_failed_attempt: z.boolean(),
});

export type SetInput = z.infer<typeof setInputSchema>;
export type SetResult = Pick<LoggedSetResponse, keyof SetInput>;
export type SetField = 'kg' | 'reps' | 'duration_seconds';
type ExerciseLoad = Pick<ExerciseResponse, 'load_type'>;

const FIELD_SCHEMAS = {
  kg: z.number().min(0).max(MAX_KG),
  reps: z.int().min(1).max(MAX_REPS),
  duration_seconds: z.int().min(1).max(MAX_DURATION_SECONDS),
};

export function hasExternalLoad(exercise: ExerciseLoad): boolean {
  return hasWeight(exercise) && exercise.load_type !== 'assisted';
}

export function getSetInput(result: SetResult): SetInput {
  const { kg, reps, duration_seconds, rir, is_failed_attempt } = result;
  return { kg, reps, duration_seconds, rir, is_failed_attempt };
}

export function listInvalidFields(input: SetInput, exercise: ExerciseLoad): SetField[] {
  const fields: SetField[] = hasWeight(exercise) ? ['kg'] : [];
  if (!input.is_failed_attempt) {
    fields.push(exercise.load_type === 'hold' ? 'duration_seconds' : 'reps');
  }
  return fields.filter((field) => !FIELD_SCHEMAS[field].safeParse(input[field]).success);
}

export function getFieldMessage(field: SetField, unit: WeightUnit): string {
  if (field === 'kg') return `Enter 0 to ${formatWeight(MAX_KG, unit)}`;
  if (field === 'reps') return `Enter 1 to ${MAX_REPS} reps`;
  return `Enter 1 to ${MAX_DURATION_SECONDS} seconds`;
}

/** Returns the values to store, or null if a field is invalid. */
export function parseSetInput(input: SetInput, exercise: ExerciseLoad): SetResult | null {
  if (listInvalidFields(input, exercise).length > 0) return null;
  const result = { kg: input.kg ?? 0, reps: 0, duration_seconds: null, rir: null };
  if (input.is_failed_attempt) return { ...result, is_failed_attempt: true };
  if (exercise.load_type === 'hold') {
    return { ...result, duration_seconds: input.duration_seconds, is_failed_attempt: false };
  }
  return { ...result, reps: input.reps ?? 0, rir: input.rir, is_failed_attempt: false };
}

/** The heaviest weight that needs no confirmation. Null if there is no limit. */
export function getMaxUsualKg(bestKg: number | null, expectedKg: number): number | null {
  if (bestKg) return Math.max(bestKg * MAX_RATIO_TO_BEST, expectedKg);
  return expectedKg > 0 ? expectedKg * MAX_RATIO_TO_ESTIMATE : null;
}

/**
 * Whether `kg` exceeds `bestKg` by more than 30% or, without a best, four times `expectedKg`. A
 * weight up to `expectedKg` is never unusual.
 */
export function isUnusualWeight(kg: number, bestKg: number | null, expectedKg: number): boolean {
  return kg > (getMaxUsualKg(bestKg, expectedKg) ?? Infinity) + KG_TOLERANCE;
}
