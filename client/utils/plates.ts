import type { WeightUnit } from '@/api/generated';

import type { LoadScale } from './loadScale';
import { convertFromKg } from './weight';

export const STANDARD_PLATES: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};
const FRACTIONAL_PLATES: Record<WeightUnit, number[]> = { kg: [0.5, 0.25], lb: [1.25, 0.5, 0.25] };
const TOLERANCE = 0.02;

export type PlateLoading =
  { status: 'loadable'; plates: number[] } | { status: 'belowBar' | 'unloadable' };

/** A step finer than a pair of the smallest standard plates implies fractional plates. */
function listAvailablePlates(scale: LoadScale, unit: WeightUnit): number[] {
  const plates = STANDARD_PLATES[unit];
  const stepPerSide = convertFromKg(scale.step_kg, unit) / 2;
  const hasFractionalPlates = stepPerSide < Math.min(...plates) - TOLERANCE;
  return hasFractionalPlates ? [...plates, ...FRACTIONAL_PLATES[unit]] : plates;
}

/** The plates on one side of the bar, heaviest first and in `unit`. `scale.min_kg` is the bar. */
export function calculatePlates(kg: number, scale: LoadScale, unit: WeightUnit): PlateLoading {
  let remainingWeight = convertFromKg(kg - scale.min_kg, unit) / 2;
  if (remainingWeight < -TOLERANCE) return { status: 'belowBar' };

  const plates: number[] = [];
  for (const plate of listAvailablePlates(scale, unit)) {
    while (remainingWeight > plate - TOLERANCE) {
      plates.push(plate);
      remainingWeight -= plate;
    }
  }
  return remainingWeight > TOLERANCE ? { status: 'unloadable' } : { status: 'loadable', plates };
}
