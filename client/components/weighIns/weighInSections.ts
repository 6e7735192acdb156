import type { WeighInResponse } from '@/api/generated';
import { selectDailyWeighIns } from '@/api/weighIns';
import { formatDate } from '@/utils/dates';

export interface WeighInEntry {
  weighIn: WeighInResponse;
  /** False when another weigh-in counts for the same day. */
  isCounted: boolean;
  /** Of the previous day that has a weigh-in. Null for the first, and if not counted. */
  previousKg: number | null;
}

export interface WeighInSection {
  /** The month, such as "January 2027". */
  key: string;
  data: WeighInEntry[];
}

/** `weighIns` and the result are newest first. */
export function groupWeighInsByMonth(weighIns: WeighInResponse[]): WeighInSection[] {
  const counted = selectDailyWeighIns(weighIns);
  const sections: WeighInSection[] = [];
  for (const weighIn of weighIns) {
    const index = counted.indexOf(weighIn);
    const previous = index < 0 ? undefined : counted[index + 1];
    const key = formatDate(weighIn.date, 'MMMM yyyy');
    if (sections.at(-1)?.key !== key) sections.push({ key, data: [] });
    sections.at(-1)?.data.push({
      weighIn,
      isCounted: index >= 0,
      previousKg: previous?.kg ?? null,
    });
  }
  return sections;
}
