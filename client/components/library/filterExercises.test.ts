import { createExercise } from '@/test/factories';

import { EMPTY_FILTER, filterExercises, type LibraryFilter } from './filterExercises';

const EXERCISES = [
  createExercise({ name: 'Romanian deadlift', aliases: ['RDL'], primary_muscle: 'hamstrings' }),
  createExercise({ name: 'Push-up', primary_muscle: 'chest', required_equipment: [] }),
  createExercise({ name: 'Bench press', primary_muscle: 'chest' }),
  createExercise({ name: 'Band curl', primary_muscle: 'biceps', required_equipment: ['bands'] }),
];

test.each<[Partial<LibraryFilter>, string[]]>([
  [{ query: ' ' }, ['Band curl', 'Bench press', 'Push-up', 'Romanian deadlift']],
  [{ query: 'rdl' }, ['Romanian deadlift']],
  [{ muscle: 'chest' }, ['Bench press', 'Push-up']],
  [{ isMyEquipmentOnly: true }, ['Band curl', 'Push-up']],
  [{ muscle: 'chest', isMyEquipmentOnly: true }, ['Push-up']],
  [{ muscle: 'chest', query: 'rdl' }, []],
])('%j with bands lists %j', (filter, expectedNames) => {
  const matches = filterExercises(EXERCISES, { ...EMPTY_FILTER, ...filter }, ['bands']);

  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});

test('a search returns every match', () => {
  const squats = Array.from({ length: 30 }, () => createExercise());

  expect(filterExercises(squats, { ...EMPTY_FILTER, query: 'squat' }, [])).toHaveLength(30);
});
