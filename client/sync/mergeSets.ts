import type { LoggedSetResponse } from '@/api/generated';

import type { OutboxItem, OutboxSetItem } from './outboxItem';

export function getItemSet({ id, base_revision, data }: OutboxSetItem): LoggedSetResponse {
  const { is_deleted: _isDeleted, ...values } = data;
  return { id, revision: base_revision, ...values };
}

function compareSets(first: LoggedSetResponse, second: LoggedSetResponse): number {
  return Date.parse(first.logged_at) - Date.parse(second.logged_at) || first.order - second.order;
}

/** Returns the sets of `session` with its items applied, in the server's order. */
export function mergeSets(
  session: { id: string; logged_sets: LoggedSetResponse[] },
  items: readonly OutboxItem[],
  discardedIds: readonly string[] = [],
): LoggedSetResponse[] {
  const setItems = items
    .filter((item) => item.entity === 'logged_set')
    .filter((item) => item.data.session_id === session.id);
  if (setItems.length === 0 && discardedIds.length === 0) return session.logged_sets;

  const changedIds = new Set(setItems.map(({ id }) => id));
  const sets = [
    ...session.logged_sets.filter(({ id }) => !changedIds.has(id)),
    ...setItems.filter(({ data }) => !data.is_deleted).map(getItemSet),
  ]
    .filter(({ id }) => !discardedIds.includes(id))
    .sort(compareSets);
  // Like the server, keep only the later of two logs of one planned set.
  const uniqueSets = new Map(sets.map((set) => [set.planned_set_id ?? set.id, set]));
  return [...uniqueSets.values()].sort(compareSets);
}
