import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MealResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createProfile } from '@/test/factories';
import { cacheNutrition, createFood, createFoodMeal, OAT_BAR } from '@/test/foodFactories';
import { createNutritionTargets } from '@/test/phaseFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { EMPTY_ENTRY, UNNAMED_ENTRY_NAME } from './editor/mealInput';
import { FoodScreen } from './FoodScreen';

jest.mock('expo-router', () => {
  const mockRouter = { push: jest.fn(), navigate: jest.fn() };
  return { router: mockRouter, useRouter: () => mockRouter };
});

// The swipe is a gesture on the UI thread, which the end-to-end flow covers.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => jest.requireActual('react-native').View,
);

const YESTERDAY = '2027-01-12';

async function renderFood(meals: MealResponse[] = [], date?: string) {
  const context = await createSignedInServices();
  cacheNutrition(context.account, meals);
  await renderWithProviders(<FoodScreen date={date} onDateChange={jest.fn()} />, context.services);
  // Lets the microphone's permission load.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return context;
}

function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

function deleteMeal() {
  const row = screen.getByHintText('Edits the meal');
  return fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('the ring counts only the shown day', async () => {
  await renderFood([createFoodMeal(OAT_BAR), createFoodMeal(createFood(), { date: YESTERDAY })]);

  expect(screen.getByLabelText('2,450 kcal left')).toBeOnTheScreen();
});

test('a day over its target shows the excess', async () => {
  await renderFood([createFoodMeal({ ...OAT_BAR, portions: [{ label: 'box', grams: 540 }] })]);

  expect(screen.getByLabelText('100 kcal over')).toBeOnTheScreen();
});

test('the accessible action deletes a meal', async () => {
  await renderFood([createFoodMeal(OAT_BAR)]);

  await deleteMeal();

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test('Undo restores a deleted meal', async () => {
  await renderFood([createFoodMeal(OAT_BAR)]);
  await deleteMeal();

  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByLabelText('2,450 kcal left')).toBeOnTheScreen();
});

test('a repeated meal is logged on the shown day', async () => {
  const { account } = await renderFood([createFoodMeal(OAT_BAR)], YESTERDAY);

  await pressButton('Repeat Oat bar');

  await screen.findByText('Logged 150 kcal');
  expect(account.outbox.getState().items).toMatchObject([
    { data: { method: 'repeat', date: YESTERDAY } },
  ]);
});

test('a draft counts only once it is confirmed', async () => {
  await renderFood([createFoodMeal(OAT_BAR, { status: 'draft' })]);
  expect(screen.getByLabelText('2,600 kcal left')).toBeOnTheScreen();

  await pressButton('Confirm');

  expect(await screen.findByLabelText('2,450 kcal left')).toBeOnTheScreen();
});

test('Undo returns a confirmed meal to a draft', async () => {
  await renderFood([createFoodMeal(OAT_BAR, { status: 'draft' })]);
  await pressButton('Confirm');

  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Not counted yet')).toBeOnTheScreen();
});

test('the newest draft comes first', async () => {
  const olderFields = { date: YESTERDAY, logged_at: `${YESTERDAY}T08:00:00Z` };
  await renderFood([
    createFoodMeal(OAT_BAR, { ...olderFields, status: 'draft' }),
    createFoodMeal(OAT_BAR, { status: 'draft' }),
  ]);

  expect(screen.getAllByText(/^Draft/)[0]).toHaveTextContent('Draft · Today');
});

test('an unnamed quick add repeats under its calories', async () => {
  const nutrients = { kcal: 100, protein_g: 0, carbs_g: 0, fat_g: 0 };
  const entries = [{ ...EMPTY_ENTRY, name: UNNAMED_ENTRY_NAME, fixed_nutrients: nutrients }];

  await renderFood([createFoodMeal(OAT_BAR, { entries })]);

  expect(screen.getByRole('button', { name: 'Repeat 100 kcal' })).toBeOnTheScreen();
});

test('quick add refuses macros that far exceed the calories', async () => {
  await renderFood();
  await pressButton('Quick add');
  await fireEvent.changeText(screen.getByLabelText('Calories'), '100');
  await fireEvent.changeText(screen.getAllByLabelText('Protein').at(-1)!, '400');

  await pressButton('Log it');

  expect(await screen.findByText(/^Those macros come to about 1,600 kcal/)).toBeOnTheScreen();
});

test('a suggested protein target is set with one tap', async () => {
  const { account, server } = await renderFood();
  server.on('PATCH /profile', () => createProfile({ max_protein_g: 130 }));
  const targets = createNutritionTargets({ suggested_max_protein_g: 130 });
  await act(async () => account.queryClient.setQueryData(queryKeys.nutritionTargets, targets));

  await fireEvent.press(await screen.findByRole('button', { name: 'Use 130 g' }));

  await screen.findByText('Protein target set to 130 g');
  expect(server.getRequests('PATCH /profile')).toMatchObject([{ body: { max_protein_g: 130 } }]);
});

test('quick add logs calories alone', async () => {
  await renderFood();
  await pressButton('Quick add');

  await fireEvent.changeText(screen.getByLabelText('Calories'), '350');
  await pressButton('Log it');

  expect(await screen.findByLabelText('2,250 kcal left')).toBeOnTheScreen();
});

test('quick add refuses more than 5,000 kcal and keeps the value', async () => {
  await renderFood();
  await pressButton('Quick add');

  await fireEvent.changeText(screen.getByLabelText('Calories'), '5001');
  await pressButton('Log it');

  expect(await screen.findByText('Enter calories from 0 to 5,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('5001');
});

test('a food from search is logged', async () => {
  const { server } = await renderFood();
  server.on('GET /foods', () => ({ own_foods: [OAT_BAR], foods: [], products: [] }));
  await pressButton('Search');

  await fireEvent.press(await screen.findByRole('button', { name: /Oat bar/ }));
  await pressButton('Log it');

  expect(await screen.findByLabelText('2,450 kcal left')).toBeOnTheScreen();
});

test('a day that is neither cached nor reachable offers Retry', async () => {
  await renderFood([], '2026-06-01');

  expect(await screen.findByText('This day didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
