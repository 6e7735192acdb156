import type { Catalogue } from '@/api/exercises';
import type { SessionLogData, WeightUnit } from '@/api/generated';
import { CARDIO_LABELS } from '@/constants/labels';
import { formatMinutes, formatShortDate, getLocalDate } from '@/utils/dates';
import { formatKcal, getMealTitle, sumEntryNutrients } from '@/utils/nutrients';
import { formatSet } from '@/utils/prescription';
import { formatWeight } from '@/utils/weight';

import type { OutboxItem, OutboxMealItem } from './outboxItem';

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

function describeMealState({ data }: OutboxMealItem): string {
  if (data.is_deleted) return 'Deleted';
  if (data.status === 'draft') return 'Draft';
  if (data.is_parse_pending) return 'Macros pending';
  return `${formatKcal(sumEntryNutrients(data.entries).kcal)} kcal`;
}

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

  if (item.entity === 'meal') {
    const detail = `${describeMealState(item)} · ${formatShortDate(item.data.date)}`;
    return { title: getMealTitle(item.data), detail };
  }

  if (item.entity === 'weigh_in') {
    const { kg, date, is_deleted: isDeleted } = item.data;
    const parts = [isDeleted && 'Deleted', formatWeight(kg, unit), formatShortDate(date)];
    return { title: 'Weigh-in', detail: parts.filter(Boolean).join(' · ') };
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
