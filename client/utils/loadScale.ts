import type { PlannedExercise, WeightUnit } from '@/api/generated';

import { MAX_KG } from './setInput';
import { convertToKg } from './weight';

/** The loadable weights: `min_kg` plus a whole number of steps. */
export type LoadScale = Pick<PlannedExercise, 'min_kg' | 'step_kg'>;

// A weight typed in lb to one decimal still counts as the loadable weight that it displays as.
const STEP_TOLERANCE = 0.02;
const DEFAULT_STEP: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

/** For an exercise that is not in the plan. */
export function getDefaultLoadScale(unit: WeightUnit): LoadScale {
  return { min_kg: 0, step_kg: convertToKg(DEFAULT_STEP[unit], unit) };
}

/** The nearest loadable weight above (`direction` 1) or below (-1) `kg`, within the scale. */
export function getAdjacentKg(kg: number, direction: 1 | -1, scale: LoadScale): number {
  const position = (kg - scale.min_kg) / scale.step_kg;
  const stepCount =
    direction === 1
      ? Math.floor(position + STEP_TOLERANCE) + 1
      : Math.ceil(position - STEP_TOLERANCE) - 1;
  const maxStepCount = Math.floor((MAX_KG - scale.min_kg) / scale.step_kg);
  const boundedStepCount = Math.max(0, Math.min(stepCount, maxStepCount));
  return Number((scale.min_kg + boundedStepCount * scale.step_kg).toFixed(8));
}
