import { createWeeklyPoints } from '@/test/progressFactories';

import { convertPoints, createWeightScale, describeChange, selectRange } from './trends';

const TODAY = '2027-01-13';

it.each([
  ['3m', 13],
  ['6m', 26],
  ['1y', 52],
  ['all', 250],
] as const)('range %s holds %d of 250 weeks', (range, expected) => {
  const points = createWeeklyPoints(...Array<number>(250).fill(80));

  expect(selectRange(points, range, TODAY)).toHaveLength(expected);
});

it.each([
  [[80], 'kg', 'One week so far. A second one starts the line.'],
  [[80, 80.04], 'kg', 'No change since 4 Jan.'],
  [[80, 79.3], 'kg', 'Down 0.7 kg since 4 Jan.'],
  [[80, 80, 81], 'lb', 'Up 2.2 lb since 28 Dec 2026.'],
] as const)('describes %j in %s', (values, unit, expected) => {
  const scale = createWeightScale(unit, 2);
  const points = convertPoints(createWeeklyPoints(...values), scale);

  expect(describeChange(points, scale, TODAY)).toBe(expected);
});
