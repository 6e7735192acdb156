import type { Catalogue } from '@/api/exercises';
import type { SessionLogData, WeightUnit } from '@/api/generated';
import { CARDIO_LABELS } from '@/constants/labels';
import { formatMinutes, formatShortDate, getLocalDate } from '@/utils/dates';
import { formatSet } from '@/utils/prescription';

import type { OutboxItem } from './outboxItem';

export interface ItemDescription {
  title: string;
  detail: string;
}

interface DescriptionContext {
  catalogue: Catalogue;
  sessions: readonly { id: string; name: string }[];
  unit: WeightUnit;
}

const SESSION_ACTIONS: Record<SessionLogData['status'], string> = {
  planned: 'Discarded',
  in_progress: 'Started',
  done: 'Finished',
};

/** Returns `item` in the user's words. */
export function describeItem(
  item: OutboxItem,
  { catalogue, sessions, unit }: DescriptionContext,
): ItemDescription {
  if (item.entity === 'session') {
    return {
      title: sessions.find(({ id }) => id === item.id)?.name ?? 'Session',
      detail: `${SESSION_ACTIONS[item.data.status]} · ${formatShortDate(item.data.date)}`,
    };
  }

  if (item.entity === 'cardio_session') {
    const { type, minutes, date, is_deleted: isDeleted } = item.data;
    const parts = [isDeleted && 'Deleted', formatMinutes(minutes), formatShortDate(date)];
    return { title: CARDIO_LABELS[type], detail: parts.filter(Boolean).join(' · ') };
  }

  const { data } = item;
  const exercise = catalogue.get(data.exercise_id);
  const parts = [
    data.is_deleted && 'Deleted',
    data.kind === 'warmup' && 'Warm-up',
    exercise && formatSet(data, exercise, unit),
    formatShortDate(getLocalDate(new Date(data.logged_at))),
  ];
  return { title: exercise?.name ?? 'Set', detail: parts.filter(Boolean).join(' · ') };
}
