import { addDaysToDate } from '@/utils/dates';

import { calculateChartLayout, calculateTicks, findNearestIndex } from './chartLayout';

// With the inset, x runs from 9 to 109.
const SIZE = { width: 118, height: 118 };
const BOUNDS = { minSpan: 2 };

function createPoints(weekIndexes: number[]) {
  return weekIndexes.map((index) => ({ date: addDaysToDate('2022-01-03', 7 * index), value: 80 }));
}

it.each([
  { values: [79.2, 82], expected: [79, 80, 81, 82] },
  { values: [67, 99], expected: [60, 80, 100] },
  { values: [80], expected: [79, 80, 81] },
  { values: [0], expected: [0, 1] },
])('encloses $values in round ticks', ({ values, expected }) => {
  expect(calculateTicks(values, BOUNDS)).toEqual(expected);
});

it('ends the ticks of a bounded scale at its top', () => {
  expect(calculateTicks([97], { minSpan: 30, maxValue: 100 })).toEqual([70, 80, 90, 100]);
});

it('centres a single point', () => {
  expect(calculateChartLayout(createPoints([0]), SIZE, BOUNDS).positions).toEqual([
    { x: 59, y: 59 },
  ]);
});

it('keeps the width of weeks without data', () => {
  const { positions } = calculateChartLayout(createPoints([0, 1, 4]), SIZE, BOUNDS);

  expect(positions.map(({ x }) => x)).toEqual([9, 34, 109]);
});

it.each([
  { x: -50, expected: 0 },
  { x: 60, expected: 1 },
  { x: 500, expected: 2 },
])('finds the point nearest to x = $x', ({ x, expected }) => {
  const { positions } = calculateChartLayout(createPoints([0, 1, 4]), SIZE, BOUNDS);

  expect(findNearestIndex(positions, x)).toBe(expected);
});

it.each([
  { weekIndexes: [0], expected: ['3 Jan'] },
  { weekIndexes: [0, 1], expected: ['3 Jan', '10 Jan'] },
  { weekIndexes: [0, 1, 2, 3], expected: ['3 Jan', '17 Jan', '24 Jan'] },
  { weekIndexes: [0, 1, 249], expected: ['Jan 2022', 'May 2024', 'Oct 2026'] },
])('labels weeks $weekIndexes', ({ weekIndexes, expected }) => {
  const { dateTicks } = calculateChartLayout(createPoints(weekIndexes), SIZE, BOUNDS);

  expect(dateTicks.map(({ label }) => label)).toEqual(expected);
});
