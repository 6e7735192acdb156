import type { LoadType } from '@/api/generated';

import { isUnusualWeight, listInvalidFields, parseSetInput, type SetInput } from './setInput';

const INPUT: SetInput = {
  kg: 60,
  reps: 5,
  duration_seconds: null,
  rir: 2,
  is_failed_attempt: false,
};

it.each<[LoadType, Partial<SetInput>, string[]]>([
  ['barbell', { kg: 0, reps: 1 }, []],
  ['barbell', { kg: 500, reps: 100 }, []],
  ['barbell', { kg: 500.5, reps: 101 }, ['kg', 'reps']],
  ['barbell', { kg: null, reps: 0 }, ['kg', 'reps']],
  ['barbell', { reps: 5.5 }, ['reps']],
  ['barbell', { reps: null, is_failed_attempt: true }, []],
  ['bodyweight', { kg: null }, []],
  ['hold', { reps: 0, duration_seconds: 120 }, []],
  ['hold', { duration_seconds: 0 }, ['duration_seconds']],
])('%s with %j has the invalid fields %j', (loadType, changes, expectedFields) => {
  expect(listInvalidFields({ ...INPUT, ...changes }, { load_type: loadType })).toEqual(
    expectedFields,
  );
});

it('stores a failed attempt without reps or RIR', () => {
  const result = parseSetInput({ ...INPUT, is_failed_attempt: true }, { load_type: 'barbell' });

  expect(result).toMatchObject({ kg: 60, reps: 0, rir: null, is_failed_attempt: true });
});

it.each<[number, number | null, number, boolean]>([
  [130, 100, 100, false],
  [132.5, 100, 100, true],
  [4, 2, 4, false],
  [160, null, 40, false],
  [88, null, 8, true],
  [20, null, 0, false],
])(
  '%d kg with a best of %s and a target of %d is unusual: %s',
  (kg, bestKg, targetKg, expected) => {
    expect(isUnusualWeight(kg, bestKg, targetKg)).toBe(expected);
  },
);
