import { fitPhotoSize } from './photos';

it.each([
  [3000, 4000, { width: 1200, height: 1600 }],
  [4000, 3000, { width: 1600, height: 1200 }],
  [600, 800, { width: 600, height: 800 }],
])('fits %i by %i pixels to %j', (width, height, expected) => {
  expect(fitPhotoSize({ width, height })).toEqual(expected);
});
