import { createUser } from '@/test/factories';
import { FakeWatch } from '@/test/FakeWatch';
import { createSignedInServices } from '@/test/signedInServices';

import events from './examples/events.json';

/** Deletes an account that has no plan, so that its event is still waiting. */
async function deleteAccountWithEvent() {
  const watch = new FakeWatch();
  const { account, server, services } = await createSignedInServices({ adapters: { watch } });
  const event = { ...events.logMeal, accountId: account.user.id };
  watch.storeEvents(event, events.logSet);
  server.on('DELETE /me', () => null);
  await services.auth.deleteAccount(account);

  async function resendEvent() {
    watch.storeEvents(event);
    await watch.task?.();
  }
  const listMessageIds = () => watch.messages.map(({ id }) => id);
  return { auth: services.auth, user: account.user, watch, resendEvent, listMessageIds };
}

it("removes only the deleted account's events from the phone", async () => {
  const { listMessageIds } = await deleteAccountWithEvent();

  expect(listMessageIds()).toEqual([events.logSet.id]);
});

it('removes an event that the watch resends', async () => {
  const { listMessageIds, resendEvent } = await deleteAccountWithEvent();

  await resendEvent();

  expect(listMessageIds()).toEqual([events.logSet.id]);
});

it('tells the watch of the deletion while signed out', async () => {
  const { user, watch, resendEvent } = await deleteAccountWithEvent();

  await resendEvent();

  expect(watch.snapshot).toMatchObject({ accountId: null, deletedAccountId: user.id });
});

it('keeps the notice of the deletion when the watch makes contact', async () => {
  const { auth, resendEvent } = await deleteAccountWithEvent();

  await resendEvent();

  expect(auth.getState()).toMatchObject({ isAccountDeleted: true });
});

it('tells the watch of the deletion under another account', async () => {
  const { auth, user, watch } = await deleteAccountWithEvent();

  await auth.signIn({ token: 'other-token', user: createUser() });

  expect(watch.snapshot?.deletedAccountId).toBe(user.id);
});

it('keeps the events of an account that signs in again', async () => {
  const { auth, user, listMessageIds, resendEvent } = await deleteAccountWithEvent();
  await auth.signIn({ token: 'second-token', user: createUser(user) });

  await resendEvent();

  expect(listMessageIds()).toContain(events.logMeal.id);
});
