import type { WeightUnit } from '@/api/generated';
import { createPlannedExercise, createPlannedSet } from '@/test/factories';
import { createExerciseWithWarmups, startTestSession } from '@/test/sessionFixtures';

import { buildContent } from './content';

async function startSession(options?: Parameters<typeof startTestSession>[0]) {
  const context = await startTestSession(options);
  const { store, clock, getCurrentSet } = context;
  return {
    ...context,
    logSet: () => store.logSet(getCurrentSet().key),
    getContent: (unit: WeightUnit = 'kg') =>
      buildContent(store.getState().session, { accountId: 'a', unit, now: clock.now() }),
  };
}

it('shows the exercise, the set number, the target and the following set', async () => {
  const { getContent } = await startSession();

  expect(getContent()).toMatchObject({
    title: 'Back squat',
    heading: 'Now · set 1 of 3',
    detail: '100 kg × 5',
    followingSet: 'Then set 2',
    rest: null,
    buttons: [{ type: 'logSet' }],
  });
});

it('shows the next set, the deadline and three buttons during a rest', async () => {
  const { getContent, logSet, clock } = await startSession();

  await logSet();

  expect(getContent()).toMatchObject({
    heading: 'Next · set 2 of 3',
    rest: { deadlineMs: clock.now().getTime() + 150_000 },
    buttons: [{ type: 'logSet' }, { type: 'extendRest' }, { type: 'skipRest' }],
  });
});

it('numbers warm-ups apart from working sets', async () => {
  const session = { exercises: [createExerciseWithWarmups()] };
  const { getContent } = await startSession({ session });

  expect(getContent()).toMatchObject({ heading: 'Now · warm-up 1 of 2', detail: '40 kg × 5' });
});

it('names the next exercise on the last set of this one', async () => {
  const { getContent, logSet } = await startSession();

  await logSet();
  await logSet();

  expect(getContent()?.followingSet).toBe('Then Bench press');
});

it('uses the weight unit', async () => {
  const { getContent } = await startSession();

  expect(getContent('lb')?.detail).toBe('220.5 lb × 5');
});

it.each([
  ['an empty field', { reps: null }],
  ['a weight that needs confirming', { kg: 300 }],
])('offers no Log set for %s', async (_name, changes) => {
  const { getContent, store, getCurrentSet } = await startSession();

  store.dispatch({ type: 'editSet', setKey: getCurrentSet().key, changes });

  expect(getContent()).toMatchObject({ detail: 'Tap to check this set', buttons: [] });
});

describe('a calibration set', () => {
  function startCalibration(exercise = createPlannedExercise()) {
    return startSession({ session: { exercises: [{ ...exercise, is_calibration: true }] } });
  }

  it('offers reps to spare in place of Log set', async () => {
    const { getContent } = await startCalibration();

    expect(getContent()).toMatchObject({
      detail: '100 kg × 5 · tap if you do more',
      buttons: [{ type: 'logWithRepsToSpare' }, { type: 'logWithNoRepsToSpare' }],
    });
  });

  it('has three buttons during a rest', async () => {
    const { getContent, logSet } = await startCalibration(createExerciseWithWarmups());

    await logSet();
    await logSet();

    expect(getContent()?.buttons.map(({ type }) => type)).toEqual([
      'logWithRepsToSpare',
      'logWithNoRepsToSpare',
      'extendRest',
    ]);
  });

  it('offers Log set once the app has its reps to spare', async () => {
    const { getContent, store, getCurrentSet } = await startCalibration();

    store.dispatch({ type: 'editSet', setKey: getCurrentSet().key, changes: { rir: 2 } });

    expect(getContent()?.buttons).toMatchObject([{ type: 'logSet' }]);
  });
});

it('points to Finish after the last set', async () => {
  const exercises = [createPlannedExercise({ sets: [createPlannedSet()] })];
  const { getContent, logSet } = await startSession({ session: { exercises } });

  await logSet();

  expect(getContent()).toMatchObject({ title: 'No sets to go', progress: 1, buttons: [] });
});
