import { SHORT_WEEKDAY_LABELS } from '@/constants/labels';

/** "Mon, Wed, Fri". In `weekdays`, 0 is Monday. */
export function formatWeekdays(weekdays: readonly number[]): string {
  return SHORT_WEEKDAY_LABELS.filter((_, weekday) => weekdays.includes(weekday)).join(', ');
}
