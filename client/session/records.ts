import type { ExerciseResponse, LoggedSetResponse } from '@/api/generated';
import { calculateE1rm } from '@/utils/e1rm';
import { hasExternalLoad, KG_TOLERANCE } from '@/utils/setInput';
import { getWorkingSets } from '@/utils/totals';

export interface PersonalRecord {
  set: LoggedSetResponse;
  e1rmKg: number;
  /** Null for a first record. */
  previousE1rmKg: number | null;
}

/** The working set with the highest e1RM, if that exceeds `previousE1rmKg`. */
export function findRecord(
  exercise: ExerciseResponse,
  sets: readonly LoggedSetResponse[],
  previousE1rmKg: number | null,
): PersonalRecord | null {
  if (!hasExternalLoad(exercise)) return null;
  let record: PersonalRecord | null = null;
  let bestE1rmKg = previousE1rmKg ?? 0;
  for (const set of getWorkingSets(sets)) {
    const e1rmKg = set.is_failed_attempt ? null : calculateE1rm(set.kg, set.reps);
    if (e1rmKg !== null && e1rmKg > bestE1rmKg + KG_TOLERANCE) {
      record = { set, e1rmKg, previousE1rmKg };
      bestE1rmKg = e1rmKg;
    }
  }
  return record;
}

/** Whether `record` beats an earlier result, which a first record does not. */
export function isImprovement(record: PersonalRecord | null): boolean {
  return Boolean(record?.previousE1rmKg);
}
