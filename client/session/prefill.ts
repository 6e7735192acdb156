import type { LoggedSetResponse } from '@/api/generated';
import { getTargetValues, type SetValues } from '@/utils/prescription';
import { KG_TOLERANCE } from '@/utils/setInput';
import { getWorkingSets } from '@/utils/totals';

import type { SessionSet, SetTarget } from './types';

/** The share of its target reps or seconds that `set` reached. Below 1, the set is a miss. */
export function getCompletedFraction(set: LoggedSetResponse): number {
  return set.target_duration_seconds
    ? (set.duration_seconds ?? 0) / set.target_duration_seconds
    : set.reps / set.target_reps;
}

function isSameTarget(left: SetTarget, right: SetTarget): boolean {
  return (
    Math.abs(left.target_kg - right.target_kg) <= KG_TOLERANCE &&
    left.target_reps === right.target_reps &&
    left.target_duration_seconds === right.target_duration_seconds
  );
}

/**
 * The values that a pending set starts with. The weight last entered carries forward, unless the
 * server has changed the target since, or that weight was above the target and proved too heavy.
 * Fewer reps than the target carry forward too, unless a lighter weight could restore them.
 *
 * `loggedSets` are the exercise's, oldest first.
 */
export function getPrefilledValues(
  set: Pick<SessionSet, 'kind' | 'target'>,
  loggedSets: readonly LoggedSetResponse[],
  isRecalibrated: boolean,
): SetValues {
  const target = getTargetValues(set.target);
  const workingSets = getWorkingSets(loggedSets);
  const lastSet = workingSets.at(-1);
  if (set.kind === 'warmup' || !lastSet) return target;

  // A calibration can arrive at the same weight as the estimate that it replaces.
  const followsCalibration = workingSets.length === 1 && isRecalibrated;
  if (followsCalibration || !isSameTarget(lastSet, set.target)) return target;
  if (getCompletedFraction(lastSet) >= 1) return { ...target, kg: lastSet.kg };

  if (lastSet.kg > target.kg + KG_TOLERANCE) {
    const hasRepsToSpare = (lastSet.rir ?? 0) > 0;
    return hasRepsToSpare ? { ...target, kg: lastSet.kg, reps: lastSet.reps } : target;
  }
  if (target.kg > 0) return { ...target, kg: lastSet.kg };

  const lastCompletedSet = workingSets.filter((each) => !each.is_failed_attempt).at(-1);
  if (!lastCompletedSet || getCompletedFraction(lastCompletedSet) >= 1) return target;
  const { reps, duration_seconds } = lastCompletedSet;
  return { ...target, reps, duration_seconds };
}
