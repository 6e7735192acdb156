import type { Adapters } from '@/adapters/types';
import type {
  ExerciseResults,
  PlannedExercise,
  ProfileResponse,
  SessionResponse,
} from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import type { Services } from '@/services';

import {
  createExercise,
  createPlan,
  createPlannedExercise,
  createPlannedSet,
  createSession,
} from './factories';
import { FakeClock } from './fakeAdapters';
import { createSignedInServices } from './signedInServices';

export const SQUAT = createExercise();
export const BENCH = createExercise({ id: 'bench_press', name: 'Bench press' });
export const PLANK = createExercise({ id: 'plank', name: 'Plank', load_type: 'hold' });

export const SQUAT_RESULTS: ExerciseResults = {
  last_date: '2027-01-11',
  last_sets: [{ kg: 97.5, reps: 5, duration_seconds: null }],
  best_kg: 97.5,
  best_e1rm_kg: 113.75,
};

/** Two warm-ups, then three working sets of 100 kg × 5. */
export function createExerciseWithWarmups(): PlannedExercise {
  const warmupSets = [40, 60].map((kg, order) =>
    createPlannedSet({ kind: 'warmup', order, target_kg: kg }),
  );
  return createPlannedExercise({ sets: [...warmupSets, ...createPlannedExercise().sets] });
}

interface SessionOptions {
  session?: Partial<SessionResponse>;
  results?: Record<string, ExerciseResults>;
  profile?: ProfileResponse;
  clock?: FakeClock;
  adapters?: Partial<Adapters>;
}

async function openSessionStore(options: Parameters<typeof createSignedInServices>[0]) {
  const signedIn = await createSignedInServices(options);
  const store = signedIn.account.sessionStore;

  function getSession() {
    const { session } = store.getState();
    if (!session) throw new Error('No session is running.');
    return session;
  }
  function getCurrentSet() {
    const { currentSet } = getSession();
    if (!currentSet) throw new Error('The session has no current set.');
    return currentSet;
  }
  function getExercise(exerciseId: string) {
    const exercise = getSession().exercises.find(({ id }) => id === exerciseId);
    if (!exercise) throw new Error(`The session has no exercise "${exerciseId}".`);
    return exercise;
  }
  return { ...signedIn, store, getSession, getCurrentSet, getExercise };
}

/** Starts a session of squats and bench presses, with the server unreachable. */
export async function startTestSession({ results, profile, ...options }: SessionOptions = {}) {
  const { clock = new FakeClock() } = options;
  const session = createSession({
    exercises: [createPlannedExercise(), createPlannedExercise({ exercise_id: BENCH.id })],
    ...options.session,
  });
  const context = await openSessionStore({
    profile,
    plan: createPlan({
      sessions: [session],
      results_by_exercise: results ?? { [SQUAT.id]: SQUAT_RESULTS },
    }),
    exercises: [SQUAT, BENCH, PLANK],
    adapters: { ...options.adapters, clock },
  });
  await context.store.startSession(session.id);
  return { ...context, clock, session };
}

/** Opens the account again from what `services` has stored. */
export function restartApp({ storage, secureStore, clock, lockScreen, speech }: Services) {
  const adapters: Partial<Adapters> = { storage, secureStore, clock, lockScreen, speech };
  return openSessionStore({ adapters });
}

/** Replaces the cached plan, as a response to GET /plan does. */
export function receiveSession(account: Account, session: SessionResponse): void {
  account.queryClient.setQueryData(queryKeys.plan, createPlan({ sessions: [session] }));
}
