import { createUser } from '@/test/factories';
import type { FakeDisk } from '@/test/faults/FakeDisk';
import { logEveryKind, logSet, startSession } from '@/test/faults/scriptedDay';
import { OWNER, TestPhone } from '@/test/faults/TestPhone';

const GUEST = { token: 'guest-token', user: createUser({ email: 'alex@example.com' }) };

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function switchToGuest(phone: TestPhone): Promise<void> {
  await phone.services.auth.signOut();
  await phone.signIn(GUEST);
}

test('the next account sees and sends none of the queued records', async () => {
  const phone = await TestPhone.install();
  await logEveryKind(phone);

  await switchToGuest(phone);
  await phone.goOnline();

  expect(phone.listRecords()).toEqual([]);
  expect(phone.backend.listRecords(GUEST.token)).toEqual([]);
});

test('the next account sees no running session, timer or draft', async () => {
  const phone = await TestPhone.install();
  await startSession(phone);
  await logSet(phone, 100);
  await phone.account.cardioStore.startTimer('walk');
  phone.account.messageDraft.setText('My knee');

  await switchToGuest(phone);

  const { cardioStore, messageDraft, sessionStore } = phone.account;
  expect(sessionStore.getState().session).toBeNull();
  expect(cardioStore.getState()).toBeNull();
  expect(messageDraft.getState()).toBe('');
});

test('each account sends its own records when it signs in', async () => {
  const phone = await TestPhone.install();
  const ownerRecords = await logEveryKind(phone);
  await switchToGuest(phone);
  const guestRecords = await logEveryKind(phone);
  await phone.goOnline();

  await phone.signIn(OWNER);
  await phone.goOnline();

  expect(phone.backend.listRecords(OWNER.token)).toEqual(ownerRecords);
  expect(phone.backend.listRecords(GUEST.token)).toEqual(guestRecords);
});

test('a switch during a sync gives the next account nothing, and loses nothing', async () => {
  const phone = await TestPhone.install();
  const records = await logEveryKind(phone);

  await Promise.all([phone.goOnline(), switchToGuest(phone)]);

  expect(phone.listRecords()).toEqual([]);
  await phone.signIn(OWNER);
  await phone.goOnline();
  expect(phone.backend.listRecords(OWNER.token)).toEqual(records);
});

test('a kill at any write of a switch keeps the records with their owner', async () => {
  const phone = await TestPhone.install();
  const records = await logEveryKind(phone);
  const disks: FakeDisk[] = [];
  phone.disk.onChange = () => disks.push(phone.disk.copy());
  await switchToGuest(phone);
  await phone.close();

  for (const disk of disks) {
    const relaunchedPhone = await TestPhone.launch(disk, phone.backend.copy());
    await relaunchedPhone.services.auth.signIn(GUEST);
    await relaunchedPhone.goOnline();
    expect(relaunchedPhone.listRecords()).toEqual([]);

    await relaunchedPhone.signIn(OWNER);
    await relaunchedPhone.goOnline();
    expect(relaunchedPhone.backend.listRecords(OWNER.token)).toEqual(records);
    await relaunchedPhone.close();
  }
});
