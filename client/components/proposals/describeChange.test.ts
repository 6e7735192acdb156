import type { ExerciseChange } from '@/api/generated';
import { createExercise, createPlannedExercise, createPlannedSet } from '@/test/factories';
import { GOBLET_SQUAT, createExerciseChange, createWorkingSets } from '@/test/proposalFactories';
import { KG_PER_LB } from '@/utils/weight';

import { compareSets, describeChange, type DisplayContext } from './describeChange';

const CONTEXT: DisplayContext = {
  catalogue: new Map([createExercise(), GOBLET_SQUAT].map((exercise) => [exercise.id, exercise])),
  units: { before: 'kg', after: 'kg' },
};

const SETS_WITH_WARMUP = [
  createPlannedSet({ kind: 'warmup', target_kg: 40, target_reps: 8 }),
  ...createWorkingSets(3, 100, 5),
];

function createModification(sets: typeof SETS_WITH_WARMUP): ExerciseChange {
  return createExerciseChange({ kind: 'modified', after: createPlannedExercise({ sets }) });
}

test('a replacement names both exercises and gives the new target', () => {
  expect(describeChange(createExerciseChange(), CONTEXT)).toEqual({
    type: 'replaced',
    title: 'Back squat → Goblet squat',
    detail: '2 × 10 · 30 kg',
  });
});

test.each([
  ['added', { before: null }, 'Added · 2 × 10 · 30 kg'],
  ['removed', { after: null }, 'Removed · was 3 × 5 · 100 kg'],
] as const)('an exercise that is %s shows its one target', (kind, sides, detail) => {
  const change = createExerciseChange({ kind, ...sides });

  expect(describeChange(change, CONTEXT)).toMatchObject({ type: kind, detail });
});

test.each([
  ['reduced', '3 sets → 2 sets · 100 kg', createWorkingSets(2, 100, 5)],
  ['increased', '3 sets → 4 sets · 100 kg', createWorkingSets(4, 100, 5)],
  ['reduced', '3 × 5 · 100 kg → 2 × 5 · 95 kg', createWorkingSets(2, 95, 5)],
  ['adjusted', '3 × 5 · 100 kg → 3 × 5 · 95 kg', createWorkingSets(3, 95, 5)],
  ['adjusted', '3 × 5 · 100 kg · different warm-ups', SETS_WITH_WARMUP],
])('a modification is %s: %s', (type, detail, sets) => {
  expect(describeChange(createModification(sets), CONTEXT)).toMatchObject({ type, detail });
});

test('a unit change shows each side in its own unit', () => {
  const change = createModification(createWorkingSets(3, 220 * KG_PER_LB, 5));

  const { detail } = describeChange(change, { ...CONTEXT, units: { before: 'kg', after: 'lb' } });

  expect(detail).toBe('3 × 5 · 100 kg → 3 × 5 · 220 lb');
});

test('sets are paired by kind and order, with null where one side has none', () => {
  const change = createExerciseChange({
    before: createPlannedExercise({ sets: SETS_WITH_WARMUP }),
  });

  expect(compareSets(change, CONTEXT)).toEqual([
    { label: 'Warm-up 1', before: '40 kg × 8', after: null },
    { label: 'Set 1', before: '100 kg × 5', after: '30 kg × 10' },
    { label: 'Set 2', before: '100 kg × 5', after: '30 kg × 10' },
    { label: 'Set 3', before: '100 kg × 5', after: null },
  ]);
});
