import { focusManager } from '@tanstack/react-query';

import type { SyncRequest } from '@/api/generated';
import { createLoggedSet } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { FakeHttpError } from '@/test/FakeServer';
import { setUpOutbox } from '@/test/outboxSetup';
import { applyAllItems, createSyncResult, getSyncBodies } from '@/test/syncResponses';

import { MAX_BATCH_LENGTH } from './sendBatch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const waitForPromises = () => jest.advanceTimersByTimeAsync(0);

test('a set logged offline is sent on reconnect', async () => {
  const connectivity = new FakeConnectivity(false);
  const { server, outbox, set } = await setUpOutbox({ adapters: { connectivity } });
  await outbox.saveSet(set);
  await waitForPromises();

  server.on('POST /sync', applyAllItems);
  connectivity.setOnline(true);
  await waitForPromises();

  expect(outbox.getState().items).toEqual([]);
});

test('a waiting set is sent when the app returns to the foreground', async () => {
  const { server, outbox, set } = await setUpOutbox();
  await outbox.saveSet(set);
  await waitForPromises();
  focusManager.setFocused(false);

  server.on('POST /sync', applyAllItems);
  focusManager.setFocused(true);
  await waitForPromises();

  expect(outbox.getState().items).toEqual([]);
});

test.each([408, 429, 500, 503])('status %i is retried', async (status) => {
  const { server, outbox, set } = await setUpOutbox();
  server.refuse('POST /sync', status);
  await outbox.saveSet(set);
  await waitForPromises();

  server.on('POST /sync', applyAllItems);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(outbox.getState()).toMatchObject({ items: [], hasSendFailed: false });
});

test('the retry delay doubles', async () => {
  const { server, outbox, set } = await setUpOutbox();
  await outbox.saveSet(set);

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(getSyncBodies(server)).toHaveLength(4);
});

test('a retry waits for Retry-After', async () => {
  const { server, outbox, set } = await setUpOutbox();
  server.on('POST /sync', () => {
    throw new FakeHttpError(429, {}, { 'retry-after': '30' });
  });
  await outbox.saveSet(set);

  await jest.advanceTimersByTimeAsync(29_000);
  expect(getSyncBodies(server)).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getSyncBodies(server)).toHaveLength(2);
});

test('a long queue is sent in batches of 500, in sequence order', async () => {
  const connectivity = new FakeConnectivity(false);
  const { server, outbox, session } = await setUpOutbox({ adapters: { connectivity } });
  const sets = Array.from({ length: 501 }, () => createLoggedSet({ session_id: session.id }));
  await Promise.all(sets.map((set) => outbox.saveSet(set)));

  server.on('POST /sync', applyAllItems);
  await outbox.flush();

  const batches = getSyncBodies(server);
  expect(batches.map(({ items }) => items.length)).toEqual([500, 1]);
  expect(batches.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
    sets.map(({ id }) => id),
  );
});

test('a batch ends before it exceeds the length limit', async () => {
  const { server, outbox } = await setUpOutbox();
  const exerciseId = 'x'.repeat(MAX_BATCH_LENGTH / 2);
  await outbox.saveSet(createLoggedSet({ exercise_id: exerciseId }));
  await outbox.saveSet(createLoggedSet({ exercise_id: exerciseId }));

  await outbox.flush();

  expect(getSyncBodies(server).at(-1)?.items).toHaveLength(1);
});

test('a rejected item blocks no other', async () => {
  const { server, outbox, set } = await setUpOutbox();
  await outbox.saveSet(set);
  await outbox.saveSet(createLoggedSet());
  await outbox.flush();

  const results = [createSyncResult({ status: 'rejected' }), createSyncResult()];
  server.on('POST /sync', () => ({ results }));
  await outbox.flush();

  expect(outbox.getState().items).toMatchObject([{ id: set.id, problem: { status: 'rejected' } }]);
});

test('a 4xx for a whole batch marks only the item that causes it', async () => {
  const { server, outbox, set } = await setUpOutbox();
  for (const queuedSet of [createLoggedSet(), set, createLoggedSet()]) {
    await outbox.saveSet(queuedSet);
  }

  server.on('POST /sync', (body: SyncRequest) => {
    if (body.items.some(({ id }) => id === set.id)) throw new FakeHttpError(400);
    return applyAllItems(body);
  });
  await outbox.flush();

  expect(outbox.getState().items).toMatchObject([{ id: set.id, problem: { status: 'rejected' } }]);
});

test('a 200 response that is not from the API leaves the item waiting', async () => {
  const { server, outbox, set } = await setUpOutbox();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  server.on('POST /sync', () => '<html>Join the gym Wi-Fi</html>');

  await outbox.saveSet(set);
  await outbox.flush();

  expect(outbox.getState()).toMatchObject({ items: [{ problem: null }], hasSendFailed: true });
  warn.mockRestore();
});
