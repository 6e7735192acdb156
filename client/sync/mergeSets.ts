import type { LoggedSetResponse } from '@/api/generated';

import type { OutboxSetItem } from './outboxItem';

export function getItemSet({ id, base_revision, data }: OutboxSetItem): LoggedSetResponse {
  const { is_deleted: _isDeleted, ...values } = data;
  return { id, revision: base_revision, ...values };
}

function compareSets(first: LoggedSetResponse, second: LoggedSetResponse): number {
  return Date.parse(first.logged_at) - Date.parse(second.logged_at) || first.order - second.order;
}

/** Returns `sets` with `item` applied, in the server's order. */
export function applySetItem(sets: LoggedSetResponse[], item: OutboxSetItem): LoggedSetResponse[] {
  const otherSets = sets.filter((set) => set.id !== item.id);
  if (item.data.is_deleted) return otherSets;

  // The server keeps one log for each planned set.
  const plannedSetId = item.data.planned_set_id;
  const keptSets = otherSets.filter((set) => !plannedSetId || set.planned_set_id !== plannedSetId);
  return [...keptSets, getItemSet(item)].sort(compareSets);
}
