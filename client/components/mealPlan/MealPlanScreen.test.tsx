import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MealEntry, MealPlanRequest, MealPlanResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createProfile } from '@/test/factories';
import { cacheNutrition, createFoodMeal, OAT_BAR } from '@/test/foodFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { MealPlanScreen } from './MealPlanScreen';
import { formatAmount } from './planText';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const ROUTE = 'POST /meal-plans';
const RECIPE_NAME = 'Apple with peanut butter';
const ENTRY: MealEntry = {
  name: 'Peanut butter',
  food_id: 'peanut-butter',
  barcode: null,
  grams: 32,
  quantity: 2,
  portion_label: 'tbsp',
  nutrients_per_100g: { kcal: 600, protein_g: 22, carbs_g: 22, fat_g: 51 },
  fixed_nutrients: null,
  source_text: null,
  is_corrected: false,
};

async function renderPlan(overrides: Partial<MealPlanResponse> = {}) {
  const profile = createProfile({ diet_type: 'omnivore', allergies: [] });
  const context = await createSignedInServices({ profile });
  cacheNutrition(context.account);
  context.server.on<MealPlanRequest>(ROUTE, ({ date }) => ({
    date,
    diet_type: 'omnivore',
    allergies: [],
    meals: [{ slot: 'lunch', name: RECIPE_NAME, minutes: 2, method: 'Dip.', entries: [ENTRY] }],
    shortfall: null,
    ...overrides,
  }));
  await renderWithProviders(<MealPlanScreen />, context.services);
  return context;
}

test('a stored plan is hidden once an allergy is added, also with no server', async () => {
  const { account, server } = await renderPlan();
  await screen.findByText(RECIPE_NAME);
  server.disconnect(ROUTE);

  await act(async () => {
    account.queryClient.setQueryData(queryKeys.profile, createProfile({ allergies: ['peanuts'] }));
  });

  expect(await screen.findByText('Your plan didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText(RECIPE_NAME)).toBeNull();
});

test('Undo returns a logged meal to the plan', async () => {
  await renderPlan();
  await fireEvent.press(await screen.findByRole('button', { name: 'Log' }));
  await screen.findByText('Lunch · logged');

  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: 'Log' })).toBeOnTheScreen();
});

test('a meal from outside the plan outdates it', async () => {
  const { account } = await renderPlan();
  await screen.findByText(RECIPE_NAME);

  await act(() => account.outbox.saveMeal(createFoodMeal(OAT_BAR)));

  expect(await screen.findByText('Your day has changed')).toBeOnTheScreen();
});

test('a shortfall is explained', async () => {
  await renderPlan({ shortfall: 'protein_under' });

  expect(await screen.findByText(/g short on protein$/)).toBeOnTheScreen();
});

test('a meal of tomorrow cannot be logged', async () => {
  await renderPlan();

  await fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  await screen.findByText(RECIPE_NAME);
  expect(screen.queryByRole('button', { name: 'Log' })).toBeNull();
});

test.each([
  ['Rice (dry)', 1, null, '32 g'],
  ['Eggs', 3, 'egg', '3'],
  ['Avocado', 0.5, 'avocado', '½'],
  ['Rye bread', 2, 'slice', '2 slices'],
  ['Peanut butter', 1.5, 'tbsp', '1½ tbsp'],
])('the amount of %s is a household measure', (name, quantity, unit, expected) => {
  expect(formatAmount({ ...ENTRY, name, quantity, portion_label: unit })).toBe(expected);
});
