import { MAX_VALUE_LENGTH } from '@/storage/storedValue';
import { createFinishedSession, createPlan } from '@/test/factories';
import { restartApp, setUpOutbox } from '@/test/outboxSetup';

import { queryKeys } from './queryKeys';

test('a restart restores the plan as stale data', async () => {
  const { services, plan } = await setUpOutbox();

  const { account } = await restartApp(services);

  expect(account.queryClient.getQueryState(queryKeys.plan)).toMatchObject({
    data: plan,
    dataUpdatedAt: 0,
  });
});

test.each([
  ['corrupt', '{"version":1,"value":{"tod'],
  ['of another version', JSON.stringify({ version: 0, value: createPlan() })],
  ['of another shape', JSON.stringify({ version: 1, value: { sessions: 3 } })],
])('an entry that is %s is ignored, and the others are restored', async (_name, text) => {
  const { services, account } = await setUpOutbox();
  await account.storage.setItem('cache.plan', text);

  const { queryClient } = (await restartApp(services)).account;

  expect(queryClient.getQueryData(queryKeys.plan)).toBeUndefined();
  expect(queryClient.getQueryData(queryKeys.profile)).toBeDefined();
});

test('only the first page of history is stored', async () => {
  const { services, account } = await setUpOutbox();
  const newest = createFinishedSession();
  const firstPage = { sessions: [newest], cardio_sessions: [], next_cursor: newest.id };
  account.queryClient.setQueryData(queryKeys.history, {
    pages: [
      firstPage,
      { sessions: [createFinishedSession()], cardio_sessions: [], next_cursor: null },
    ],
    pageParams: [null, newest.id],
  });
  await account.cache.save();

  const { queryClient } = (await restartApp(services)).account;

  expect(queryClient.getQueryData(queryKeys.history)).toEqual({
    pages: [firstPage],
    pageParams: [null],
  });
});

test('data too large to store leaves no entry', async () => {
  const { account } = await setUpOutbox();

  const largePlan = createPlan({ notices: ['x'.repeat(MAX_VALUE_LENGTH)] });
  account.queryClient.setQueryData(queryKeys.plan, largePlan);
  await account.cache.save();

  expect(await account.storage.getItem('cache.plan')).toBeNull();
});
