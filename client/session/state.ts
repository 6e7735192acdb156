import { z } from 'zod';

import type { LoggedSetResponse, PlanResponse, SessionResponse } from '@/api/generated';
import { zExerciseResults, zPlannedExercise } from '@/api/generated/zod.gen';
import { setInputSchema } from '@/utils/setInput';

import { createRest, getRemainingSeconds, isRestInFuture, restSchema } from './rest';
import type { RestSecondsByExercise } from './RestPreferences';

export const SESSION_STATE_VERSION = 1;
export const INACTIVITY_TIMEOUT_MS = 6 * 60 * 60 * 1000;

/** What only this device knows about a running session. Logged sets live in the outbox and cache. */
export const sessionStateSchema = z.object({
  sessionId: z.string(),
  exercises: z.array(zPlannedExercise),
  /** The results before this session, by exercise id. */
  results: z.record(z.string(), zExerciseResults),
  addedSets: z.array(z.object({ exerciseId: z.string(), order: z.int() })),
  skippedSetKeys: z.array(z.string()),
  /** The fields that the user edited, by set key. */
  drafts: z.record(z.string(), setInputSchema.partial()),
  selectedSetKey: z.string().nullable(),
  /** The search for the current set starts at this exercise. */
  currentExerciseId: z.string().nullable(),
  /** Keeps the current exercise expanded although it has no pending set. */
  isExercisePinned: z.boolean(),
  /** Ids of the logged sets that `followLoggedSets` has processed. */
  knownSetIds: z.array(z.string()),
  rest: restSchema.nullable(),
  /** Null until the user acts on the session on this device. */
  lastActionAtMs: z.number().nullable(),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
type ResultsByExercise = PlanResponse['results_by_exercise'];

export function createSessionState(
  session: SessionResponse,
  results: ResultsByExercise,
): SessionState {
  const emptyState = {
    sessionId: session.id,
    exercises: [],
    results: {},
    addedSets: [],
    skippedSetKeys: [],
    drafts: {},
    selectedSetKey: null,
    currentExerciseId: null,
    isExercisePinned: false,
    knownSetIds: [],
    rest: null,
    lastActionAtMs: null,
  };
  return adoptExercises(emptyState, session, results);
}

/** Replaces the exercises with those of `session`. Results already in the state are kept. */
export function adoptExercises(
  state: SessionState,
  session: SessionResponse,
  results: ResultsByExercise,
): SessionState {
  const exerciseIds = [...session.exercises, ...session.logged_sets].map(
    (item) => item.exercise_id,
  );
  const entries = Object.entries(results).filter(([id]) => exerciseIds.includes(id));
  return {
    ...state,
    exercises: session.exercises,
    results: { ...Object.fromEntries(entries), ...state.results },
  };
}

/** Oldest first. */
export function sortByLoggedAt(sets: readonly LoggedSetResponse[]): LoggedSetResponse[] {
  return [...sets].sort((a, b) => Date.parse(a.logged_at) - Date.parse(b.logged_at));
}

/**
 * Starts the rest after a newly logged set and makes its exercise the current one. Deriving this
 * from the stored sets also covers a set from another device, and a process that was killed
 * between storing the set and storing the state.
 */
export function followLoggedSets(
  state: SessionState,
  loggedSets: readonly LoggedSetResponse[],
  restSeconds: RestSecondsByExercise = {},
): SessionState {
  const newSets = sortByLoggedAt(loggedSets.filter((set) => !state.knownSetIds.includes(set.id)));
  const latestSet = newSets.at(-1);
  if (!latestSet) return state;

  const exercise = state.exercises.find((each) => each.exercise_id === latestSet.exercise_id);
  return {
    ...state,
    knownSetIds: [...state.knownSetIds, ...newSets.map((set) => set.id)],
    currentExerciseId: latestSet.exercise_id,
    isExercisePinned: false,
    selectedSetKey: null,
    rest: exercise ? createRest(latestSet, exercise, restSeconds[exercise.exercise_id]) : null,
  };
}

/** Removes a rest whose deadline has passed, whose set was deleted or whose clock was set back. */
export function removeEndedRest(
  state: SessionState,
  loggedSets: readonly LoggedSetResponse[],
  now: Date,
): SessionState {
  const { rest } = state;
  if (!rest) return state;
  const isSetLogged = loggedSets.some((set) => set.id === rest.loggedSetId);
  const isRunning = getRemainingSeconds(rest, now) > 0 && !isRestInFuture(rest, now);
  return isSetLogged && isRunning ? state : { ...state, rest: null };
}

/** Whether six hours have passed since the start, the last set and the last action. */
export function isAbandoned(state: SessionState, session: SessionResponse, now: Date): boolean {
  const lastActivityMs = Math.max(
    state.lastActionAtMs ?? 0,
    session.started_at ? Date.parse(session.started_at) : 0,
    ...session.logged_sets.map((set) => Date.parse(set.logged_at)),
  );
  return now.getTime() - lastActivityMs >= INACTIVITY_TIMEOUT_MS;
}
