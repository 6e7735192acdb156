import type { LoggedSetResponse, SessionResponse } from '@/api/generated';
import { createMeal } from '@/api/meals';
import { getMergedPlan } from '@/api/plan';
import type { Account } from '@/auth/account';
import { cardioMinutesSchema } from '@/cardio/timer';
import { getLocalDate } from '@/utils/dates';

import type { ParsedEvent } from './parseMessage';
import type { EventOfType } from './protocol';

type Context = Pick<Account, 'outbox' | 'queryClient' | 'sessionStore'>;
type SessionEvent = Extract<ParsedEvent, { sessionId: string }>;

/** Undefined if the server replaced the session while the watch was away. It still accepts logs. */
function findSession({ sessionId }: SessionEvent, context: Context): SessionResponse | undefined {
  return getMergedPlan(context)?.sessions.find(({ id }) => id === sessionId);
}

function getActiveSession({ sessionId }: SessionEvent, { sessionStore }: Context) {
  const { session } = sessionStore.getState();
  return session?.id === sessionId ? session : null;
}

async function startSession(event: SessionEvent, context: Context): Promise<void> {
  if (findSession(event, context)?.status !== 'planned') return;
  await context.sessionStore.startSession(event.sessionId, new Date(event.startedAtMs));
}

/** Like the server, keeps the later values and the watch's heart rate. */
function mergeLogs(storedSet: LoggedSetResponse, watchSet: LoggedSetResponse): LoggedSetResponse {
  const isWatchLater = Date.parse(watchSet.logged_at) > Date.parse(storedSet.logged_at);
  return {
    ...(isWatchLater ? watchSet : storedSet),
    id: storedSet.id,
    revision: storedSet.revision,
    rir: storedSet.rir ?? watchSet.rir,
    source: 'watch',
    heart_rate_bpm: watchSet.heart_rate_bpm ?? storedSet.heart_rate_bpm,
  };
}

async function logSet(event: Extract<ParsedEvent, { type: 'logSet' }>, context: Context) {
  const { set } = event;
  await startSession(event, context);
  const storedSet = findSession(event, context)?.logged_sets.find(
    ({ exercise_id, kind, order }) =>
      exercise_id === set.exercise_id && kind === set.kind && order === set.order,
  );
  await context.outbox.saveSet(storedSet ? mergeLogs(storedSet, set) : set);
}

async function skipSet(event: EventOfType<'skipSet'>, context: Context): Promise<void> {
  await startSession(event, context);
  const sets = getActiveSession(event, context)?.exercises.flatMap((exercise) => exercise.sets);
  const set = sets?.find(({ key }) => key === event.setKey);
  if (set) context.sessionStore.dispatch({ type: 'skipSets', sets: [set] });
}

function changeRest(event: EventOfType<'changeRest'>, context: Context): void {
  const lastSet = getActiveSession(event, context)?.lastLoggedSet;
  // A set that was logged since has started another rest.
  if (!lastSet || Date.parse(lastSet.logged_at) > event.timeMs) return;
  const rest = { ...event.rest, loggedSetId: lastSet.id };
  context.sessionStore.dispatch({ type: 'replaceRest', rest });
}

/** True if the phone closed the session as abandoned before the watch's sets arrived. */
function hasSetAfterFinish({ finished_at, logged_sets }: SessionResponse): boolean {
  return logged_sets.some((set) => Date.parse(set.logged_at) > Date.parse(finished_at ?? ''));
}

async function finishSession(event: EventOfType<'finishSession'>, context: Context) {
  const finishedAt = new Date(event.timeMs);
  if (getActiveSession(event, context)) return context.sessionStore.finishSession(finishedAt);

  const session = findSession(event, context);
  if (session?.status === 'done' && !hasSetAfterFinish(session)) return;
  const startedAt = new Date(session?.started_at ?? event.startedAtMs);
  await context.outbox.saveSession(
    session ?? { id: event.sessionId, revision: 0, logged_sets: [] },
    {
      status: 'done',
      date: getLocalDate(startedAt),
      started_at: startedAt.toISOString(),
      finished_at: finishedAt.toISOString(),
    },
  );
}

async function discardSession(event: EventOfType<'discardSession'>, context: Context) {
  const session = getActiveSession(event, context);
  // The watch discards only an empty session, but may not know of the phone's sets.
  if (!session || session.lastLoggedSet || Date.parse(session.startedAt) > event.timeMs) return;
  await context.sessionStore.discardSession();
}

function logCardio(event: EventOfType<'logCardio'>, { outbox }: Context): Promise<void> {
  const startedAt = new Date(event.startedAtMs);
  const minutes = Math.max(1, Math.round((event.timeMs - event.startedAtMs) / 60_000));
  return outbox.saveCardioSession({
    id: event.id,
    revision: 0,
    type: event.cardioType,
    date: getLocalDate(startedAt),
    started_at: startedAt.toISOString(),
    minutes: Math.min(minutes, cardioMinutesSchema.maxValue ?? minutes),
    average_heart_rate_bpm: event.heartRateBpm ?? null,
    measured_kcal: event.kcal,
  });
}

function logMeal({ id, text, timeMs }: EventOfType<'logMeal'>, { outbox }: Context) {
  const draft = createMeal(
    { id, text, method: 'watch_voice', status: 'draft', entries: [], is_parse_pending: true },
    new Date(timeMs),
  );
  return outbox.saveMeal(draft);
}

/**
 * Writes an event to the outbox with the watch's times. Applying it twice equals applying it once,
 * and a session's start, sets and finish give one result in any order. Rejects if storage fails.
 */
export async function applyEvent(event: ParsedEvent, context: Context): Promise<void> {
  switch (event.type) {
    case 'startSession':
      return startSession(event, context);
    case 'logSet':
      return logSet(event, context);
    case 'skipSet':
      return skipSet(event, context);
    case 'changeRest':
      return changeRest(event, context);
    case 'finishSession':
      return finishSession(event, context);
    case 'discardSession':
      return discardSession(event, context);
    case 'logCardio':
      return logCardio(event, context);
    case 'logMeal':
      return logMeal(event, context);
  }
}
