import { createMealEntry, createTestMeal } from '@/test/mealFactories';

import { computeEntryNutrients, findEntryError, getMealTitle, sumMealNutrients } from './nutrients';

test('two 30 g servings at 500 kcal per 100 g are 300 kcal', () => {
  const entry = createMealEntry({
    grams: 60,
    quantity: 2,
    nutrients_per_100g: { kcal: 500, protein_g: 0, carbs_g: 0, fat_g: 0 },
  });

  expect(computeEntryNutrients(entry)?.kcal).toBe(300);
});

test('a total counts quick adds, and leaves out drafts and unmatched entries', () => {
  const unmatched = createMealEntry({ grams: null, nutrients_per_100g: null });
  const quickAdd = {
    ...unmatched,
    fixed_nutrients: { kcal: 50, protein_g: 5, carbs_g: 0, fat_g: 0 },
  };
  const meals = [
    createTestMeal({ entries: [createMealEntry(), quickAdd, unmatched] }),
    createTestMeal({ status: 'draft' }),
  ];

  expect(sumMealNutrients(meals)).toEqual({ kcal: 250, protein_g: 25, carbs_g: 16, fat_g: 6 });
});

test.each([
  [5000, null],
  [5001, 'Greek yogurt is over the 5,000 kcal limit for one item. Check the amount.'],
])('the error of a %d kcal entry is %p', (kcal, expectedError) => {
  expect(findEntryError(createMealEntry({ grams: kcal }))).toBe(expectedError);
});

test.each([
  [['Banana'], 'Banana'],
  [['Oats', 'Whey protein', 'Banana'], 'Oats, whey protein and banana'],
  [['Cola', 'Big Mac'], 'Cola and Big Mac'],
])('the title of %j is "%s"', (names, expectedTitle) => {
  const entries = names.map((name) => createMealEntry({ name }));

  expect(getMealTitle({ entries, text: null })).toBe(expectedTitle);
});
