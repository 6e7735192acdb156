import { createUser } from '@/test/factories';
import { FakeWatch } from '@/test/FakeWatch';
import { createSignedInServices, startServices } from '@/test/signedInServices';
import { signInExampleAccount, startPairedPhone } from '@/test/watchFixtures';
import { createId } from '@/utils/createId';

import events from './examples/events.json';
import snapshots from './examples/snapshots.json';

const { startSession, logSet, logMeal } = events;

afterEach(() => jest.restoreAllMocks());

describe('an event that is delivered twice', () => {
  it('is stored once', async () => {
    const { deliver, getSession } = await startPairedPhone();

    await deliver(logSet, logSet);
    await deliver(logSet);

    expect(getSession()?.logged_sets).toHaveLength(1);
  });

  it('does not restore a set that the user has undone', async () => {
    const { account, deliver, getSession } = await startPairedPhone();
    await deliver(logSet);
    await account.sessionStore.undoSet(logSet.id);

    await deliver(logSet);

    expect(getSession()?.logged_sets).toEqual([]);
  });

  it('is acknowledged again after 100 newer events', async () => {
    const { watch, deliver } = await startPairedPhone();
    await deliver(logSet);
    await deliver(...Array.from({ length: 100 }, () => ({ ...events.skipSet, id: createId() })));
    expect(watch.snapshot?.storedEventIds).not.toContain(logSet.id);

    await deliver(logSet);

    expect(watch.snapshot?.storedEventIds).toContain(logSet.id);
  });
});

describe('when storage fails', () => {
  async function deliverToFullDisk() {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await startPairedPhone();
    const setItem = jest.spyOn(phone.services.storage, 'setItem');
    setItem.mockRejectedValue(new Error('Disk full'));
    await phone.deliver(logMeal);
    setItem.mockRestore();
    return phone;
  }

  it('does not acknowledge the event', async () => {
    const { watch } = await deliverToFullDisk();

    expect(watch.snapshot?.storedEventIds).toEqual([]);
  });

  it('stores the event on the next attempt', async () => {
    const { watch, deliver } = await deliverToFullDisk();

    await deliver();

    expect(watch.snapshot?.storedEventIds).toEqual([logMeal.id]);
  });
});

it('stores the events that arrived while the app was closed', async () => {
  const { services, account, watch, clock } = await startPairedPhone();
  await account.close();
  watch.storeEvents(logSet, startSession);

  const { storage, secureStore } = services;
  const restarted = await createSignedInServices({
    adapters: { storage, secureStore, watch, clock },
  });

  expect(restarted.account.sessionStore.getState().session?.loggedSetCount).toBe(1);
  expect(watch.messages).toEqual([]);
});

describe('a malformed event', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

  it.each([
    ['is not JSON', '{"version":'],
    ['has an unknown type', JSON.stringify({ ...logSet, type: 'logSwim' })],
    ['has an unreadable reference', JSON.stringify({ ...logSet, reference: '?' })],
    ['has a weight out of range', JSON.stringify({ ...logSet, weight: 9000 })],
    ['has a time out of range', JSON.stringify({ ...logSet, timeMs: 9e15 })],
  ])('that %s is rejected, and blocks no other', async (_name, json) => {
    const { watch, deliver } = await startPairedPhone();
    watch.messages = [{ id: logSet.id, json }];

    await deliver(logMeal);

    expect(watch.snapshot).toMatchObject({
      rejectedEventIds: [logSet.id],
      storedEventIds: [logMeal.id],
    });
  });

  it('is reported', async () => {
    const { services, deliver } = await startPairedPhone();

    await deliver({ ...logMeal, text: ' ' });

    expect(services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });
});

it('keeps an event of a later protocol version for a later app', async () => {
  const { watch, deliver } = await startPairedPhone();

  await deliver({ ...logMeal, version: 2 });

  expect(watch.messages).toHaveLength(1);
});

describe('a switch of account', () => {
  // The unreachable server cannot revoke a token.
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

  it('takes the data off the watch at sign-out', async () => {
    const { services, watch } = await startPairedPhone();

    await services.auth.signOut();

    expect(watch.snapshot).toEqual(snapshots.signedOut);
  });

  it('tells the watch at launch that nobody has signed in', async () => {
    const watch = new FakeWatch();

    await startServices({ watch });

    expect(watch.snapshot).toEqual(snapshots.signedOut);
  });

  it('stores no event under another account', async () => {
    const watch = new FakeWatch();
    const { account } = await createSignedInServices({ adapters: { watch } });
    watch.storeEvents(logSet, logMeal);

    await watch.task?.();

    expect(account.outbox.getState().items).toEqual([]);
    expect(watch.snapshot).toMatchObject({ storedEventIds: [], rejectedEventIds: [] });
  });

  it('stores an event once its own account is back and has its plan', async () => {
    const { services, deliver, getSession } = await startPairedPhone();
    await services.auth.signOut();
    await services.auth.signIn({ token: 'other-token', user: createUser() });
    await deliver(logSet);

    await signInExampleAccount(services);

    expect(getSession()?.logged_sets).toMatchObject([{ id: logSet.id }]);
  });
});

it('sends an unchanged snapshot again to a watch that asks for it', async () => {
  const { watch, deliver } = await startPairedPhone();
  watch.snapshot = null;

  await deliver();

  expect(watch.snapshot).toEqual(snapshots.planned);
});
