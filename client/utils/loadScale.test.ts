import { getAdjacentKg } from './loadScale';
import { convertToKg, getDisplayWeight } from './weight';

it.each<[number, 1 | -1, number]>([
  [100, 1, 102.5],
  [100, -1, 97.5],
  [61, 1, 62.5],
  [61, -1, 60],
  [0, 1, 20],
  [20, -1, 20],
  [900, -1, 500],
])('steps from %d kg in direction %d to %d kg', (kg, direction, expectedKg) => {
  expect(getAdjacentKg(kg, direction, { min_kg: 20, step_kg: 2.5 })).toBe(expectedKg);
});

it('steps along whole pounds on a lb scale', () => {
  const scale = { min_kg: convertToKg(45, 'lb'), step_kg: convertToKg(5, 'lb') };

  expect(getDisplayWeight(getAdjacentKg(convertToKg(405, 'lb'), 1, scale), 'lb')).toBe(410);
});
