import type { FakeBackend } from '@/test/faults/FakeBackend';
import type { FakeDisk } from '@/test/faults/FakeDisk';
import { logMeal, SCRIPTED_DAY, SCRIPTED_DAY_RECORDS } from '@/test/faults/scriptedDay';
import { OWNER, TestPhone } from '@/test/faults/TestPhone';

/** What a kill at one moment would leave behind. */
interface KillPoint {
  name: string;
  disk: FakeDisk;
  backend: FakeBackend;
  /** A step in progress may or may not have happened. A finished one has. */
  allowedRecords: string[][];
}

/** Runs the day once, with a kill point after every storage write, server write and step. */
async function listKillPoints(): Promise<KillPoint[]> {
  const phone = await TestPhone.install();
  const { backend, disk } = phone;
  const killPoints: KillPoint[] = [];
  const addKillPoint = (name: string, allowedRecords: string[][]) =>
    void killPoints.push({ name, allowedRecords, disk: disk.copy(), backend: backend.copy() });

  for (const step of SCRIPTED_DAY) {
    const allowedRecords = [phone.listRecords()];
    disk.onChange = (change) => addKillPoint(`${step.name}, after ${change}`, allowedRecords);
    backend.onChange = disk.onChange;
    await step.run(phone);
    allowedRecords.push(phone.listRecords());
    addKillPoint(`after ${step.name}`, [phone.listRecords()]);
  }
  await phone.close();
  return killPoints;
}

/** Launches from each kill point, and returns the names of those for which `isRecovered` fails. */
async function listFailures(isRecovered: (phone: TestPhone, point: KillPoint) => Promise<boolean>) {
  const failures: string[] = [];
  for (const point of await listKillPoints()) {
    const phone = await TestPhone.launch(point.disk, point.backend);
    if (!(await isRecovered(phone, point))) failures.push(point.name);
    await phone.close();
  }
  return failures;
}

function isEqual(first: string[], second: string[]): boolean {
  return first.join() === second.join();
}

test('the uninterrupted day reaches the server', async () => {
  const lastPoint = (await listKillPoints()).at(-1);

  expect(lastPoint?.allowedRecords).toEqual([SCRIPTED_DAY_RECORDS]);
  expect(lastPoint?.backend.listRecords(OWNER.token)).toEqual(SCRIPTED_DAY_RECORDS);
});

test('after any kill, the phone shows every finished step and no partial one', async () => {
  const failures = await listFailures(async (phone, { allowedRecords }) =>
    allowedRecords.some((records) => isEqual(records, phone.listRecords())),
  );

  expect(failures).toEqual([]);
});

test('after any kill, a sync gives the server the shown records and the next write', async () => {
  const failures = await listFailures(async (phone) => {
    await logMeal(phone, 'Rice');
    const shownRecords = phone.listRecords();
    await phone.goOnline();
    const serverRecords = phone.backend.listRecords(OWNER.token);
    return isEqual(serverRecords, shownRecords) && phone.countQueuedItems() === 0;
  });

  expect(failures).toEqual([]);
});

test('after any kill, a sync leaves no photo file on the phone', async () => {
  const failures = await listFailures(async (phone) => {
    await phone.goOnline();
    return phone.disk.photoFiles.size === 0;
  });

  expect(failures).toEqual([]);
});
