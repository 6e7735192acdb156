import { createExercise } from '@/test/factories';

import { listSuggestions } from './exerciseSuggestions';

const EXERCISES = [
  createExercise({ id: 'deadlift', required_equipment: ['barbell'] }),
  createExercise({ id: 'push_up', required_equipment: [] }),
];

test('suggestions leave out what the equipment does not allow', () => {
  expect(listSuggestions(EXERCISES, []).map(({ id }) => id)).toEqual(['push_up']);
});
