import type { WeighInResponse } from '@/api/generated';
import { selectDailyWeighIns } from '@/api/weighIns';

const MAX_DEVIATION_FRACTION = 0.05;

/**
 * Returns the weigh-in before `date` (or else the first after it) if `kg` is far from it.
 * `weighIns` is newest first.
 */
export function findDistantWeighIn(
  { kg, date }: Pick<WeighInResponse, 'kg' | 'date'>,
  weighIns: readonly WeighInResponse[],
): WeighInResponse | undefined {
  const dailyWeighIns = selectDailyWeighIns(weighIns);
  const neighbor = dailyWeighIns.find((weighIn) => weighIn.date <= date) ?? dailyWeighIns.at(-1);
  return neighbor && Math.abs(kg / neighbor.kg - 1) > MAX_DEVIATION_FRACTION ? neighbor : undefined;
}
