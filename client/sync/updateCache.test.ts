import { QueryObserver } from '@tanstack/react-query';

import { getHistoryQueryOptions } from '@/api/history';
import { getPlanQueryOptions } from '@/api/plan';
import { createDeferred } from '@/test/createDeferred';
import { getVisibleSets, restartApp, SESSION_FINISH, setUpOutbox } from '@/test/outboxSetup';
import { applyAllItems } from '@/test/syncResponses';

test('a plan response from before the sync cannot hide the synced set', async () => {
  const { server, account, outbox, plan, set } = await setUpOutbox();
  const outdatedResponse = createDeferred();
  server.on('GET /plan', () => outdatedResponse.promise.then(() => plan));
  const refetch = account.queryClient.prefetchQuery({
    ...getPlanQueryOptions(account),
    staleTime: 0,
  });

  server.on('POST /sync', applyAllItems);
  await outbox.saveSet(set);
  await outbox.flush();
  outdatedResponse.resolve();
  await refetch;
  await new Promise((resolve) => setTimeout(resolve));

  expect(getVisibleSets(account)).toMatchObject([{ id: set.id }]);
});

test('a sync refetches the plan', async () => {
  const { server, account, outbox, set } = await setUpOutbox();
  const observer = new QueryObserver(account.queryClient, getPlanQueryOptions(account));
  const unsubscribe = observer.subscribe(() => {});
  server.on('POST /sync', applyAllItems);

  await outbox.saveSet(set);
  await outbox.flush();

  expect(server.getRequests('GET /plan')).toHaveLength(1);
  unsubscribe();
});

test('a synced session is in the stored history with its sets', async () => {
  const { services, server, outbox, session, set } = await setUpOutbox();
  server.on('POST /sync', applyAllItems);
  await outbox.saveSet(set);
  await outbox.saveSession(session, SESSION_FINISH);
  await outbox.flush();

  const { account } = await restartApp(services);

  const history = account.queryClient.getQueryData(getHistoryQueryOptions(account).queryKey);
  expect(history?.pages[0]?.sessions).toMatchObject([
    { id: session.id, logged_sets: [{ id: set.id }] },
  ]);
});
