import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { createWeighIn } from '@/api/weighIns';
import { createStreak } from '@/test/coachFactories';
import { FakeClock } from '@/test/fakeAdapters';
import { FakeNotifications } from '@/test/FakeNotifications';
import { createTestMeal, MEAL_TIME } from '@/test/mealFactories';
import { setUpOutbox } from '@/test/outboxSetup';

const TODAY_AT_20 = new Date('2027-01-13T20:00:00');
const FRIDAY_AT_20 = new Date('2027-01-15T20:00:00');

async function setUp(clock = new FakeClock()) {
  const notifications = new FakeNotifications();
  const context = await setUpOutbox({ adapters: { clock, notifications } });
  context.account.queryClient.setQueryData(queryKeys.streak, createStreak());
  await context.account.notifier.updateStreakReminder();
  const listReminderDates = () => notifications.listActive().map(({ date }) => date);
  return { ...context, listReminderDates };
}

it('schedules the reminder on the first date on which the streak would lapse', async () => {
  const { listReminderDates } = await setUp();

  expect(listReminderDates()).toEqual([TODAY_AT_20]);
});

it('moves the reminder to the next date after a log that has not synced', async () => {
  const { listReminderDates, outbox, set } = await setUp();

  await outbox.saveSet({ ...set, logged_at: new Date('2027-01-13T10:00:00').toISOString() });

  await waitFor(() => expect(listReminderDates()).toEqual([FRIDAY_AT_20]));
});

it('moves the reminder after a meal that has not synced', async () => {
  const { listReminderDates, outbox } = await setUp();

  await outbox.saveMeal(createTestMeal());

  await waitFor(() => expect(listReminderDates()).toEqual([FRIDAY_AT_20]));
});

it('moves the reminder after a weigh-in that has not synced', async () => {
  const { listReminderDates, outbox } = await setUp();

  await outbox.saveWeighIn(createWeighIn({ kg: 80 }, MEAL_TIME));

  await waitFor(() => expect(listReminderDates()).toEqual([FRIDAY_AT_20]));
});

it('schedules nothing once the time has passed with no log', async () => {
  const { listReminderDates } = await setUp(new FakeClock('2027-01-13T20:30:00'));

  expect(listReminderDates()).toEqual([]);
});

it('cancels the reminder when the streak has no date on which to lapse', async () => {
  const { account, listReminderDates } = await setUp();

  account.queryClient.setQueryData(queryKeys.streak, createStreak([]));

  await waitFor(() => expect(listReminderDates()).toEqual([]));
});

it('cancels the reminder on sign-out', async () => {
  const { listReminderDates, server, services } = await setUp();
  server.on('DELETE /auth/token', () => null);

  await services.auth.signOut();

  expect(listReminderDates()).toEqual([]);
});
