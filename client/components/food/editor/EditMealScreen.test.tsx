import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MealResponse } from '@/api/generated';
import { cacheNutrition, createFood, createFoodMeal, OAT_BAR } from '@/test/foodFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { EditMealScreen } from './EditMealScreen';
import { createFoodItem, EMPTY_ENTRY } from './mealInput';

jest.mock('expo-router', () => ({ router: { back: jest.fn(), canGoBack: () => true } }));
jest.mock('@/components/settings/UnsavedChangesDialog', () => ({
  UnsavedChangesDialog: () => null,
}));

const PLANNED_MEAL = createFoodMeal(OAT_BAR, { method: 'plan', recipe_name: 'Flapjack' });

async function renderEditor(meal: MealResponse) {
  const context = await createSignedInServices();
  cacheNutrition(context.account, [meal]);
  await renderWithProviders(<EditMealScreen mealId={meal.id} />, context.services);
  return context;
}

async function saveMeal() {
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/^Logged|^Saved/);
}

test('a meal moves to the chosen day', async () => {
  const { account } = await renderEditor(createFoodMeal(OAT_BAR));
  await fireEvent.press(screen.getByRole('button', { name: 'Change day' }));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Yesterday' }));

  await saveMeal();

  expect(account.outbox.getState().items).toMatchObject([{ data: { date: '2027-01-12' } }]);
});

test('an edit is based on the revision that was opened', async () => {
  const meal = createFoodMeal(OAT_BAR);
  const { account } = await renderEditor(meal);
  await act(async () => cacheNutrition(account, [{ ...meal, revision: 2 }]));

  await saveMeal();

  expect(account.outbox.getState().items).toMatchObject([{ base_revision: 1 }]);
});

test('a planned meal keeps the name of its recipe when a food is added', async () => {
  const { account, server } = await renderEditor(PLANNED_MEAL);
  server.on('POST /meals/parse', () => ({ items: [createFoodItem(createFood())] }));
  await fireEvent.changeText(screen.getByLabelText('Anything else?'), 'an egg');

  await saveMeal();

  expect(account.outbox.getState().items).toMatchObject([
    { data: { recipe_name: 'Flapjack', entries: [{ name: 'Oat bar' }, { name: 'Egg' }] } },
  ]);
});

test('a planned meal keeps the name of its recipe when words are added offline', async () => {
  const { account } = await renderEditor(PLANNED_MEAL);
  await fireEvent.changeText(screen.getByLabelText('Anything else?'), 'an egg');

  await saveMeal();

  expect(account.outbox.getState().items).toMatchObject([
    { data: { method: 'plan', recipe_name: 'Flapjack', text: 'an egg', is_parse_pending: true } },
  ]);
});

describe('closing an item’s sheet', () => {
  async function pressButton(name: string | RegExp) {
    await fireEvent.press(await screen.findByRole('button', { name }));
  }

  async function changeAndClose(meal: MealResponse, label: string, text: string) {
    await renderEditor(meal);
    await fireEvent.press(screen.getByHintText('Changes the food or the amount'));
    await fireEvent.changeText(screen.getByLabelText(label), text);
    await fireEvent(screen.getByLabelText('Edit food'), 'accessibilityEscape');
  }

  it.each([
    ['Keep it', 300],
    ['Discard', 150],
  ])('after a changed amount, "%s" leaves %i kcal', async (answer, expectedKcal) => {
    await changeAndClose(createFoodMeal(OAT_BAR), 'Amount', '2');

    await pressButton(answer);

    expect(screen.getByLabelText(new RegExp(`^Total: ${expectedKcal} kcal`))).toBeOnTheScreen();
  });

  it('asks about typed totals', async () => {
    const nutrients = { kcal: 100, protein_g: 0, carbs_g: 0, fat_g: 0 };
    const entries = [{ ...EMPTY_ENTRY, name: 'Soup', fixed_nutrients: nutrients }];

    await changeAndClose(createFoodMeal(OAT_BAR, { entries }), 'Calories', '250');

    expect(screen.getByText('Soup · 250 kcal')).toBeOnTheScreen();
  });

  it('asks nothing without a change', async () => {
    await renderEditor(createFoodMeal(OAT_BAR));
    await pressButton(/^Oat bar/);

    await fireEvent(screen.getByLabelText('Edit food'), 'accessibilityEscape');

    expect(screen.queryByText('Keep your change?')).toBeNull();
  });
});

test('a failed request offers Retry instead of calling the meal deleted', async () => {
  const { services } = await createSignedInServices();

  await renderWithProviders(<EditMealScreen mealId={PLANNED_MEAL.id} />, services);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
