import type { WeightUnit } from '@/api/generated';

export const KG_PER_LB = 0.45359237;

const DECIMAL_COUNT: Record<WeightUnit, number> = { kg: 2, lb: 1 };

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return unit === 'lb' ? kg / KG_PER_LB : kg;
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return unit === 'lb' ? weight * KG_PER_LB : weight;
}

/** Converts `kg` to `unit` and rounds it to the precision that the app displays. */
export function getDisplayWeight(kg: number, unit: WeightUnit): number {
  return Number(convertFromKg(kg, unit).toFixed(DECIMAL_COUNT[unit]));
}

/**
 * Converts the value of a field that was prefilled from `originalKg`. An unedited value returns
 * `originalKg` itself, so display rounding never changes a stored weight.
 */
export function resolveEditedKg(weight: number, unit: WeightUnit, originalKg: number): number {
  return weight === getDisplayWeight(originalKg, unit) ? originalKg : convertToKg(weight, unit);
}

/** "102.5" */
export function formatWeightNumber(kg: number, unit: WeightUnit): string {
  return String(getDisplayWeight(kg, unit));
}

/** "102.5 kg" */
export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${formatWeightNumber(kg, unit)} ${unit}`;
}

/** "12,480" */
function formatTotalWeightNumber(kg: number, unit: WeightUnit): string {
  return Math.round(convertFromKg(kg, unit)).toLocaleString('en-GB');
}

/** "12,480 kg" */
export function formatTotalWeight(kg: number, unit: WeightUnit): string {
  return `${formatTotalWeightNumber(kg, unit)} ${unit}`;
}

/** "119.6 kg": at most one decimal, for a calculated weight such as an e1RM. */
export function formatEstimatedWeight(kg: number, unit: WeightUnit): string {
  return `${Number(convertFromKg(kg, unit).toFixed(1))} ${unit}`;
}
