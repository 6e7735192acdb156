/** Lays the plan's rotation of sessions out on calendar days. */
import type { SessionResponse } from '@/api/generated';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart, listWeekDates } from '@/utils/dates';

/** How many days after its `today` a plan from the server covers. */
const HORIZON_DAYS = 21;

export interface CalendarDay {
  date: string;
  sessions: SessionResponse[];
}

function isEmptyFinishedSession(session: SessionResponse): boolean {
  return session.status === 'done' && session.logged_sets.length === 0;
}

/**
 * Returns the sessions to display, in date order. A cached plan can hold planned sessions dated
 * before `today`. The rotation then moves forward onto today and the remaining training dates, and
 * sessions left without a date are omitted until the server dates them again.
 */
export function scheduleSessions(
  sessions: readonly SessionResponse[],
  today: string,
): SessionResponse[] {
  const started = sessions.filter(
    (session) => session.status !== 'planned' && !isEmptyFinishedSession(session),
  );
  const planned = sessions.filter((session) => session.status === 'planned');
  const futureDates = planned.map((session) => session.date).filter((date) => date > today);
  const isSessionDue = futureDates.length < planned.length;
  const hasTrainedToday = started.some((session) => session.date === today);

  const dates = isSessionDue && !hasTrainedToday ? [today, ...futureDates] : futureDates;
  if (dates.length === 0) dates.push(addDaysToDate(today, 1));

  const scheduled = planned.flatMap((session, index) => {
    const date = dates[index];
    return date ? [{ ...session, date }] : [];
  });
  return [...started, ...scheduled].sort((left, right) => left.date.localeCompare(right.date));
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDays(sessions: readonly SessionResponse[], date: string): CalendarDay[] {
  return listWeekDates(date).map((weekDate) => ({
    date: weekDate,
    sessions: sessions.filter((session) => session.date === weekDate),
  }));
}

/** The Mondays of this week and of each later week that a plan fetched on `planDate` covers fully. */
export function listWeekStarts(today: string, planDate: string): string[] {
  const lastFullWeekStart = addDaysToDate(planDate, HORIZON_DAYS - (DAYS_PER_WEEK - 1));
  const weekStarts = [];
  let weekStart = getWeekStart(today);
  do {
    weekStarts.push(weekStart);
    weekStart = addDaysToDate(weekStart, DAYS_PER_WEEK);
  } while (weekStart <= lastFullWeekStart);
  return weekStarts;
}

/** The element of `weekStarts` whose week contains `date`, or else the first. */
export function selectWeekStart(
  weekStarts: readonly string[],
  date: string | undefined,
): string | undefined {
  const matchingStart = weekStarts.find((start) => listWeekDates(start).includes(date ?? ''));
  return matchingStart ?? weekStarts[0];
}
