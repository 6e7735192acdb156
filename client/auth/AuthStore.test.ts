import { focusManager } from '@tanstack/react-query';

import type { KeyValueStorage } from '@/adapters/storage';
import type { SyncRequest } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createDeferred } from '@/test/createDeferred';
import { createUser } from '@/test/factories';
import { createFakeStorage } from '@/test/fakeAdapters';
import { FakeHttpError } from '@/test/FakeServer';
import { setUpOutbox } from '@/test/outboxSetup';
import { requireAccount, startServices } from '@/test/signedInServices';
import { applyAllItems } from '@/test/syncResponses';

const otherSignIn = { token: 'other-token', user: createUser({ email: 'alex@example.com' }) };

async function setUpExpiredSignIn() {
  const context = await setUpOutbox();
  context.server.refuse('POST /sync', 401);
  await context.outbox.saveSet(context.set);
  await context.outbox.flush();
  await context.services.auth.restore();
  return context;
}

afterEach(() => jest.restoreAllMocks());

test('a 401 signs out and remembers the email, also after a restart', async () => {
  const { storage, secureStore } = (await setUpExpiredSignIn()).services;
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  const { services } = await startServices({ storage, secureStore });

  expect(services.auth.getState()).toEqual({
    status: 'signedOut',
    expiredEmail: 'sam@example.com',
  });
});

test('a set queued at a 401 is sent when the same user signs in', async () => {
  const { services, server, account, set } = await setUpExpiredSignIn();
  server.on('POST /sync', applyAllItems);

  await services.auth.signIn({ token: 'second-token', user: createUser(account.user) });
  await requireAccount(services).outbox.flush();

  expect(server.getRequests('POST /sync').at(-1)).toMatchObject({
    token: 'second-token',
    body: { items: [{ id: set.id }] },
  });
});

test('another user sees and sends nothing of the previous account', async () => {
  const { services, server } = await setUpExpiredSignIn();

  await services.auth.signIn(otherSignIn);
  const { outbox, queryClient } = requireAccount(services);
  await outbox.flush();

  expect(queryClient.getQueryData(queryKeys.plan)).toBeUndefined();
  expect(server.getRequests('POST /sync').map(({ token }) => token)).not.toContain('other-token');
});

test('a sync response that arrives after an account change alters neither account', async () => {
  const { services, server, account, outbox, set } = await setUpOutbox();
  const response = createDeferred();
  server.on('POST /sync', (body: SyncRequest) => response.promise.then(() => applyAllItems(body)));
  await outbox.saveSet(set);
  const flush = outbox.flush();

  await services.auth.signIn(otherSignIn);
  response.resolve();
  await flush;

  expect(await account.storage.getAllKeys()).toContain(`outbox.${set.id}`);
  expect(await requireAccount(services).storage.getAllKeys()).toEqual([]);
});

test('a late 401 for an earlier token does not end the current sign-in', async () => {
  const { services, server, outbox, set } = await setUpOutbox();
  const response = createDeferred();
  server.on('POST /sync', () =>
    response.promise.then(() => Promise.reject(new FakeHttpError(401))),
  );
  await outbox.saveSet(set);
  const flush = outbox.flush();

  await services.auth.signIn(otherSignIn);
  response.resolve();
  await flush;
  await services.auth.restore();

  expect(services.auth.getAccount()?.user.email).toBe('alex@example.com');
});

test('signing out revokes the token', async () => {
  const { services, server } = await setUpOutbox();
  server.on('DELETE /auth/token', () => undefined);

  await services.auth.signOut();

  expect(server.getRequests('DELETE /auth/token')).toMatchObject([{ token: 'first-token' }]);
});

test('signing out offline removes the token and the cache, and keeps the queue', async () => {
  const { services, account, outbox, set } = await setUpOutbox();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await outbox.saveSet(set);

  await services.auth.signOut();

  expect(await services.secureStore.getItem('credentials')).toBeNull();
  expect(await account.storage.getAllKeys()).toEqual([`outbox.${set.id}`]);
});

test('an unreadable secure store is a failure, not a sign-out', async () => {
  const secureStore = createFakeStorage();
  jest.spyOn(secureStore, 'getItem').mockRejectedValue(new Error('Keychain is locked'));
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  const { services } = await startServices({ secureStore });

  expect(services.auth.getState()).toEqual({ status: 'restoreFailed' });
});

test('signing out removes the cache even if a cleanup fails', async () => {
  const { services, account } = await setUpOutbox();
  jest.spyOn(services.photos, 'clearImageCache').mockRejectedValue(new Error('No activity'));
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await services.auth.signOut();

  expect(await account.storage.getAllKeys()).toEqual([]);
});

test('an account that fails to open leaves no outbox sending', async () => {
  const { services, account, outbox, set } = await setUpOutbox();
  const { storage, secureStore } = services;
  await outbox.saveSet(set);
  await account.close();
  const failingStorage: KeyValueStorage = {
    ...storage,
    getItem: (key) =>
      key.endsWith('.message-draft') ? Promise.reject(new Error('I/O')) : storage.getItem(key),
  };
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { server } = await startServices({ storage: failingStorage, secureStore });
  server.on('POST /sync', applyAllItems);
  const requestCount = server.getRequests('POST /sync').length;

  focusManager.setFocused(true);
  await new Promise((resolve) => setTimeout(resolve));

  expect(server.getRequests('POST /sync')).toHaveLength(requestCount);
});
