import type { WeighInResponse } from '@/api/generated';
import { selectDailyWeighIns } from '@/api/weighIns';

const MAX_DEVIATION_FRACTION = 0.05;

export interface KnownWeight {
  kg: number;
  /** Null for the weight from onboarding. */
  date: string | null;
}

/**
 * Compares `kg` with the latest weigh-in up to `date`, or else the first after it, or else
 * `profileKg`. Returns that weight if `kg` is far from it. `weighIns` is newest first.
 */
export function findDistantWeight(
  { kg, date }: Pick<WeighInResponse, 'kg' | 'date'>,
  weighIns: readonly WeighInResponse[],
  profileKg: number | undefined,
): KnownWeight | undefined {
  const dailyWeighIns = selectDailyWeighIns(weighIns);
  const neighbor = dailyWeighIns.find((weighIn) => weighIn.date <= date) ?? dailyWeighIns.at(-1);
  const known = neighbor ?? (profileKg === undefined ? undefined : { kg: profileKg, date: null });
  return known && Math.abs(kg / known.kg - 1) > MAX_DEVIATION_FRACTION ? known : undefined;
}
