import { waitFor } from '@testing-library/react-native';

import { createUser } from '@/test/factories';
import { FakeLockScreen } from '@/test/FakeLockScreen';
import { FakePhotos, PICTURE } from '@/test/FakePhotos';
import { FakeSocketServer } from '@/test/FakeSocketServer';
import { setUpOutbox } from '@/test/outboxSetup';
import { requireAccount, startServices } from '@/test/signedInServices';

const DELETED = { code: 'account_deleted' };
const NOTHING_STORED = { keys: [], credentials: null, device: null, photoCount: 0 };

/** An account with a cache, an unsent set and an unsent photo. */
async function setUp() {
  const photos = new FakePhotos();
  const lockScreen = new FakeLockScreen();
  const sockets = new FakeSocketServer();
  const context = await setUpOutbox({
    adapters: { photos, lockScreen, socketTransport: sockets.transport },
  });
  const { account, services } = context;
  await account.outbox.saveSet(context.set);
  await account.photoOutbox.addPhoto(PICTURE, { purpose: 'progress', date: '2027-01-13' });

  async function readDevice() {
    return {
      keys: await services.storage.getAllKeys(),
      credentials: await services.secureStore.getItem('credentials'),
      device: await services.secureStore.getItem(`device.${account.user.id}`),
      photoCount: photos.files.size,
    };
  }
  const waitForErasure = () =>
    waitFor(async () => expect(await readDevice()).toEqual(NOTHING_STORED));
  return { ...context, auth: services.auth, lockScreen, sockets, readDevice, waitForErasure };
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('deletion erases the token, the cache and everything unsent', async () => {
  const { account, auth, server, readDevice } = await setUp();
  server.on('DELETE /me', () => null);

  await auth.deleteAccount(account);

  expect(await readDevice()).toEqual(NOTHING_STORED);
  expect(auth.getState()).toMatchObject({ status: 'signedOut', isAccountDeleted: true });
});

test('deletion removes the notifications', async () => {
  const { account, auth, server, services } = await setUp();
  const cancelAll = jest.spyOn(services.notifications, 'cancelAll');
  server.on('DELETE /me', () => null);

  await auth.deleteAccount(account);

  expect(cancelAll).toHaveBeenCalled();
});

test('deletion removes the lock-screen presses', async () => {
  const { account, auth, server, lockScreen } = await setUp();
  lockScreen.actions = [{ id: 'press', timeMs: 0, payload: `{"accountId":"${account.user.id}"}` }];
  server.on('DELETE /me', () => null);

  await auth.deleteAccount(account);

  expect(lockScreen.actions).toEqual([]);
});

test('deletion removes the export', async () => {
  const { account, auth, server, services } = await setUp();
  server.on('DELETE /me', () => null);

  await auth.deleteAccount(account);

  expect(services.fileSharing.deleteDownload).toHaveBeenCalled();
});

test('deletion removes the copy of an imported file', async () => {
  const { account, auth, server, services } = await setUp();
  server.on('DELETE /me', () => null);

  await auth.deleteAccount(account);

  expect(services.documentPicker.deleteCopies).toHaveBeenCalled();
});

test('deletion keeps the unsent items of another account', async () => {
  const { account, auth, server, services, set } = await setUp();
  server.on('DELETE /me', () => null);
  await auth.signIn({ token: 'other-token', user: createUser() });

  await auth.deleteAccount(requireAccount(services));
  await auth.signIn({ token: 'second-token', user: createUser(account.user) });

  expect(requireAccount(services).outbox.getState().items).toMatchObject([{ id: set.id }]);
});

test('a deletion whose response is lost erases the device', async () => {
  const { account, auth, server, readDevice } = await setUp();
  server.refuse('GET /me', 401, DELETED);

  await auth.deleteAccount(account);

  expect(await readDevice()).toEqual(NOTHING_STORED);
});

test('a deletion that does not reach the server erases nothing', async () => {
  const { account, auth, readDevice } = await setUp();
  const expected = await readDevice();

  await expect(auth.deleteAccount(account)).rejects.toMatchObject({ isNetworkError: true });

  expect(await readDevice()).toEqual(expected);
});

test('an expired token is not taken for a deletion', async () => {
  const { account, auth, server, readDevice } = await setUp();
  server.refuse('DELETE /me', 401);
  server.refuse('GET /me', 401);

  await expect(auth.deleteAccount(account)).rejects.toMatchObject({ status: 401 });

  expect((await readDevice()).photoCount).toBe(1);
});

test('a later request confirms a deletion that failed offline, and erases the device', async () => {
  const { account, auth, outbox, server, waitForErasure } = await setUp();
  await expect(auth.deleteAccount(account)).rejects.toMatchObject({ isNetworkError: true });
  server.refuse('POST /sync', 401, DELETED);

  await outbox.flush();

  await waitForErasure();
});

describe('a deletion on another device', () => {
  test('erases the device when its socket reports it', async () => {
    const { account, sockets, waitForErasure } = await setUp();
    account.liveUpdates.start();

    sockets.getLastConnection().onClose(4410);

    await waitForErasure();
  });

  test('erases the device when its sign-out reports it', async () => {
    const { auth, server, waitForErasure } = await setUp();
    server.refuse('DELETE /auth/token', 401, DELETED);

    await auth.signOut();

    await waitForErasure();
  });

  test('erases the device when a sync reports it', async () => {
    const { outbox, server, waitForErasure } = await setUp();
    server.refuse('POST /sync', 401, DELETED);

    await outbox.flush();

    await waitForErasure();
  });
});

describe('a signed-out account', () => {
  async function setUpSignedOut() {
    const context = await setUp();
    await context.auth.signOut();
    return { ...context, statusRoute: `GET /accounts/${context.account.user.id}/deletion` };
  }

  test('is erased once the server reports its deletion', async () => {
    const { auth, server, statusRoute, readDevice } = await setUpSignedOut();
    server.on(statusRoute, () => ({ is_deleted: true }));

    await auth.eraseDeletedAccounts();

    expect(await readDevice()).toEqual(NOTHING_STORED);
  });

  test('is erased without signing out the current account', async () => {
    const { auth, server, statusRoute } = await setUpSignedOut();
    await auth.signIn({ token: 'other-token', user: createUser() });
    server.on(statusRoute, () => ({ is_deleted: true }));

    await auth.eraseDeletedAccounts();

    expect(auth.getAccount()?.token).toBe('other-token');
  });

  test('keeps its unsent items if the server has no record of a deletion', async () => {
    const { auth, server, statusRoute, readDevice } = await setUpSignedOut();
    const expected = await readDevice();
    server.on(statusRoute, () => ({ is_deleted: false }));

    await auth.eraseDeletedAccounts();

    expect(await readDevice()).toEqual(expected);
  });

  test('keeps its unsent items while the server is unreachable', async () => {
    const { auth, readDevice } = await setUpSignedOut();
    const expected = await readDevice();

    await auth.eraseDeletedAccounts();

    expect(await readDevice()).toEqual(expected);
  });
});

test('an interrupted erasure finishes at the next launch', async () => {
  const { account, auth, server, services, readDevice } = await setUp();
  const { photos, secureStore, storage } = services;
  server.on('DELETE /me', () => null);
  jest.spyOn(photos, 'deletePhoto').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(auth.deleteAccount(account)).rejects.toThrow('Interrupted');

  await startServices({ photos, secureStore, storage });

  expect(await readDevice()).toEqual(NOTHING_STORED);
});
