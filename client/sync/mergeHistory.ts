import type { InfiniteData } from '@tanstack/react-query';

import type {
  FinishedSessionResponse,
  HistoryPageResponse,
  PlanResponse,
  SessionResponse,
} from '@/api/generated';
import { compareNewestFirst } from '@/utils/dates';

import { mergeCardioSessions } from './mergeCardio';
import { mergeSets } from './mergeSets';
import type { OutboxItem } from './outboxItem';

export type HistoryData = InfiniteData<HistoryPageResponse>;

function getFinishedSession(session: SessionResponse): FinishedSessionResponse | null {
  const { id, revision, name, date, started_at, finished_at, adjustments, logged_sets } = session;
  if (!started_at || !finished_at) return null;
  const values = { id, revision, name, date, started_at, finished_at, adjustments, logged_sets };
  // The server marks the records once the session has synced.
  return { ...values, record_set_ids: [] };
}

/** Returns `history` with `items` applied. Newly finished sessions are taken from `mergedPlan`. */
export function mergeHistory(
  history: HistoryData,
  items: readonly OutboxItem[],
  mergedPlan: PlanResponse | undefined,
): HistoryData {
  if (items.length === 0) return history;

  const listedIds = new Set(history.pages.flatMap((page) => page.sessions.map(({ id }) => id)));
  const newSessions = (mergedPlan?.sessions ?? [])
    .filter(({ id }) => !listedIds.has(id) && items.some((item) => item.id === id))
    .map(getFinishedSession)
    .filter((session) => session !== null);

  const pages = history.pages.map((page, index) => {
    const sessions = page.sessions.map((session) => ({
      ...session,
      logged_sets: mergeSets(session, items),
    }));
    // A changed walk or run moves to the first page, so that it is listed once.
    const cardioSessions =
      index === 0
        ? mergeCardioSessions(page.cardio_sessions, items)
        : page.cardio_sessions.filter(({ id }) => !items.some((item) => item.id === id));
    return {
      ...page,
      cardio_sessions: cardioSessions,
      sessions: index === 0 ? [...newSessions, ...sessions].sort(compareNewestFirst) : sessions,
    };
  });
  return { ...history, pages };
}
