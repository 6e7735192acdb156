import type { WeightUnit } from '@/api/generated';

import { formatInteger, formatSignedNumber } from './formatCount';

export const KG_PER_LB = 0.45359237;

const DECIMAL_COUNT: Record<WeightUnit, number> = { kg: 2, lb: 1 };
const MIN_WHOLE_ESTIMATE_LB = 100;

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

/** "12,480 kg" */
export function formatTotalWeight(kg: number, unit: WeightUnit): string {
  return `${formatInteger(Math.round(convertFromKg(kg, unit)))} ${unit}`;
}

/** Converts `kg` to `unit` with at most one decimal. */
export function roundToTenth(kg: number, unit: WeightUnit): number {
  return Number(convertFromKg(kg, unit).toFixed(1));
}

/** "81.4 kg": at most one decimal, for a bodyweight that may be a mean. */
export function formatBodyweight(kg: number, unit: WeightUnit): string {
  return `${roundToTenth(kg, unit)} ${unit}`;
}

/** "+0.3", "−0.4" or "0". The weights are rounded first, so it matches the displayed ones. */
export function formatWeightChange(startKg: number, endKg: number, unit: WeightUnit): string {
  const change = roundToTenth(endKg, unit) - roundToTenth(startKg, unit);
  return formatSignedNumber(Number(change.toFixed(1)));
}

/** Converts an e1RM to `unit`. On a heavy lift, tenths of a pound would be false precision. */
export function roundEstimatedWeight(kg: number, unit: WeightUnit): number {
  const weight = roundToTenth(kg, unit);
  return unit === 'lb' && weight >= MIN_WHOLE_ESTIMATE_LB ? Math.round(weight) : weight;
}

/** "119.6 kg" or "264 lb", for an e1RM. */
export function formatEstimatedWeight(kg: number, unit: WeightUnit): string {
  return `${roundEstimatedWeight(kg, unit)} ${unit}`;
}
