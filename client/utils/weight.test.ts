import {
  convertToKg,
  formatEstimatedWeight,
  formatTotalWeight,
  formatWeight,
  formatWeightChange,
  resolveEditedKg,
} from './weight';

describe('formatWeight', () => {
  it.each([
    [100, 'kg', '100 kg'],
    [102.5, 'kg', '102.5 kg'],
    [1.25, 'kg', '1.25 kg'],
    [61.23497, 'kg', '61.23 kg'],
    [100, 'lb', '220.5 lb'],
  ] as const)('formats %d kg in %s as %s', (kg, unit, expected) => {
    expect(formatWeight(kg, unit)).toBe(expected);
  });

  it('reads a weight entered in lb back unchanged', () => {
    expect(formatWeight(convertToKg(233, 'lb'), 'lb')).toBe('233 lb');
  });
});

describe('resolveEditedKg', () => {
  it('keeps the exact kg of an unedited value', () => {
    expect(resolveEditedKg(220.5, 'lb', 100)).toBe(100);
  });

  it('converts an edited value', () => {
    expect(resolveEditedKg(225, 'lb', 100)).toBeCloseTo(102.058, 3);
  });
});

it('formats a total as a whole number with separators', () => {
  expect(formatTotalWeight(12479.5, 'kg')).toBe('12,480 kg');
});

it('formats an estimate with one decimal', () => {
  expect(formatEstimatedWeight(119.5833, 'kg')).toBe('119.6 kg');
});

it.each([
  [418.4, '418 lb'],
  [22.5, '22.5 lb'],
])('formats an e1RM of %s lb as "%s"', (pounds, expected) => {
  expect(formatEstimatedWeight(convertToKg(pounds, 'lb'), 'lb')).toBe(expected);
});

it.each([
  [103.84, 98.46, '−5.3'],
  [82, 82.4, '+0.4'],
  [82, 82.04, '0'],
])('formats the change from %s to %s kg as "%s"', (startKg, endKg, expected) => {
  expect(formatWeightChange(startKg, endKg, 'kg')).toBe(expected);
});
