import { queryKeys } from '@/api/queryKeys';
import {
  createPlan,
  createPlannedExercise,
  createPlannedSet,
  createProfile,
  createSession,
} from '@/test/factories';
import { createFood, createFoodMeal } from '@/test/foodFactories';
import { createExerciseWithWarmups } from '@/test/sessionFixtures';
import { applyAllItems } from '@/test/syncResponses';
import { createExampleSession, startPairedPhone } from '@/test/watchFixtures';

import events from './examples/events.json';
import snapshots from './examples/snapshots.json';

/** Midnight depends on the machine's time zone. */
function setLocalMidnight<Snapshot extends { today: object }>(snapshot: Snapshot) {
  return {
    ...snapshot,
    today: { ...snapshot.today, expiresAtMs: new Date(2027, 0, 14).getTime() },
  };
}

it('sends the example of a planned session', async () => {
  const { watch } = await startPairedPhone();

  expect(watch.snapshot).toEqual(setLocalMidnight(snapshots.planned));
});

it('sends the example of a running session', async () => {
  const { watch, deliver } = await startPairedPhone();

  await deliver(events.startSession, events.logSet);

  expect(watch.snapshot).toEqual(setLocalMidnight(snapshots.running));
});

it('sends the example of a rest day', async () => {
  const { watch } = await startPairedPhone(createExampleSession({ date: '2027-01-15' }));

  expect(watch.snapshot).toEqual(setLocalMidnight(snapshots.restDay));
});

it('sends weights in the user’s unit', async () => {
  const { account, watch } = await startPairedPhone();

  account.queryClient.setQueryData(queryKeys.profile, createProfile({ weight_unit: 'lb' }));
  await account.watchController.refresh();

  expect(watch.snapshot?.today?.session?.sets[0]?.weight).toMatchObject({
    value: 220.5,
    label: 'lb',
  });
});

it('marks the working sets of a new exercise as calibration sets', async () => {
  const exercises = [{ ...createExerciseWithWarmups(), is_calibration: true }];

  const { watch } = await startPairedPhone(createExampleSession({ exercises }));

  const sets = watch.snapshot?.today?.session?.sets;
  expect(sets?.map((set) => set.isCalibration)).toEqual([false, false, true, true, true]);
});

it('sends the server’s new target after a set, with no React tree', async () => {
  const { server, watch, deliver, getSession } = await startPairedPhone();
  const sets = [100, 90].map((target_kg, order) => createPlannedSet({ order, target_kg }));
  const exercises = [createPlannedExercise({ sets })];
  server.on('POST /sync', applyAllItems);
  server.on('GET /plan', () =>
    createPlan({ sessions: [createSession({ ...getSession(), exercises })] }),
  );

  await deliver(events.startSession, events.logSet);

  expect(watch.snapshot?.today?.session?.sets[0]?.weight?.value).toBe(90);
});

it('sends the target while the phone’s field is empty', async () => {
  const { account, watch, deliver } = await startPairedPhone();
  await deliver(events.startSession);

  account.sessionStore.dispatch({
    type: 'editSet',
    setKey: events.logSet.setKey,
    changes: { kg: null },
  });
  await account.watchController.refresh();

  expect(watch.snapshot?.today?.session?.sets[0]?.weight?.value).toBe(100);
});

it('subtracts a meal that has not synced', async () => {
  const { account, watch } = await startPairedPhone();
  const meal = createFoodMeal(createFood());
  const fixed_nutrients = { kcal: 650, protein_g: 200, carbs_g: 0, fat_g: 0 };
  const entries = meal.entries.map((entry) => ({
    ...entry,
    nutrients_per_100g: null,
    fixed_nutrients,
  }));

  await account.outbox.saveMeal({ ...meal, entries });
  await account.watchController.refresh();

  expect(watch.snapshot?.today?.food).toMatchObject({
    kcal: { amount: '1,950', label: 'kcal left', progress: 0.25 },
    protein: { label: 'Protein over', progress: 1 },
  });
});
