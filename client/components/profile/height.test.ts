import { convertFromCm, convertToCm } from './height';

test.each([
  [5, 10, 177.8],
  [6, null, 182.9],
  [null, 10, null],
  [5, 12, null],
])('%s ft %s in is %s cm', (feet, inches, cm) => {
  expect(convertToCm({ feet, inches })).toBe(cm);
});

test('inches that round up to 12 carry into feet', () => {
  expect(convertFromCm(182)).toEqual({ feet: 6, inches: 0 });
});
