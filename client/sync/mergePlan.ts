import type {
  ExerciseResponse,
  ExerciseResults,
  LoadType,
  PlanResponse,
  SessionResponse,
} from '@/api/generated';
import { compareDates } from '@/utils/dates';
import { calculateE1rm } from '@/utils/e1rm';

import { mergeCardioSessions } from './mergeCardio';
import { mergeSets } from './mergeSets';
import { getDiscardedSetIds, getSessionId, type OutboxItem } from './outboxItem';

const LOAD_TYPES_WITHOUT_RECORDS: LoadType[] = ['assisted', 'bodyweight', 'band', 'hold'];

function mergeSession(session: SessionResponse, items: readonly OutboxItem[]): SessionResponse {
  const item = items.find(({ id }) => id === session.id);
  // The server refuses to discard a finished session.
  const isDone = session.status === 'done';
  const sets = mergeSets(session, items, isDone ? [] : getDiscardedSetIds(item));
  if (item?.entity !== 'session') {
    return sets === session.logged_sets ? session : { ...session, logged_sets: sets };
  }

  const revision = item.base_revision;
  if (item.data.status !== 'planned') {
    const { status, date, started_at, finished_at } = item.data;
    return { ...session, status, date, started_at, finished_at, revision, logged_sets: sets };
  }
  if (isDone) return { ...session, logged_sets: sets };
  return {
    ...session,
    revision,
    status: 'planned',
    started_at: null,
    finished_at: null,
    logged_sets: [],
  };
}

function sortByDate(sessions: SessionResponse[]): SessionResponse[] {
  return [...sessions].sort((first, second) => compareDates(first.date, second.date));
}

function getBest(values: (number | null | undefined)[]): number | null {
  return Math.max(...values.map((value) => value ?? 0)) || null;
}

/** Bests only rise here: lowering one needs the full history, so it waits for the server. */
function addSessionResults(
  results: ExerciseResults | undefined,
  session: SessionResponse,
  exercise: ExerciseResponse,
): ExerciseResults | undefined {
  const sets = session.logged_sets
    .filter((set) => set.exercise_id === exercise.id && set.kind === 'working')
    .sort((first, second) => first.order - second.order);
  if (sets.length === 0) return results;

  const hasRecords = !LOAD_TYPES_WITHOUT_RECORDS.includes(exercise.load_type);
  const liftedSets = hasRecords ? sets.filter((set) => set.reps > 0) : [];
  const bests = {
    best_kg: getBest([results?.best_kg, ...liftedSets.map((set) => set.kg)]),
    best_e1rm_kg: getBest([
      results?.best_e1rm_kg,
      ...liftedSets.map((set) => calculateE1rm(set.kg, set.reps)),
    ]),
  };
  if (results && results.last_date > session.date) return { ...results, ...bests };
  return {
    last_date: session.date,
    last_sets: sets.map(({ kg, reps, duration_seconds }) => ({ kg, reps, duration_seconds })),
    ...bests,
  };
}

/** Returns `plan` as it will be once the server has applied `items`, apart from the targets. */
export function mergePlan(
  plan: PlanResponse,
  items: readonly OutboxItem[],
  exercises: readonly ExerciseResponse[] = [],
): PlanResponse {
  if (items.length === 0) return plan;

  const sessions = sortByDate(plan.sessions.map((session) => mergeSession(session, items)));

  const changedIds = new Set(items.map(getSessionId));
  const resultsByExercise = { ...plan.results_by_exercise };
  for (const session of sessions.filter(({ id }) => changedIds.has(id))) {
    if (session.status !== 'done') continue;
    for (const exercise of exercises) {
      const results = addSessionResults(resultsByExercise[exercise.id], session, exercise);
      if (results) resultsByExercise[exercise.id] = results;
    }
  }

  const cardioSessions = mergeCardioSessions(plan.cardio_sessions, items);
  return {
    ...plan,
    sessions,
    results_by_exercise: resultsByExercise,
    cardio_sessions: cardioSessions,
    planned_cardio: plan.planned_cardio.filter(
      ({ date }) => !cardioSessions.some((session) => session.date === date),
    ),
  };
}

/** Returns `fetchedPlan` plus any session that the server dropped before hearing of its start. */
export function keepUnsyncedSessions(
  fetchedPlan: PlanResponse,
  cachedPlan: PlanResponse | undefined,
  items: readonly OutboxItem[],
): PlanResponse {
  const changedIds = new Set(items.map(getSessionId));
  const fetchedIds = new Set(fetchedPlan.sessions.map((session) => session.id));
  const droppedSessions = (cachedPlan?.sessions ?? []).filter(
    ({ id, status }) => status === 'planned' && changedIds.has(id) && !fetchedIds.has(id),
  );
  if (droppedSessions.length === 0) return fetchedPlan;
  return { ...fetchedPlan, sessions: sortByDate([...fetchedPlan.sessions, ...droppedSessions]) };
}
