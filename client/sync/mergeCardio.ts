import type { CardioSessionResponse } from '@/api/generated';
import { compareNewestFirst } from '@/utils/dates';

import type { OutboxCardioItem, OutboxItem } from './outboxItem';

/** Unless a watch measured it, `kcal` is 0 until the server has estimated it. */
function getItemSession({ id, base_revision, data }: OutboxCardioItem): CardioSessionResponse {
  const { is_deleted: _isDeleted, measured_kcal: kcal = 0, ...values } = data;
  return { id, revision: base_revision, kcal, ...values };
}

/** Returns `sessions` with `items` applied, newest first. */
export function mergeCardioSessions(
  sessions: CardioSessionResponse[],
  items: readonly OutboxItem[],
): CardioSessionResponse[] {
  const cardioItems = items.filter((item) => item.entity === 'cardio_session');
  if (cardioItems.length === 0) return sessions;

  const changedIds = new Set(cardioItems.map(({ id }) => id));
  return [
    ...sessions.filter(({ id }) => !changedIds.has(id)),
    ...cardioItems.filter(({ data }) => !data.is_deleted).map(getItemSession),
  ].sort(compareNewestFirst);
}
