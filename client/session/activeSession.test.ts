import type { LoggedSetResponse, PlannedExercise } from '@/api/generated';
import {
  createLoggedSet,
  createPlannedExercise,
  createPlannedSet,
  createSession,
} from '@/test/factories';
import { BENCH, createExerciseWithWarmups, SQUAT } from '@/test/sessionFixtures';

import { applyAction, type SessionAction } from './actions';
import { buildActiveSession } from './activeSession';
import { createSessionState, followLoggedSets } from './state';
import type { ActiveSession, SessionExercise } from './types';

const NOW = new Date('2027-01-13T09:41:00Z');
const BENCH_PLAN = createPlannedExercise({ exercise_id: BENCH.id });

type ActionFactory = (session: ActiveSession, firstExercise: SessionExercise) => SessionAction;

interface Scenario {
  exercises?: PlannedExercise[];
  loggedSets?: Partial<LoggedSetResponse>[];
  actions?: ActionFactory[];
}

function buildScenario({ exercises, loggedSets = [], actions = [] }: Scenario): ActiveSession {
  const session = {
    ...createSession({ exercises: exercises ?? [createPlannedExercise(), BENCH_PLAN] }),
    started_at: NOW.toISOString(),
    logged_sets: loggedSets.map((overrides) => createLoggedSet(overrides)),
  };
  let state = followLoggedSets(createSessionState(session, {}), session.logged_sets);
  for (const createAction of actions) {
    const activeSession = buildActiveSession(state, session, [SQUAT, BENCH]);
    const [firstExercise] = activeSession.exercises;
    if (!firstExercise) throw new Error('The scenario has no exercise.');
    state = applyAction(state, createAction(activeSession, firstExercise), NOW);
  }
  return buildActiveSession(state, session, [SQUAT, BENCH]);
}

function createRecalibratedExercise(kg: number): PlannedExercise {
  return createPlannedExercise({
    reason: { rule: 'calibration', text: 'Based on your first set', trend: 'up', change_label: '' },
    sets: [100, kg, kg].map((target_kg, order) => createPlannedSet({ order, target_kg })),
  });
}

function editCurrentSet(kg: number): ActionFactory {
  return ({ currentSet }) => ({ type: 'editSet', setKey: currentSet?.key ?? '', changes: { kg } });
}

const skipExercise: ActionFactory = (_, { sets }) => ({ type: 'skipSets', sets });
const addSet: ActionFactory = (_, exercise) => ({ type: 'addSet', exercise });
const ALL_SETS = [{ order: 0 }, { order: 1 }, { order: 2 }];

it.each<[string, Scenario, number]>([
  ['the target before any set', {}, 100],
  ['the weight last entered', { loggedSets: [{ kg: 95 }] }, 95],
  ['the target after a miss above it', { loggedSets: [{ kg: 110, reps: 2 }] }, 100],
  [
    'the target after a warm-up',
    { exercises: [createExerciseWithWarmups()], loggedSets: [{ kind: 'warmup', kg: 45 }] },
    60,
  ],
  [
    'a recalibrated target over the weight last entered',
    { exercises: [createRecalibratedExercise(110)], loggedSets: [{ kg: 95 }] },
    110,
  ],
  [
    'a recalibrated target that equals the estimate',
    { exercises: [createRecalibratedExercise(100)], loggedSets: [{ kg: 110 }] },
    100,
  ],
  [
    'the weight entered after a recalibration',
    {
      exercises: [createRecalibratedExercise(110)],
      loggedSets: [{ kg: 95 }, { order: 1, kg: 105, target_kg: 110 }],
    },
    105,
  ],
  [
    'an edit over a recalibrated target',
    {
      exercises: [createRecalibratedExercise(110)],
      loggedSets: [{ kg: 95 }],
      actions: [editCurrentSet(90)],
    },
    90,
  ],
])('prefills %s', (_name, scenario, expectedKg) => {
  expect(buildScenario(scenario).currentSet?.input.kg).toBe(expectedKg);
});

it('prefills a heavier weight and its reps when the set left reps to spare', () => {
  const session = buildScenario({ loggedSets: [{ kg: 110, reps: 3, rir: 2 }] });

  expect(session.currentSet?.input).toMatchObject({ kg: 110, reps: 3 });
});

it('prefills the target reps after a miss at the target weight', () => {
  expect(buildScenario({ loggedSets: [{ reps: 3 }] }).currentSet?.input.reps).toBe(5);
});

it.each<[string, Partial<LoggedSetResponse>[], number]>([
  ['the reps of a miss', [{ reps: 2 }], 2],
  ['the reps before a failed attempt', [{ reps: 2 }, { reps: 0, is_failed_attempt: true }], 2],
  ['the target after a failed first attempt', [{ reps: 0, is_failed_attempt: true }], 5],
  ['the target after extra reps', [{ reps: 9 }], 5],
])('prefills %s for an exercise without a weight', (_name, results, expectedReps) => {
  const sets = ALL_SETS.map(({ order }) => createPlannedSet({ order, target_kg: 0 }));
  const loggedSets = results.map((result, order) => ({ ...result, order, kg: 0, target_kg: 0 }));

  const session = buildScenario({ exercises: [createPlannedExercise({ sets })], loggedSets });

  expect(session.currentSet?.input.reps).toBe(expectedReps);
});

it.each<[string, Scenario, object]>([
  ['the first warm-up', { exercises: [createExerciseWithWarmups()] }, { kind: 'warmup', order: 0 }],
  [
    'a working set once one is logged, passing over the warm-ups',
    { exercises: [createExerciseWithWarmups()], loggedSets: [{}] },
    { kind: 'working', order: 1 },
  ],
  ['in the next exercise after the last set', { loggedSets: ALL_SETS }, { exerciseId: BENCH.id }],
  [
    'in an earlier exercise after the last exercise',
    { loggedSets: ALL_SETS.map((set) => ({ ...set, exercise_id: BENCH.id })) },
    { exerciseId: SQUAT.id },
  ],
  ['in the next exercise after a skip', { actions: [skipExercise] }, { exerciseId: BENCH.id }],
  [
    'in a restored exercise',
    { actions: [skipExercise, (_, exercise) => ({ type: 'restoreExercise', exercise })] },
    { exerciseId: SQUAT.id, order: 0 },
  ],
  [
    'an added set, with the next order and a copy of the target',
    { loggedSets: ALL_SETS, actions: [addSet] },
    { exerciseId: SQUAT.id, plannedSetId: null, order: 3, target: { target_kg: 100 } },
  ],
])('the current set is %s', (_name, scenario, expectedSet) => {
  expect(buildScenario(scenario).currentSet).toMatchObject(expectedSet);
});

it('counts neither warm-ups nor skipped sets', () => {
  const session = buildScenario({
    exercises: [BENCH_PLAN, createExerciseWithWarmups()],
    loggedSets: [{ kind: 'warmup' }],
    actions: [skipExercise],
  });

  expect(session).toMatchObject({ loggedSetCount: 0, totalSetCount: 3 });
});

it('removes an added set instead of marking it skipped', () => {
  const session = buildScenario({ loggedSets: ALL_SETS, actions: [addSet, skipExercise] });

  expect(session.exercises[0]?.sets).toHaveLength(3);
});

it('keeps an exercise that left the plan visible with only its logged sets', () => {
  const session = buildScenario({ exercises: [BENCH_PLAN], loggedSets: [{}] });

  expect(session.exercises[0]).toMatchObject({ id: SQUAT.id, sets: [{ status: 'logged' }] });
});

it('shows both sets that two devices added with the same order', () => {
  const session = buildScenario({ loggedSets: [{ order: 3 }, { order: 3 }] });

  expect(session.loggedSetCount).toBe(2);
});

it('has no rest after the last set of the session', () => {
  const session = buildScenario({ exercises: [createPlannedExercise()], loggedSets: ALL_SETS });

  expect(session.rest).toBeNull();
});
