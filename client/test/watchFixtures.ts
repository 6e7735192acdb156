import type { SessionResponse } from '@/api/generated';
import { getMergedPlan } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import type { Services } from '@/services';
import events from '@/watch/examples/events.json';

import {
  createPlan,
  createPlannedExercise,
  createPlannedSet,
  createProfile,
  createSession,
  createUser,
} from './factories';
import { FakeClock } from './fakeAdapters';
import { FakeWatch } from './FakeWatch';
import { cacheNutrition } from './foodFactories';
import { PLANK, SQUAT, SQUAT_RESULTS } from './sessionFixtures';
import { requireAccount, startServices } from './signedInServices';

export const EXAMPLE_START = new Date(events.startSession.timeMs);

/** The session that the protocol's examples describe: two sets of squats and a plank. */
export function createExampleSession(overrides: Partial<SessionResponse> = {}): SessionResponse {
  const getSetId = (number: number) => `5e700000-0000-4000-8000-00000000000${number}`;
  const squatSets = [0, 1].map((order) => createPlannedSet({ id: getSetId(order + 1), order }));
  const holdTarget = { target_kg: 0, target_reps: 0, target_duration_seconds: 30 };
  const plankSets = [createPlannedSet({ id: getSetId(3), ...holdTarget })];
  return createSession({
    id: events.startSession.sessionId,
    exercises: [
      createPlannedExercise({ sets: squatSets }),
      createPlannedExercise({ exercise_id: PLANK.id, sets: plankSets, rest_seconds: 60 }),
    ],
    ...overrides,
  });
}

/** Signs in as the examples' account, and fills its cache as a first sync would. */
export async function signInExampleAccount(services: Services, session = createExampleSession()) {
  const user = createUser({ id: events.startSession.accountId });
  await services.auth.signIn({ token: 'example-token', user });
  const account = requireAccount(services);
  const { queryClient } = account;
  // Garbage collection timers would keep Jest running.
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity, retry: false } });
  queryClient.setQueryData(queryKeys.profile, createProfile());
  queryClient.setQueryData(queryKeys.exercises, [SQUAT, PLANK]);
  queryClient.setQueryData(
    queryKeys.plan,
    createPlan({ sessions: [session], results_by_exercise: { [SQUAT.id]: SQUAT_RESULTS } }),
  );
  cacheNutrition(account);
  await account.cache.save();
  await account.watchController.refresh();
  return account;
}

/** Starts a phone at `EXAMPLE_START`, with the server unreachable. */
export async function startPairedPhone(session = createExampleSession()) {
  const watch = new FakeWatch();
  const clock = new FakeClock(EXAMPLE_START.toISOString());
  const { services, server } = await startServices({ watch, clock });
  const account = await signInExampleAccount(services, session);

  /** Delivers events together, and waits until the phone has answered. */
  async function deliver(...deliveredEvents: { id: string; [field: string]: unknown }[]) {
    watch.storeEvents(...deliveredEvents);
    await watch.task?.();
  }

  return {
    services,
    server,
    account,
    watch,
    clock,
    deliver,
    getSession: () => getMergedPlan(requireAccount(services))?.sessions[0],
    listItems: () => requireAccount(services).outbox.getState().items,
  };
}
