import { createExercise } from '@/test/factories';

import { getLoggedExercise } from './loggedExercise';
import { formatSet } from './prescription';

const CATALOGUE = new Map([
  ['pull_up', createExercise({ id: 'pull_up', load_type: 'bodyweight' })],
]);

test.each([
  ['own:Sled', 80, 10, null, '80 kg × 10'],
  ['own:Burpee', 0, 10, null, '10 reps'],
  ['own:Dead Hang', 0, 0, 45, '45 s'],
  ['pull_up', 10, 5, null, '10 kg × 5'],
  ['pull_up', 0, 5, null, '5 reps'],
])('an imported set of %s at %d kg reads as lifted', (id, kg, reps, seconds, expected) => {
  const target = { exercise_id: id, target_kg: kg, target_duration_seconds: seconds };

  const exercise = getLoggedExercise(CATALOGUE, target);

  expect(formatSet({ kg, reps, duration_seconds: seconds }, exercise, 'kg')).toBe(expected);
});
