import { compareDates } from '@/utils/dates';

interface DatedLog {
  date: string;
  logged_at: string;
}

/** Sorts oldest first. The date decides, because a record can be logged for an earlier day. */
export function compareLogOrder(first: DatedLog, second: DatedLog): number {
  return (
    compareDates(first.date, second.date) ||
    Date.parse(first.logged_at) - Date.parse(second.logged_at)
  );
}
