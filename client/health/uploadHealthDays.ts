import { addDays, eachDayOfInterval } from 'date-fns';

import { saveHealthDays, type HealthDayData } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { getLocalDate } from '@/utils/dates';

import { selectHeartRateByDate, sumSleepByDate } from './dailyReadings';
import { getHistoryStart, type SyncRun } from './syncRun';

function findDay(days: readonly HealthDayData[], date: string): HealthDayData {
  const emptyDay = { date, sleep_minutes: null, resting_heart_rate_bpm: null };
  return days.find((day) => day.date === date) ?? emptyDay;
}

function hasSameReadings(first: HealthDayData, second: HealthDayData): boolean {
  return (
    first.sleep_minutes === second.sleep_minutes &&
    first.resting_heart_rate_bpm === second.resting_heart_rate_bpm
  );
}

async function readDays({ clock, getState, health, permissions }: SyncRun) {
  const now = clock.now();
  const start = getHistoryStart(now.getTime());
  const sleep = sumSleepByDate(
    permissions.includes('readSleep') ? await health.readSleep(start.getTime()) : [],
  );
  const heartRates = selectHeartRateByDate(
    permissions.includes('readRestingHeartRate')
      ? await health.readRestingHeartRates(start.getTime())
      : [],
  );

  // The first date is left out, because its sleep began before `start`.
  const dates = eachDayOfInterval({ start: addDays(start, 1), end: now }).map(getLocalDate);
  return dates.map((date) => {
    const day = { ...findDay(getState().uploadedDays, date) };
    // No readings at all can mean a denied read, which must not erase those uploaded.
    if (sleep.size > 0) day.sleep_minutes = sleep.get(date) ?? null;
    if (heartRates.size > 0) day.resting_heart_rate_bpm = heartRates.get(date) ?? null;
    return day;
  });
}

/** Sends the recent days whose readings have changed. After a failure, the next sync sends them. */
export async function uploadHealthDays(run: SyncRun): Promise<void> {
  const days = await readDays(run);
  const { uploadedDays } = run.getState();
  const changedDays = days.filter((day) => !hasSameReadings(day, findDay(uploadedDays, day.date)));
  if (changedDays.length === 0) return;

  await saveHealthDays({ client: run.apiClient, body: { days: changedDays } });
  await run.saveState({ uploadedDays: days });
  void run.queryClient.invalidateQueries({ queryKey: queryKeys.progress });
}
