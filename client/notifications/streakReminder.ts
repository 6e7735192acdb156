import { parseISO, setHours } from 'date-fns';

import type { LocalNotification } from '@/adapters/notifications';
import type { MealResponse, PlanResponse, StreakResponse, WeighInResponse } from '@/api/generated';
import { getLocalDate } from '@/utils/dates';

export const STREAK_REMINDER_ID = 'streak-reminder';

/** Each must be merged with the outbox, so that a log made offline counts. */
interface Logs {
  plan: PlanResponse | undefined;
  meals: readonly MealResponse[];
  weighIns: readonly WeighInResponse[];
}

function listLogDates({ plan, meals, weighIns }: Logs): string[] {
  const sets = plan?.sessions.flatMap((session) => session.logged_sets) ?? [];
  return [
    ...sets.map((set) => getLocalDate(parseISO(set.logged_at))),
    ...(plan?.cardio_sessions.map((session) => session.date) ?? []),
    ...meals.filter(({ status }) => status === 'saved').map(({ date }) => date),
    ...weighIns.filter(({ source }) => source === 'manual').map(({ date }) => date),
  ];
}

/** Returns the reminder for the first date on which the streak would lapse, or null. */
export function createStreakReminder(
  { reminder }: StreakResponse,
  logs: Logs,
): Required<LocalNotification> | null {
  const logDates = listLogDates(logs);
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
