import type { ProgressPhotoResponse } from '@/api/generated';
import { getMergedMeals } from '@/api/meals';
import { getMergedPlan } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import { getMergedWeighIns } from '@/api/weighIns';
import type { Account } from '@/auth/account';
import type { ThreadData } from '@/coach/thread';

type SyncedRecord =
  | { entity: 'logged_set' | 'weigh_in'; data: { kg: number } }
  | { entity: 'session'; data: { status: string } }
  | { entity: 'cardio_session'; data: { minutes: number } }
  | { entity: 'meal'; data: { entries: { name: string }[] } };

/** Returns a short text with the value that the fault tests vary, or null for a planned session. */
export function describeRecord({ entity, data }: SyncedRecord): string | null {
  switch (entity) {
    case 'logged_set':
      return `set ${data.kg} kg`;
    case 'weigh_in':
      return `weigh-in ${data.kg} kg`;
    case 'session':
      return data.status === 'planned' ? null : `session ${data.status}`;
    case 'cardio_session':
      return `walk ${data.minutes} min`;
    case 'meal':
      return `meal ${data.entries[0]?.name}`;
  }
}

/** A record that is both queued and cached is shown once. */
function removeRepeatedIds<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function listSyncedRecords(account: Account): SyncedRecord[] {
  const { sessions = [], cardio_sessions: walks = [] } = getMergedPlan(account) ?? {};
  const sets = sessions.flatMap((session) => session.logged_sets);
  return [
    ...sessions.map((data) => ({ entity: 'session' as const, data })),
    ...sets.map((data) => ({ entity: 'logged_set' as const, data })),
    ...walks.map((data) => ({ entity: 'cardio_session' as const, data })),
    ...getMergedMeals(account).map((data) => ({ entity: 'meal' as const, data })),
    ...getMergedWeighIns(account).map((data) => ({ entity: 'weigh_in' as const, data })),
  ];
}

/** Returns a sorted description of each record that the screens of `account` would show. */
export function listVisibleRecords(account: Account): string[] {
  const { messageOutbox, photoOutbox, queryClient } = account;
  const thread = queryClient.getQueryData<ThreadData>(queryKeys.coachMessages);
  const messages = removeRepeatedIds([
    ...(thread?.pages[0]?.messages.filter(({ role }) => role === 'user') ?? []),
    ...messageOutbox.queue.getState(),
  ]);
  const photos = removeRepeatedIds([
    ...(queryClient.getQueryData<ProgressPhotoResponse[]>(queryKeys.progressPhotos) ?? []),
    ...photoOutbox.queue.getState(),
  ]);
  return [
    ...listSyncedRecords(account).flatMap((record) => describeRecord(record) ?? []),
    ...messages.map(({ body }) => `message ${body}`),
    ...photos.map(({ date }) => `photo ${date}`),
  ].sort();
}
