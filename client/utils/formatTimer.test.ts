import { formatTimer } from './formatTimer';

it.each([
  [-3, '0:00'],
  [87, '1:27'],
  [3727, '1:02:07'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatTimer(seconds)).toBe(expectedText);
});
