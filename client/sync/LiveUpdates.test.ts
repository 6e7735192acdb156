import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { FakeSocketServer } from '@/test/FakeSocketServer';
import { createSignedInServices } from '@/test/signedInServices';
import { createId } from '@/utils/createId';

import { SILENCE_TIMEOUT_MS } from './LiveUpdates';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUp() {
  const sockets = new FakeSocketServer();
  const connectivity = new FakeConnectivity();
  const { account, server, services } = await createSignedInServices({
    adapters: { connectivity, socketTransport: sockets.transport },
  });
  account.liveUpdates.start();

  return {
    account,
    connectivity,
    server,
    services,
    sockets,
    emitFrame: (frame: object) => sockets.getLastConnection().onMessage(JSON.stringify(frame)),
    isInvalidated: (key: 'plan' | 'profile') =>
      account.queryClient.getQueryState(queryKeys[key])?.isInvalidated,
  };
}

it('sends the token in the first frame and not in the URL', async () => {
  const { sockets } = await setUp();

  sockets.getLastConnection().onOpen();

  expect(sockets.getLastConnection()).toMatchObject({
    url: 'wss://api.loadstar.test/events',
    sentFrames: ['{"token":"first-token"}'],
  });
});

it('invalidates only the queries of the named topic', async () => {
  const { emitFrame, isInvalidated } = await setUp();

  emitFrame({ type: 'change', topic: 'profile' });

  expect([isInvalidated('profile'), isInvalidated('plan')]).toEqual([true, false]);
});

it('invalidates every topic once connected, to catch up', async () => {
  const { emitFrame, isInvalidated } = await setUp();

  emitFrame({ type: 'ready' });

  expect([isInvalidated('profile'), isInvalidated('plan')]).toEqual([true, true]);
});

it('ignores the event of its own sync', async () => {
  const { account, emitFrame, isInvalidated } = await setUp();

  emitFrame({ type: 'change', topic: 'plan', device_id: account.outbox.deviceId });

  expect(isInvalidated('plan')).toBe(false);
});

it('invalidates the plan after the sync of another device', async () => {
  const { emitFrame, isInvalidated } = await setUp();

  emitFrame({ type: 'change', topic: 'plan', device_id: createId() });

  expect(isInvalidated('plan')).toBe(true);
});

it('waits longer before each reconnect', async () => {
  const { sockets } = await setUp();

  sockets.getLastConnection().onClose();
  jest.advanceTimersByTime(2_000);
  sockets.getLastConnection().onClose();
  jest.advanceTimersByTime(2_000);
  expect(sockets.connections).toHaveLength(2);

  jest.advanceTimersByTime(2_000);
  expect(sockets.connections).toHaveLength(3);
});

it('replaces a silent socket', async () => {
  const { sockets } = await setUp();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS + 2_000);

  expect(sockets.connections).toMatchObject([
    { isClosedByClient: true },
    { isClosedByClient: false },
  ]);
});

it('does not reconnect while offline, and does so at once when back online', async () => {
  const { connectivity, sockets } = await setUp();

  connectivity.setOnline(false);
  jest.advanceTimersByTime(600_000);
  expect(sockets.connections).toHaveLength(1);

  connectivity.setOnline(true);
  expect(sockets.connections).toHaveLength(2);
});

it('closes for good on sign-out', async () => {
  const { server, services, sockets } = await setUp();
  server.on('DELETE /auth/token', () => null);

  await services.auth.signOut();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets.connections).toMatchObject([{ isClosedByClient: true }]);
});

it('ends the sign-in when the server refuses the token', async () => {
  const { services, sockets } = await setUp();

  sockets.getLastConnection().onClose(4401);

  await waitFor(() => expect(services.auth.getState().status).toBe('signedOut'));
});
