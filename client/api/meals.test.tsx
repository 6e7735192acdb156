import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createRecentMeals, createTestMeal } from '@/test/mealFactories';
import { restartApp, setUpOutbox } from '@/test/outboxSetup';
import { createProviders } from '@/test/renderWithProviders';
import { answerAllItems, applyAllItems, getSyncBodies } from '@/test/syncResponses';

import type { MealResponse } from './generated';
import { getMergedMeals, useDayMeals } from './meals';
import { queryKeys } from './queryKeys';

const OLDER_DATE = '2026-11-01';

async function setUp(meals: MealResponse[] = []) {
  const context = await setUpOutbox();
  context.account.queryClient.setQueryData(queryKeys.recentMeals, createRecentMeals(meals));
  await context.account.cache.save();
  const renderDay = async (date: string) =>
    (await renderHook(() => useDayMeals(date), { wrapper: createProviders(context.services) }))
      .result;
  return { ...context, renderDay };
}

test('a text meal saved offline survives a restart', async () => {
  const { services, outbox } = await setUp();
  const meal = createTestMeal({ text: '2 eggs', entries: [], is_parse_pending: true });

  await outbox.saveMeal(meal);

  expect(getMergedMeals((await restartApp(services)).account)).toEqual([meal]);
});

test('a synced meal is in the stored cache with its revision', async () => {
  const { services, server, outbox } = await setUp();
  const meal = createTestMeal();
  server.on('POST /sync', applyAllItems);

  await outbox.saveMeal(meal);
  await outbox.flush();

  const { account } = await restartApp(services);
  expect(account.outbox.getState().items).toEqual([]);
  expect(getMergedMeals(account)).toEqual([{ ...meal, revision: 1 }]);
});

test('saving a deleted meal restores it', async () => {
  const meal = createTestMeal({ revision: 1 });
  const { account, outbox } = await setUp([meal]);
  await outbox.deleteMeal(meal);
  expect(getMergedMeals(account)).toEqual([]);

  await outbox.saveMeal(meal);

  expect(getMergedMeals(account)).toEqual([meal]);
});

test('editing a meal in conflict overwrites the server’s revision', async () => {
  const { account, server, outbox } = await setUp();
  server.on('POST /sync', answerAllItems({ status: 'conflict', revision: 4 }));
  await outbox.saveMeal(createTestMeal({ revision: 1 }));
  await outbox.flush();

  for (const meal of getMergedMeals(account)) await outbox.saveMeal(meal);
  await outbox.flush();

  expect(getSyncBodies(server).at(-1)?.items).toMatchObject([{ base_revision: 4 }]);
});

test('a day lists only its own saved meals', async () => {
  const meal = createTestMeal();
  const others = [createTestMeal({ status: 'draft' }), createTestMeal({ date: '2027-01-12' })];
  const { renderDay } = await setUp([meal, ...others]);

  expect((await renderDay(meal.date)).current.meals).toEqual([meal]);
});

test('an older day is fetched, and keeps a synced deletion when the refetch fails', async () => {
  const { server, outbox, renderDay } = await setUp();
  const meal = createTestMeal({ date: OLDER_DATE });
  server.on('GET /meals', () => [meal]);
  const day = await renderDay(OLDER_DATE);
  await waitFor(() => expect(day.current.meals).toEqual([meal]));
  server.disconnect('GET /meals');
  server.on('POST /sync', applyAllItems);

  await act(() => outbox.deleteMeal(meal).then(() => outbox.flush()));

  await waitFor(() => expect(day.current.error).not.toBeNull());
  expect(day.current.meals).toEqual([]);
});

test('offline, an older day is incomplete and shows its queued meals', async () => {
  const { outbox, renderDay } = await setUp();
  const meal = createTestMeal({ date: OLDER_DATE });
  await outbox.saveMeal(meal);

  const day = await renderDay(OLDER_DATE);

  await waitFor(() => expect(day.current.error).not.toBeNull());
  expect(day.current).toMatchObject({ meals: [meal], isComplete: false });
});
