import { parseISO, setHours } from 'date-fns';

import type { LocalNotification } from '@/adapters/notifications';
import type { PlanResponse, StreakResponse } from '@/api/generated';
import { getLocalDate } from '@/utils/dates';

export const STREAK_REMINDER_ID = 'streak-reminder';

function listLogDates(plan: PlanResponse | undefined): string[] {
  const sets = plan?.sessions.flatMap((session) => session.logged_sets) ?? [];
  return [
    ...sets.map((set) => getLocalDate(parseISO(set.logged_at))),
    ...(plan?.cardio_sessions.map((session) => session.date) ?? []),
  ];
}

/**
 * Returns the reminder for the first date on which the streak would lapse, or null if there is
 * none. `plan` must include the unsynced sets, so that a log made offline counts.
 */
export function createStreakReminder(
  { reminder }: StreakResponse,
  plan: PlanResponse | undefined,
): Required<LocalNotification> | null {
  const logDates = listLogDates(plan);
  const lapseDate = reminder.dates.find((date) => !logDates.includes(date));
  if (!lapseDate) return null;
  return {
    id: STREAK_REMINDER_ID,
    channel: 'streak',
    title: reminder.title,
    body: reminder.body,
    route: '/',
    date: setHours(parseISO(lapseDate), reminder.hour),
  };
}
