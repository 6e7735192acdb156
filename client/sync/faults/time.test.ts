import { createSession } from '@/test/factories';
import { logEveryKind, logMeal, logSet, startSession } from '@/test/faults/scriptedDay';
import { OWNER, TestPhone } from '@/test/faults/TestPhone';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const YEAR_MS = 365 * DAY_MS;

describe('a month offline', () => {
  const DAY_COUNT = 30;
  // With the other records, more than one batch of 500.
  const SNACKS_PER_DAY = 12;

  /** Logs every kind of record each day, with a kill each night. */
  async function spendMonthOffline() {
    let phone = await TestPhone.install(Array.from({ length: DAY_COUNT }, () => createSession()));
    const records: string[] = [];
    for (let day = 0; day < DAY_COUNT; day += 1) {
      records.push(...(await logEveryKind(phone)));
      for (let snack = 0; snack < SNACKS_PER_DAY; snack += 1) {
        await logMeal(phone, `Snack ${day}.${snack}`);
        records.push(`meal Snack ${day}.${snack}`);
      }
      phone.clock.advanceBy(DAY_MS);
      phone = await phone.killAndLaunch();
    }
    return { phone, records: records.sort() };
  }

  test('keeps every record visible, and sends each once on reconnect', async () => {
    const { phone, records } = await spendMonthOffline();
    expect(phone.listRecords()).toEqual(records);

    await phone.goOnline();

    expect(phone.backend.listRecords(OWNER.token)).toEqual(records);
    expect(phone.listRecords()).toEqual(records);
    expect(phone.countQueuedItems()).toBe(0);
  });
});

describe('a wrong clock', () => {
  test.each([
    ['57 years behind', -57 * YEAR_MS],
    ['10 years ahead', 10 * YEAR_MS],
  ])('that was %s costs no record once it is corrected', async (_name, errorMs) => {
    const phone = await TestPhone.install();
    phone.clock.advanceBy(errorMs);
    const records = await logEveryKind(phone);

    phone.clock.advanceBy(-errorMs);
    const relaunchedPhone = await phone.killAndLaunch();
    await relaunchedPhone.goOnline();

    expect(phone.backend.listRecords(OWNER.token)).toEqual(records);
  });

  test('that jumps forward finishes the session with its sets', async () => {
    const phone = await TestPhone.install();
    await startSession(phone);
    await logSet(phone, 100);

    phone.clock.advanceBy(YEAR_MS);
    await phone.account.sessionStore.closeAbandonedSession();

    expect(phone.listRecords()).toEqual(['session done', 'set 100 kg']);
  });

  test('that is set back keeps the set of a restarted session, not the discarded one', async () => {
    const phone = await TestPhone.install();
    await startSession(phone);
    await logSet(phone, 100);
    await phone.goOnline();
    phone.goOffline();

    phone.clock.advanceBy(-HOUR_MS);
    await phone.account.sessionStore.discardSession();
    await startSession(phone);
    await logSet(phone, 90);

    expect(phone.listRecords()).toEqual(['session in_progress', 'set 90 kg']);
  });

  test('that is set back ends the rest, which would otherwise grow by the difference', async () => {
    const phone = await TestPhone.install();
    await startSession(phone);
    await logSet(phone, 100);

    phone.clock.advanceBy(-HOUR_MS);
    phone.account.sessionStore.reconcile();

    expect(phone.account.sessionStore.getState().session).toMatchObject({ rest: null });
  });
});
