import { getVisibleSets, SESSION_FINISH } from '@/test/outboxSetup';
import { receiveSession, startTestSession } from '@/test/sessionFixtures';
import { applyAllItems } from '@/test/syncResponses';

it('deletes the synced sets when a restart replaces a queued discard', async () => {
  const { store, server, account, session, getCurrentSet, getSession } = await startTestSession();
  server.on('POST /sync', applyAllItems);
  await store.logSet(getCurrentSet().key);
  await account.outbox.flush();
  server.disconnect('POST /sync');
  await store.discardSession();

  await store.startSession(session.id);

  expect(getSession()).toMatchObject({ loggedSetCount: 0, lastLoggedSet: null });
});

it('keeps the synced sets of a restarted session that another device has finished', async () => {
  const { store, server, account, session, getCurrentSet } = await startTestSession();
  server.on('POST /sync', applyAllItems);
  await store.logSet(getCurrentSet().key);
  await account.outbox.flush();
  const syncedSets = getVisibleSets(account) ?? [];
  server.disconnect('POST /sync');
  await store.discardSession();
  await store.startSession(session.id);

  receiveSession(account, { ...session, ...SESSION_FINISH, logged_sets: syncedSets });

  expect(account.outbox.getState().items).toMatchObject([{ entity: 'session' }]);
  expect(getVisibleSets(account)).toHaveLength(1);
});

it('sends the sets of a queued discard with the finish that replaces it', async () => {
  const { store, account, session, getCurrentSet, getSession } = await startTestSession();
  await store.logSet(getCurrentSet().key);
  const setId = getSession().lastLoggedSet?.id;
  await store.discardSession();
  await store.startSession(session.id);

  await store.finishSession();

  expect(account.outbox.getState().items.at(-1)).toMatchObject({
    data: { status: 'done', discarded_set_ids: [setId] },
  });
});
