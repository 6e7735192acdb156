import type { WeightUnit } from '@/api/generated';
import { getDisplayWeight } from '@/utils/weight';

const COMMON_STEPS: Record<WeightUnit, number[]> = {
  kg: [0.5, 1, 1.25, 2, 2.5, 4, 5, 10],
  lb: [1, 2, 2.5, 5, 10, 15, 20],
};

/** The steps to offer, in `unit` and ascending. `currentStepKg` is always among them. */
export function listLoadSteps(unit: WeightUnit, currentStepKg: number | null): number[] {
  const currentSteps = currentStepKg === null ? [] : [getDisplayWeight(currentStepKg, unit)];
  return [...new Set([...COMMON_STEPS[unit], ...currentSteps])].sort((a, b) => a - b);
}
