import { createFinishedSession, createLoggedSet } from '@/test/factories';

import { groupSessionsByMonth, groupSetsByExercise } from './grouping';

describe('groupSessionsByMonth', () => {
  it('separates the same month of different years', () => {
    const dates = ['2027-01-11', '2027-01-04', '2026-01-30'];

    const sections = groupSessionsByMonth(dates.map((date) => createFinishedSession({ date })));

    expect(sections.map(({ key, data }) => [key, data.length])).toEqual([
      ['January 2027', 2],
      ['January 2026', 1],
    ]);
  });

  it('omits sessions without sets', () => {
    expect(groupSessionsByMonth([createFinishedSession({ logged_sets: [] })])).toEqual([]);
  });
});

describe('groupSetsByExercise', () => {
  it('orders exercises by their first set', () => {
    const groups = groupSetsByExercise([
      createLoggedSet({ exercise_id: 'row', logged_at: '2027-01-13T09:20:00Z' }),
      createLoggedSet({ exercise_id: 'squat', logged_at: '2027-01-13T09:10:00Z' }),
    ]);

    expect(groups.map((group) => group.exerciseId)).toEqual(['squat', 'row']);
  });

  it('lists warm-ups first, then working sets by order', () => {
    const secondSet = createLoggedSet({ order: 1 });
    const firstSet = createLoggedSet({ order: 0 });
    const warmup = createLoggedSet({ kind: 'warmup', order: 2 });

    const [group] = groupSetsByExercise([secondSet, firstSet, warmup]);

    expect(group?.sets).toEqual([warmup, firstSet, secondSet]);
  });
});
