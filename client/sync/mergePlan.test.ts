import type { ExerciseResults, LoggedSetResponse } from '@/api/generated';
import { createExercise, createLoggedSet, createPlan, createSession } from '@/test/factories';
import { createSessionItem, createSetItem } from '@/test/outboxItems';
import { SESSION_FINISH, SESSION_START } from '@/test/outboxSetup';
import { createId } from '@/utils/createId';

import { keepUnsyncedSessions, mergePlan } from './mergePlan';

const sessionId = createId();
const set = createLoggedSet({ session_id: sessionId, planned_set_id: createId() });
const plan = createPlan({ sessions: [createSession({ id: sessionId, logged_sets: [set] })] });

test.each([
  ['an edit replaces the set', createSetItem({ ...set, kg: 95 }), [95]],
  ['a tombstone removes the set', createSetItem(set, { isDeleted: true }), []],
  [
    'a second log of a planned set replaces the first',
    createSetItem({ ...set, id: createId(), kg: 90 }),
    [90],
  ],
  [
    'an added set follows it',
    createSetItem(createLoggedSet({ session_id: sessionId, order: 1, kg: 80 })),
    [100, 80],
  ],
  [
    'a discard removes it',
    createSessionItem(sessionId, { ...SESSION_START, status: 'planned' }),
    [],
  ],
])('%s', (_name, item, expectedKg) => {
  const sets = mergePlan(plan, [item]).sessions[0]?.logged_sets;

  expect(sets?.map(({ kg }) => kg)).toEqual(expectedKg);
});

test('a session started early is dated and ordered by its start', () => {
  const next = createSession({ date: '2027-01-15' });
  const later = createSession({ date: '2027-01-18' });

  const { sessions } = mergePlan(createPlan({ sessions: [next, later] }), [
    createSessionItem(later.id, SESSION_START),
  ]);

  expect(sessions).toMatchObject([
    { id: later.id, status: 'in_progress', date: '2027-01-13' },
    { id: next.id },
  ]);
});

describe('results_by_exercise', () => {
  const previous: ExerciseResults = {
    last_date: '2027-01-11',
    last_sets: [{ kg: 97.5, reps: 5, duration_seconds: null }],
    best_kg: 97.5,
    best_e1rm_kg: 113.75,
  };

  function getResults(values: Partial<LoggedSetResponse>, exercise = createExercise()) {
    const items = [
      createSetItem({ ...set, ...values }),
      createSessionItem(sessionId, SESSION_FINISH),
    ];
    const cachedPlan = { ...plan, results_by_exercise: { [exercise.id]: previous } };
    return mergePlan(cachedPlan, items, [exercise]).results_by_exercise[exercise.id];
  }

  test('a session finished offline becomes the last time', () => {
    expect(getResults({ kg: 90 })).toMatchObject({
      last_date: '2027-01-13',
      last_sets: [{ kg: 90, reps: 5 }],
    });
  });

  test.each([
    ['a heavier set raises both bests', { kg: 120, reps: 6 }, 120, 144],
    ['a lighter set changes neither best', { kg: 90 }, 97.5, 113.75],
    ['a set above 12 reps has no e1RM', { kg: 100, reps: 13 }, 100, 113.75],
    ['a failed attempt is no best', { kg: 140, reps: 0, is_failed_attempt: true }, 97.5, 113.75],
    ['a warm-up is no best', { kg: 140, kind: 'warmup' as const }, 97.5, 113.75],
  ])('%s', (_name, values, bestKg, bestE1rmKg) => {
    expect(getResults(values)).toMatchObject({ best_kg: bestKg, best_e1rm_kg: bestE1rmKg });
  });

  test('assistance is no best', () => {
    expect(getResults({ kg: 120 }, createExercise({ load_type: 'assisted' }))?.best_kg).toBe(97.5);
  });

  test('a session in progress is left out', () => {
    const items = [createSessionItem(sessionId, SESSION_START)];

    expect(mergePlan(plan, items, [createExercise()]).results_by_exercise).toEqual({});
  });
});

test.each([
  ['keeps a dropped session that was started', [createSessionItem(sessionId, SESSION_START)], 1],
  ['omits a dropped session without items', [], 0],
])('a refetch %s', (_name, items, expectedCount) => {
  const { sessions } = keepUnsyncedSessions(createPlan({ sessions: [] }), plan, items);

  expect(sessions).toHaveLength(expectedCount);
});
