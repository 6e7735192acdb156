import { createExercise, createLoggedSet } from '@/test/factories';

import { calculateTotalKg } from './totals';

describe('calculateTotalKg', () => {
  it.each([
    ['multiplies load by reps', {}, {}, 200],
    ['counts both dumbbells', { implement_count: 2 }, {}, 400],
    ['counts both sides', { is_unilateral: true }, {}, 400],
    ['ignores assistance', { load_type: 'assisted' }, {}, 0],
    ['ignores warm-ups', {}, { kind: 'warmup' }, 0],
    ['ignores failed attempts', {}, { reps: 0, is_failed_attempt: true }, 0],
  ] as const)('%s', (_, exerciseOverrides, setOverrides, expectedKg) => {
    const exercise = createExercise(exerciseOverrides);
    const set = createLoggedSet({ kg: 20, reps: 10, ...setOverrides });

    expect(calculateTotalKg([set], new Map([[exercise.id, exercise]]))).toBe(expectedKg);
  });
});
