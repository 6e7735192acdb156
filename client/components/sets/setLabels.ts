import type { LoggedSetResponse, WeightUnit } from '@/api/generated';
import { hasWeight, type ExerciseLoad } from '@/utils/prescription';

export const OPEN_ENDED_RIR = 3;

/** "Set 2" or "Warm-up 1". */
export function getSetName(set: Pick<LoggedSetResponse, 'kind' | 'order'>): string {
  return `${set.kind === 'warmup' ? 'Warm-up' : 'Set'} ${set.order + 1}`;
}

export function formatRir(rir: number): string {
  return rir >= OPEN_ENDED_RIR ? `${OPEN_ENDED_RIR}+` : String(rir);
}

export function getWeightUnitLabel(exercise: ExerciseLoad, unit: WeightUnit): string {
  if (exercise.load_type === 'assisted') return `${unit} assist`;
  return exercise.implement_count > 1 ? `${unit} each` : unit;
}

export function getCountUnitLabel(exercise: ExerciseLoad): string {
  const unit = exercise.load_type === 'hold' ? 'seconds' : 'reps';
  return exercise.is_unilateral ? `${unit} a side` : unit;
}

export function getFailedAttemptLabel(exercise: ExerciseLoad): string {
  return hasWeight(exercise) ? 'Couldn’t lift it' : 'Couldn’t do it';
}
