import type { PlanResponse, SessionResponse } from '@/api/generated';

import type { RestSecondsByExercise } from './RestPreferences';
import {
  adoptExercises,
  createSessionState,
  followLoggedSets,
  removeEndedRest,
  type SessionState,
} from './state';

export type RunningSession = SessionResponse & { started_at: string };

interface ReconciliationInput {
  /** The cached plan merged with the outbox. */
  plan: PlanResponse;
  /** The cached plan alone. */
  serverPlan: PlanResponse;
  restSeconds: RestSecondsByExercise;
  now: Date;
}

function isRunning(session: SessionResponse): session is RunningSession {
  return session.status === 'in_progress' && session.started_at !== null;
}

/** Two offline devices can each start a session. The one that `state` describes comes first. */
export function findRunningSession(
  plan: PlanResponse | undefined,
  state: SessionState | null,
): RunningSession | undefined {
  const sessions = plan?.sessions.filter(isRunning) ?? [];
  return sessions.find(({ id }) => id === state?.sessionId) ?? sessions[0];
}

/** Returns the state for the plan's running session, wherever it was started, or else null. */
export function reconcileState(
  state: SessionState | null,
  { plan, serverPlan, restSeconds, now }: ReconciliationInput,
): SessionState | null {
  const session = findRunningSession(plan, state);
  if (!session) return null;

  const results = plan.results_by_exercise;
  let nextState = state?.sessionId === session.id ? state : createSessionState(session, results);
  // Until the server knows of the start, it may reschedule or rewrite the session.
  if (serverPlan.sessions.some((each) => each.id === session.id && isRunning(each))) {
    nextState = adoptExercises(nextState, session, results);
  }
  nextState = followLoggedSets(nextState, session.logged_sets, restSeconds);
  return removeEndedRest(nextState, session.logged_sets, now);
}
