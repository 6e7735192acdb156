import type { WeightUnit } from '@/api/generated';

import { calculatePlates } from './plates';
import { convertToKg } from './weight';

const SCALES = {
  kg: { min_kg: 20, step_kg: 2.5 },
  lb: { min_kg: convertToKg(45, 'lb'), step_kg: convertToKg(5, 'lb') },
};

it.each<[number, WeightUnit, number[]]>([
  [20, 'kg', []],
  [102.5, 'kg', [25, 15, 1.25]],
  [180, 'kg', [25, 25, 25, 5]],
  [135, 'lb', [45]],
  [410, 'lb', [45, 45, 45, 45, 2.5]],
])('loads %d %s as %j per side', (weight, unit, plates) => {
  expect(calculatePlates(convertToKg(weight, unit), SCALES[unit], unit)).toEqual({
    status: 'loadable',
    plates,
  });
});

it.each([
  [15, 'belowBar'],
  [61, 'unloadable'],
])('reports %d kg as %s', (kg, status) => {
  expect(calculatePlates(kg, SCALES.kg, 'kg')).toEqual({ status });
});

it('uses fractional plates when the step needs them', () => {
  expect(calculatePlates(61, { min_kg: 20, step_kg: 1 }, 'kg')).toEqual({
    status: 'loadable',
    plates: [20, 0.5],
  });
});
