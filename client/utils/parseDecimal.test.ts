import { parseDecimal } from './parseDecimal';

test.each([
  ['62.5', 62.5],
  ['62,5', 62.5],
  ['62,', 62],
  [',5', 0.5],
  [' 100 ', 100],
  ['0', 0],
  ['-5', -5],
])('%j parses to %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '1.2.3', '1,000.5', '12kg', '1e3', '0x10', 'Infinity'])(
  '%j is not a number',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
