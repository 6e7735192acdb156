/** Calendar dates are "yyyy-MM-dd" strings, as in the API. They sort and compare as text. */
import {
  addDays,
  differenceInCalendarDays,
  differenceInSeconds,
  format,
  getISODay,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

export const DAYS_PER_WEEK = 7;
/** The server refuses a meal or a weigh-in with an earlier date. */
export const MIN_LOG_DATE = '2000-01-01';

/** The date of `time` in the device's time zone. */
export function getLocalDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** 0 for Monday to 6 for Sunday, as in the API. */
export function getWeekdayIndex(date: string): number {
  return getISODay(parseISO(date)) - 1;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return getLocalDate(startOfISOWeek(parseISO(date)));
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(weekStart, index));
}

/** Formats a date or an ISO timestamp with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "Wednesday 13 January" */
export function formatLongDate(date: string): string {
  return formatDate(date, 'EEEE d MMMM');
}

/** "13 Jan 2027" */
export function formatFullDate(date: string): string {
  return formatDate(date, 'd MMM yyyy');
}

/** "Wed 13 Jan" */
export function formatShortDate(date: string): string {
  return formatDate(date, 'EEE d MMM');
}

/** "Today", "Tomorrow", "Yesterday", a weekday within the next six days, or else "Wed 13 Jan". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return formatDate(date, 'EEEE');
  return formatShortDate(date);
}

/** Sorts oldest first. `localeCompare` is too slow in Hermes on Android for a long list. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareNewestFirst(
  first: { started_at: string },
  second: { started_at: string },
): number {
  return Date.parse(second.started_at) - Date.parse(first.started_at);
}

/** Whole minutes between two ISO timestamps, at least 1. */
export function getDurationMinutes(startedAt: string, finishedAt: string): number {
  const seconds = differenceInSeconds(parseISO(finishedAt), parseISO(startedAt));
  return Math.max(1, Math.round(seconds / 60));
}

/** "44 min", "1 h" or "1 h 12 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
