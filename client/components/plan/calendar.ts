/** Lays the plan's rotation of sessions out on calendar days. */
import type {
  CardioSessionResponse,
  LifeModeResponse,
  PlannedCardio,
  PlanResponse,
  SessionResponse,
} from '@/api/generated';
import {
  addDaysToDate,
  compareDates,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getWeekStart,
  listWeekDates,
} from '@/utils/dates';

/** How many days after its `today` a plan from the server covers. */
const HORIZON_DAYS = 21;

export interface CalendarDay {
  date: string;
  sessions: SessionResponse[];
  plannedCardio: PlannedCardio | undefined;
  cardioSessions: CardioSessionResponse[];
}

function isEmptyFinishedSession(session: SessionResponse): boolean {
  return session.status === 'done' && session.logged_sets.length === 0;
}

interface ScheduleOptions {
  /** In date order. */
  lifeModes?: readonly LifeModeResponse[];
  /** The training weekdays, from 0 for Monday. A session on another day was moved there. */
  weekdays?: readonly number[];
}

/** Sessions are only valid within their period: before, during or after a life mode. */
interface Period {
  sessions: SessionResponse[];
  /** The first date after the period, or null for the last period. */
  endDate: string | null;
}

/** Usual periods have even indexes, and the life modes between them have odd ones. */
function getPeriodIndex(session: SessionResponse, lifeModes: readonly LifeModeResponse[]): number {
  const startedCount = lifeModes.filter(({ start_date }) => start_date <= session.date).length;
  const isScaled = lifeModes.some(({ mode }) => session.adjustments.includes(mode));
  return isScaled ? Math.max(1, 2 * startedCount - 1) : 2 * startedCount;
}

function listPeriods(planned: SessionResponse[], lifeModes: readonly LifeModeResponse[]): Period[] {
  const boundaries = lifeModes.flatMap(({ start_date, end_date }) => [start_date, end_date]);
  return [...boundaries, null].map((endDate, index) => ({
    sessions: planned.filter((session) => getPeriodIndex(session, lifeModes) === index),
    endDate,
  }));
}

/** Moves the rotation of the current period forward, around the sessions that the user moved. */
function schedulePeriod(
  { sessions, endDate }: Period,
  today: string,
  hasTrainedToday: boolean,
  weekdays: ScheduleOptions['weekdays'],
): SessionResponse[] {
  const tomorrow = addDaysToDate(today, 1);
  const firstDate = hasTrainedToday ? tomorrow : today;
  const moved = sessions.filter(
    ({ date }) => date >= firstDate && weekdays && !weekdays.includes(getWeekdayIndex(date)),
  );
  const rotation = sessions.filter((session) => !moved.includes(session));
  const futureDates = rotation.map((session) => session.date).filter((date) => date > today);
  const isSessionDue = futureDates.length < rotation.length;
  const isTodayFree = !hasTrainedToday && !moved.some((session) => session.date === today);

  const dates = isSessionDue && isTodayFree ? [today, ...futureDates] : futureDates;
  if (dates.length === 0 && moved.length === 0 && tomorrow !== endDate) dates.push(tomorrow);

  const scheduled = rotation.flatMap((session, index) => {
    const date = dates[index];
    return date ? [{ ...session, date }] : [];
  });
  return [...moved, ...scheduled];
}

/**
 * Returns the sessions to display, in date order. A cached plan can hold planned sessions dated
 * before `today`. The rotation then moves forward onto today and the remaining training dates, and
 * sessions left without a date are omitted until the server dates them again. No session moves
 * into or out of a life mode, so the usual plan returns on its date without the server.
 */
export function scheduleSessions(
  sessions: readonly SessionResponse[],
  today: string,
  { lifeModes = [], weekdays }: ScheduleOptions = {},
): SessionResponse[] {
  const started = sessions.filter(
    (session) => session.status !== 'planned' && !isEmptyFinishedSession(session),
  );
  const planned = sessions.filter((session) => session.status === 'planned');
  const hasTrainedToday = started.some((session) => session.date === today);
  const scheduled = listPeriods(planned, lifeModes)
    .filter(({ endDate }) => endDate === null || today < endDate)
    .flatMap((period, index) =>
      index === 0 ? schedulePeriod(period, today, hasTrainedToday, weekdays) : period.sessions,
    );
  return [...started, ...scheduled].sort((left, right) => compareDates(left.date, right.date));
}

/** `sessions` must come from `scheduleSessions`. Planned cardio whose date has passed is omitted. */
export function createCalendarDay(
  plan: PlanResponse,
  sessions: readonly SessionResponse[],
  date: string,
  today: string,
): CalendarDay {
  return {
    date,
    sessions: sessions.filter((session) => session.date === date),
    plannedCardio: plan.planned_cardio.find((cardio) => cardio.date === date && date >= today),
    cardioSessions: plan.cardio_sessions.filter((session) => session.date === date),
  };
}

/**
 * The Mondays of this week and of each later week that a plan fetched on `planDate` covers fully.
 * A plan with a life mode reaches a week past `lifeModeEndDate`.
 */
export function listWeekStarts(
  today: string,
  planDate: string,
  lifeModeEndDate = planDate,
): string[] {
  const lastFullWeekStart = addDaysToDate(planDate, HORIZON_DAYS - (DAYS_PER_WEEK - 1));
  const weekStarts = [];
  let weekStart = getWeekStart(today);
  do {
    weekStarts.push(weekStart);
    weekStart = addDaysToDate(weekStart, DAYS_PER_WEEK);
  } while (weekStart <= lastFullWeekStart || weekStart <= lifeModeEndDate);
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
