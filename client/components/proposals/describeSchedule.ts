import type {
  Comparison,
  ExerciseChange,
  SessionDateChange,
  SessionSummary,
} from '@/api/generated';
import { formatMinutes, formatShortDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatWeekdays } from '@/utils/formatWeekdays';

import type { ComparisonRow } from './describeChange';

interface ScheduleDescription {
  type: 'rescheduled' | 'skipped';
  title: string;
  detail: string;
}

function describeDateChange(change: SessionDateChange): ScheduleDescription {
  const { session_name: title, before, after } = change;
  if (after === null) {
    return { type: 'skipped', title, detail: `Skipped · was ${formatShortDate(before)}` };
  }
  const detail = `${formatShortDate(before)} → ${formatShortDate(after)}`;
  return { type: 'rescheduled', title, detail };
}

/** A change of training weekdays, and each session that is moved or skipped. */
export function describeScheduleChanges(comparison: Comparison): ScheduleDescription[] {
  const weekdaysBefore = formatWeekdays(comparison.before.weekdays);
  const weekdaysAfter = formatWeekdays(comparison.after.weekdays);
  const dateRows = comparison.date_changes.map(describeDateChange);
  if (weekdaysBefore === weekdaysAfter) return dateRows;
  return [
    { type: 'rescheduled', title: weekdaysAfter, detail: `Was ${weekdaysBefore}` },
    ...dateRows,
  ];
}

/** "13 sets · 44 min" */
export function formatSessionSummary(session: SessionSummary): string {
  return `${formatCount(session.working_set_count, 'set')} · ${formatMinutes(session.estimated_minutes)}`;
}

/** "Upper A, Upper B" */
export function formatSessionNames(change: ExerciseChange): string {
  return [...new Set(change.session_names)].join(', ');
}

function formatSession(sessions: SessionSummary[], name: string): string | null {
  const session = sessions.find((each) => each.name === name);
  return session ? formatSessionSummary(session) : null;
}

/** One row per session name. A side that lacks the session is null. */
export function compareSessions({ before, after }: Comparison): ComparisonRow[] {
  const names = new Set([...before.sessions, ...after.sessions].map(({ name }) => name));
  return [...names].map((name) => ({
    label: name,
    before: formatSession(before.sessions, name),
    after: formatSession(after.sessions, name),
  }));
}
