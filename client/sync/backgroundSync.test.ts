import type { MessagePageResponse } from '@/api/generated';
import { createMessage, createMessagePage } from '@/test/coachFactories';
import { createDeferred } from '@/test/createDeferred';
import { createUser } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { FakeNotifications } from '@/test/FakeNotifications';
import { setUpOutbox } from '@/test/outboxSetup';
import { startServices } from '@/test/signedInServices';
import { applyAllItems } from '@/test/syncResponses';

import { runBackgroundSync } from './backgroundSync';

const ROUTE = 'GET /coach/messages';
const RECORD = createMessage({ kind: 'proactive', body: 'A new deadlift record.' });
const RECORD_PAGE = createMessagePage({ messages: [RECORD], unread_count: 1 });

async function setUp(page: MessagePageResponse, notifications = new FakeNotifications()) {
  const connectivity = new FakeConnectivity(false);
  const context = await setUpOutbox({ adapters: { connectivity, notifications } });
  context.server.on(ROUTE, () => page);
  return { ...context, auth: context.services.auth, notifications };
}

it('drains the outbox', async () => {
  const { auth, outbox, server, set } = await setUp(RECORD_PAGE);
  await outbox.saveSet(set);
  server.on('POST /sync', applyAllItems);

  await runBackgroundSync(auth);

  expect(outbox.getState().items).toEqual([]);
});

it('raises a notification that opens the thread for a proactive message', async () => {
  const { auth, notifications } = await setUp(RECORD_PAGE);

  await runBackgroundSync(auth);

  expect(notifications.history).toMatchObject([{ body: RECORD.body, route: '/coach' }]);
});

it('does not repeat a notification after a restart', async () => {
  const { auth, notifications, server, services } = await setUp(RECORD_PAGE);
  await runBackgroundSync(auth);

  const { storage, secureStore } = services;
  const restarted = await startServices({ notifications, secureStore, storage }, server);
  await runBackgroundSync(restarted.services.auth);

  expect(notifications.history).toHaveLength(1);
});

it('does not repeat a notification when two runs overlap', async () => {
  const { auth, notifications } = await setUp(RECORD_PAGE);

  await Promise.all([runBackgroundSync(auth), runBackgroundSync(auth)]);

  expect(notifications.history).toHaveLength(1);
});

it.each([
  ['a message that is already read', createMessagePage({ messages: [RECORD] })],
  [
    'the streak prompt, which has its scheduled reminder',
    { ...RECORD_PAGE, messages: [{ ...RECORD, is_streak_prompt: true }] },
  ],
  ['a reply', createMessagePage({ messages: [createMessage()], unread_count: 1 })],
])('raises no notification for %s', async (_name, page) => {
  const { auth, notifications } = await setUp(page);

  await runBackgroundSync(auth);

  expect(notifications.history).toEqual([]);
});

it('raises no notification without the permission', async () => {
  const { auth, notifications } = await setUp(RECORD_PAGE, new FakeNotifications('denied'));

  await runBackgroundSync(auth);

  expect(notifications.history).toEqual([]);
});

it('raises no notification for an account that was replaced during the run', async () => {
  const { auth, notifications, server } = await setUp(RECORD_PAGE);
  const signIn = createDeferred();
  server.on(ROUTE, async () => {
    await auth.signIn({ token: 'other-token', user: createUser() });
    signIn.resolve();
    return RECORD_PAGE;
  });

  await Promise.all([runBackgroundSync(auth), signIn.promise]);

  expect(notifications.history).toEqual([]);
});

it('sends no request while signed out', async () => {
  const { server, services } = await startServices();

  await runBackgroundSync(services.auth);

  expect(server.getRequests(ROUTE)).toEqual([]);
});
