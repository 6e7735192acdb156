import { createPausedExercise, createPlannedExercise } from '@/test/factories';
import { BENCH, receiveSession, SQUAT, startTestSession } from '@/test/sessionFixtures';

import { canAddSet } from './actions';

const EXERCISES = [createPausedExercise(), createPlannedExercise({ exercise_id: BENCH.id })];

it('starts at the first exercise that is not paused', async () => {
  const { getCurrentSet } = await startTestSession({ session: { exercises: EXERCISES } });

  expect(getCurrentSet().exerciseId).toBe(BENCH.id);
});

it('leaves paused sets out of the total', async () => {
  const { getSession } = await startTestSession({ session: { exercises: EXERCISES } });

  expect(getSession().totalSetCount).toBe(3);
});

it('allows no added set on a paused exercise', async () => {
  const { getExercise } = await startTestSession({ session: { exercises: EXERCISES } });

  expect(canAddSet(getExercise(SQUAT.id))).toBe(false);
});

it('has no current set when every exercise is paused', async () => {
  const { getSession } = await startTestSession({
    session: { exercises: [createPausedExercise()] },
  });

  expect(getSession()).toMatchObject({ currentSet: null, totalSetCount: 0 });
});

it('keeps the sets that were logged before the pause', async () => {
  const { store, account, session, getCurrentSet, getExercise } = await startTestSession();
  await store.logSet(getCurrentSet().key);

  receiveSession(account, { ...session, exercises: EXERCISES });
  store.adoptPlan();

  expect(getExercise(SQUAT.id).sets.map(({ status }) => status)).toEqual(['logged']);
});
