import { millisecondsInHour, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { HeartRateSample, TimeRange } from '@/adapters/health';
import { zHealthDayData } from '@/api/generated/zod.gen';
import { getRange } from '@/components/profile/limits';
import { getLocalDate } from '@/utils/dates';

/** A longer time awake starts a separate sleep. */
const MAX_AWAKE_MS = 2 * millisecondsInHour;
const BPM_RANGE = getRange(zHealthDayData.shape.resting_heart_rate_bpm.unwrap());

interface Sleep {
  asleepMs: number;
  endMs: number;
}

/** Joins `ranges` into sleeps. Time that several ranges cover counts once. */
function groupSleeps(ranges: readonly TimeRange[]): Sleep[] {
  const sleeps: Sleep[] = [];
  const sortedRanges = [...ranges].sort((first, second) => first.startMs - second.startMs);
  for (const { startMs, endMs } of sortedRanges) {
    const sleep = sleeps.at(-1);
    if (!sleep || startMs - sleep.endMs > MAX_AWAKE_MS) {
      sleeps.push({ asleepMs: endMs - startMs, endMs });
    } else if (endMs > sleep.endMs) {
      sleep.asleepMs += endMs - Math.max(startMs, sleep.endMs);
      sleep.endMs = endMs;
    }
  }
  return sleeps;
}

/** Returns the minutes asleep by the local date on which each sleep ended. */
export function sumSleepByDate(ranges: readonly TimeRange[]): Map<string, number> {
  const minutesByDate = new Map<string, number>();
  for (const { asleepMs, endMs } of groupSleeps(ranges)) {
    const date = getLocalDate(new Date(endMs));
    const minutes = (minutesByDate.get(date) ?? 0) + Math.round(asleepMs / millisecondsInMinute);
    if (minutes > 0) minutesByDate.set(date, Math.min(minutes, minutesInDay));
  }
  return minutesByDate;
}

/** Returns each local date's latest valid resting heart rate. */
export function selectHeartRateByDate(samples: readonly HeartRateSample[]): Map<string, number> {
  return new Map(
    samples
      .filter(({ bpm }) => bpm >= BPM_RANGE.min && bpm <= BPM_RANGE.max)
      .sort((first, second) => first.timeMs - second.timeMs)
      .map(({ timeMs, bpm }) => [getLocalDate(new Date(timeMs)), Math.round(bpm)]),
  );
}
