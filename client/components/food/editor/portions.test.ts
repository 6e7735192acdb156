import { createFood, OAT_BAR } from '@/test/foodFactories';
import { computeEntryNutrients } from '@/utils/nutrients';

import { createFoodItem } from './mealInput';
import {
  applyAmount,
  changePortion,
  findAmountError,
  getAmount,
  listPortions,
  stepAmount,
} from './portions';

const SERVING = { label: 'serving', grams: 30 };
const GRAM = { label: null, grams: 1 };
const { entry } = createFoodItem(OAT_BAR);

test('2 servings of 30 g at 500 kcal per 100 g stay 300 kcal when saved again', () => {
  const savedEntry = applyAmount(entry, { portion: SERVING, quantity: 2 });

  const resavedEntry = applyAmount(savedEntry, getAmount(savedEntry));

  expect(computeEntryNutrients(resavedEntry)?.kcal).toBe(300);
});

test('changing to grams keeps the weight', () => {
  expect(changePortion({ portion: SERVING, quantity: 2 }, GRAM).quantity).toBe(60);
});

test('changing from grams starts at one portion', () => {
  expect(changePortion({ portion: GRAM, quantity: 60 }, SERVING).quantity).toBe(1);
});

test.each([
  [SERVING, 1, 1, 2],
  [SERVING, 1, -1, 0.5],
  [SERVING, 0.5, 1, 1],
  [SERVING, 2.5, -1, 2],
  [SERVING, null, 1, 1],
  [GRAM, 126, 1, 130],
  [GRAM, 130, -1, 120],
] as const)('stepAmount of %j from %s by %s gives %s', (portion, quantity, direction, expected) => {
  expect(stepAmount({ portion, quantity }, direction).quantity).toBe(expected);
});

test('the entry’s own portion and grams come before the food’s other portions', () => {
  const labels = listPortions(entry, createFood()).map(({ label }) => label);

  expect(labels).toEqual(['serving', null, 'large']);
});

test.each([
  [null, 'Enter how much you had.'],
  [-1, 'Enter how much you had.'],
  [1000, null],
  [1001, 'Oat bar is over the 5,000 kcal limit for one item. Check the amount.'],
])('findAmountError for %s g returns %s', (quantity, expected) => {
  expect(findAmountError(applyAmount(entry, { portion: GRAM, quantity }))).toBe(expected);
});
