import { createExercise, createPlannedSet } from '@/test/factories';

import { formatPrescription, formatSet, formatSetList } from './prescription';

describe('formatPrescription', () => {
  it.each([
    ['3 × 5 · 100 kg', {}, {}],
    ['3 × 5 · 100 kg each', { implement_count: 2 }, {}],
    ['3 × 5 a side · 100 kg', { is_unilateral: true }, {}],
    ['3 × 5 · 20 kg assistance', { load_type: 'assisted' }, { target_kg: 20 }],
    ['3 × 5', { load_type: 'bodyweight' }, { target_kg: 0 }],
    ['3 × 5', { load_type: 'band' }, { target_kg: 0 }],
    ['3 × 30 s', { load_type: 'hold' }, { target_reps: 0, target_duration_seconds: 30 }],
  ] as const)('gives "%s" for %j', (expected, exerciseOverrides, setOverrides) => {
    const sets = [0, 1, 2].map((order) => createPlannedSet({ order, ...setOverrides }));

    expect(formatPrescription({ sets }, createExercise(exerciseOverrides), 'kg')).toBe(expected);
  });

  it('leaves out warm-ups', () => {
    const sets = [createPlannedSet({ kind: 'warmup', target_kg: 40 }), createPlannedSet()];

    expect(formatPrescription({ sets }, createExercise(), 'kg')).toBe('1 × 5 · 100 kg');
  });
});

describe('formatSet', () => {
  it.each([
    ['100 kg × 5', {}, {}],
    ['100 kg · couldn’t lift it', {}, { reps: 0, is_failed_attempt: true }],
    ['5 reps a side', { load_type: 'band', is_unilateral: true }, {}],
    ['45 s', { load_type: 'hold' }, { reps: 0, duration_seconds: 45 }],
  ] as const)('gives "%s"', (expected, exerciseOverrides, setOverrides) => {
    const set = { kg: 100, reps: 5, duration_seconds: null, ...setOverrides };

    expect(formatSet(set, createExercise(exerciseOverrides), 'kg')).toBe(expected);
  });
});

describe('formatSetList', () => {
  it.each([
    ['8 kg × 5, 15', 'dumbbell', [{}, { reps: 15 }]],
    ['8 kg × 5 · 6 kg × 5 · 8 kg × 5', 'dumbbell', [{}, { kg: 6 }, {}]],
    ['1 rep', 'bodyweight', [{ reps: 1 }]],
    ['5, 3 reps', 'bodyweight', [{}, { reps: 3 }]],
    ['30 s, 25 s', 'hold', [{ duration_seconds: 30 }, { duration_seconds: 25 }]],
  ] as const)('gives "%s"', (expected, loadType, setOverrides) => {
    const sets = setOverrides.map((set) => ({ kg: 8, reps: 5, duration_seconds: null, ...set }));

    expect(formatSetList(sets, createExercise({ load_type: loadType }), 'kg')).toBe(expected);
  });
});
