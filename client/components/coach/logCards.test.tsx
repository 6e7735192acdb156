import { fireEvent, screen } from '@testing-library/react-native';

import type { MealResponse } from '@/api/generated';
import { getMergedMeals } from '@/api/meals';
import { queryKeys } from '@/api/queryKeys';
import { createWeighIn, getMergedWeighIns } from '@/api/weighIns';
import type { ThreadData } from '@/coach/thread';
import { createMessage, createThread } from '@/test/coachFactories';
import { createProfile } from '@/test/factories';
import { createMealEntry, createTestMeal, MEAL_TIME } from '@/test/mealFactories';
import { setUpOutbox } from '@/test/outboxSetup';
import { renderWithProviders } from '@/test/renderWithProviders';
import { applyAllItems } from '@/test/syncResponses';
import { KG_PER_LB } from '@/utils/weight';

import { MealCard } from './MealCard';
import { WeighInCard } from './WeighInCard';

const getButton = (name: string) => screen.getByRole('button', { name });

async function renderMealCard(overrides: Partial<MealResponse> = {}) {
  const { services, account } = await setUpOutbox();
  const meal = createTestMeal({ status: 'draft', ...overrides });
  await renderWithProviders(<MealCard card={{ status: 'pending', meal }} />, services);
  return account;
}

test('"Log meal" saves the draft with no connection', async () => {
  const account = await renderMealCard();

  await fireEvent.press(getButton('Log meal'));

  expect(await screen.findByText('Logged')).toBeOnTheScreen();
  expect(getMergedMeals(account)).toMatchObject([{ status: 'saved' }]);
});

test('"Discard" deletes the draft', async () => {
  const account = await renderMealCard();

  await fireEvent.press(getButton('Discard'));

  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
  expect(account.outbox.getState().items).toMatchObject([{ data: { is_deleted: true } }]);
});

test('a meal over the kcal limit says so and cannot be logged', async () => {
  await renderMealCard({ entries: [createMealEntry({ grams: 9000 })] });

  expect(screen.getByText(/over the 5,000 kcal limit/)).toBeOnTheScreen();
  expect(getButton('Log meal')).toBeDisabled();
});

test('a weigh-in shows in the user’s unit and is saved in unrounded kg', async () => {
  const profile = createProfile({ weight_unit: 'lb' });
  const { services, account } = await setUpOutbox({ profile });
  const weighIn = createWeighIn({ kg: 233 * KG_PER_LB }, MEAL_TIME);
  await renderWithProviders(
    <WeighInCard card={{ status: 'pending', weigh_in: weighIn }} />,
    services,
  );

  await fireEvent.press(getButton('Log weight'));

  await screen.findByText('Logged');
  expect(screen.getByText('233 lb')).toBeOnTheScreen();
  expect(getMergedWeighIns(account)).toEqual([weighIn]);
});

test('a synced answer is in the cached thread before any refetch', async () => {
  const { server, account, outbox } = await setUpOutbox();
  const meal = createTestMeal({ status: 'draft' });
  const message = createMessage({ meal_card: { status: 'pending', meal } });
  account.queryClient.setQueryData(queryKeys.coachMessages, createThread({ messages: [message] }));
  server.on('POST /sync', applyAllItems);

  await outbox.saveMeal({ ...meal, status: 'saved' });
  await outbox.flush();

  const thread = account.queryClient.getQueryData<ThreadData>(queryKeys.coachMessages);
  expect(thread?.pages[0]?.messages[0]?.meal_card?.status).toBe('saved');
});
