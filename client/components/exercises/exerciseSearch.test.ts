import { createExercise } from '@/test/factories';

import { searchExercises } from './exerciseSearch';

const EXERCISES = [
  createExercise({ id: 'deadlift', name: 'Deadlift', required_equipment: ['barbell'] }),
  createExercise({ id: 'romanian_deadlift', name: 'Romanian deadlift', aliases: ['RDL'] }),
  createExercise({ id: 'band_deadlift', name: 'Band deadlift', required_equipment: ['bands'] }),
  createExercise({ id: 'push_up', name: 'Push-up', required_equipment: [] }),
];

test.each([
  ['rdl', ['romanian_deadlift']],
  ['Pushups', ['push_up']],
  ['deadlift romanian', ['romanian_deadlift']],
  ['burpee', []],
  ['?', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchExercises(EXERCISES, query, []).map(({ id }) => id)).toEqual(expectedIds);
});

test('an exercise that the equipment allows ranks first', () => {
  expect(searchExercises(EXERCISES, 'deadlift', ['bands'])[0]?.id).toBe('band_deadlift');
});
