import type { LoadType, LoggedSetResponse } from '@/api/generated';
import { createExercise, createLoggedSet } from '@/test/factories';

import { findRecord } from './records';

const E1RM_OF_100_KG_BY_5 = 100 * (1 + 5 / 30);

it('reports the set with the highest e1RM', () => {
  const sets = [createLoggedSet({ kg: 105, reps: 5 }), createLoggedSet({ kg: 110, reps: 2 })];

  const record = findRecord(createExercise(), sets, E1RM_OF_100_KG_BY_5);

  expect(record?.set).toBe(sets[0]);
  expect(record?.e1rmKg).toBeCloseTo(122.5);
});

it('reports a first result as a first record', () => {
  expect(findRecord(createExercise(), [createLoggedSet()], null)?.previousE1rmKg).toBeNull();
});

it.each<[string, Partial<LoggedSetResponse>]>([
  ['an equal result', { kg: 100, reps: 5 }],
  ['more than 12 reps', { kg: 60, reps: 30 }],
  ['a warm-up', { kg: 120, kind: 'warmup' }],
  ['a failed attempt', { kg: 140, reps: 0, is_failed_attempt: true }],
])('reports no record for %s', (_name, overrides) => {
  const sets = [createLoggedSet(overrides)];

  expect(findRecord(createExercise(), sets, E1RM_OF_100_KG_BY_5)).toBeNull();
});

it.each<LoadType>(['bodyweight', 'band', 'hold', 'assisted'])(
  'reports no record for the load type %s',
  (loadType) => {
    expect(
      findRecord(createExercise({ load_type: loadType }), [createLoggedSet()], null),
    ).toBeNull();
  },
);
