import type { Muscle, MuscleVolume } from '@/api/generated';

import { getVolumeStatus, sortByStatus } from './volumeStatus';

const TARGET = { min_weekly_sets: 10, max_weekly_sets: 20 };

function createVolume(muscle: Muscle, setCount: number): MuscleVolume {
  return { muscle, set_count: setCount, exercises: [] };
}

it.each([
  [0, 'No sets'],
  [9.5, 'Under target'],
  [10, 'On target'],
  [20, 'On target'],
  [20.5, 'Over target'],
])('rates %d weekly sets as "%s"', (setCount, expected) => {
  expect(getVolumeStatus(setCount, TARGET).label).toBe(expected);
});

it('lists muscles that are off target first, and untrained ones last', () => {
  const muscles = [
    createVolume('chest', 0),
    createVolume('back', 12),
    createVolume('quads', 22),
    createVolume('calves', 4),
  ];

  const sorted = sortByStatus(muscles, TARGET);

  expect(sorted.map(({ muscle }) => muscle)).toEqual(['calves', 'quads', 'back', 'chest']);
});
