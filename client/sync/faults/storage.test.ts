import { logEveryKind, SCRIPTED_DAY, SCRIPTED_DAY_RECORDS } from '@/test/faults/scriptedDay';
import { OWNER, TestPhone } from '@/test/faults/TestPhone';

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('a full disk', () => {
  /** The disk is full after `writeCount` writes. The user frees space when a step fails. */
  async function runDay(writeCount: number): Promise<TestPhone> {
    const phone = await TestPhone.install();
    phone.disk.writeCount = 0;
    phone.disk.remainingWriteCount = writeCount;
    for (const step of SCRIPTED_DAY) {
      try {
        await step.run(phone);
      } catch {
        phone.disk.remainingWriteCount = Infinity;
        await step.run(phone);
      }
    }
    phone.disk.remainingWriteCount = Infinity;
    await phone.goOnline();
    await phone.close();
    return phone;
  }

  test('at any write of the day loses and duplicates nothing', async () => {
    const { disk } = await runDay(Infinity);

    for (let writeCount = 0; writeCount < disk.writeCount; writeCount += 1) {
      const records = (await runDay(writeCount)).backend.listRecords(OWNER.token);
      expect({ writeCount, records }).toEqual({ writeCount, records: SCRIPTED_DAY_RECORDS });
    }
  });

  test('does not stop the app from opening with its records', async () => {
    const phone = await TestPhone.install();
    const records = await logEveryKind(phone);
    phone.disk.remainingWriteCount = 0;

    const relaunchedPhone = await phone.killAndLaunch();

    expect(relaunchedPhone.listRecords()).toEqual(records);
  });

  test('does not stop queued records from reaching the server', async () => {
    const phone = await TestPhone.install();
    const records = await logEveryKind(phone);
    phone.disk.remainingWriteCount = 0;

    await phone.goOnline();

    expect(phone.backend.listRecords(OWNER.token)).toEqual(records);
  });
});

describe('the cache', () => {
  const isCacheKey = (key: string) => key.includes('.cache.');

  test.each([
    ['truncated', (text: string) => text.slice(0, text.length / 2)],
    ['empty', () => ''],
    ['of the wrong shape', () => '{"version":1,"value":{"sessions":7}}'],
  ])('with any one entry %s costs no queued record', async (_name, corrupt) => {
    const phone = await TestPhone.install();
    const records = await logEveryKind(phone);
    await phone.close();

    for (const [key, text] of [...phone.disk.items].filter(([each]) => isCacheKey(each))) {
      const disk = phone.disk.copy();
      disk.items.set(key, corrupt(text));
      const relaunchedPhone = await TestPhone.launch(disk, phone.backend.copy());
      await relaunchedPhone.goOnline();
      await relaunchedPhone.close();

      const serverRecords = relaunchedPhone.backend.listRecords(OWNER.token);
      expect({ key, serverRecords }).toEqual({ key, serverRecords: records });
    }
  });

  test('is reset without clearing any outbox', async () => {
    const phone = await TestPhone.install();
    const records = await logEveryKind(phone);

    phone.account.queryClient.clear();
    await phone.account.cache.removeStoredQueries();

    expect([...phone.disk.items.keys()].filter(isCacheKey)).toEqual([]);
    const relaunchedPhone = await phone.killAndLaunch();
    await relaunchedPhone.goOnline();
    expect(phone.backend.listRecords(OWNER.token)).toEqual(records);
  });
});
