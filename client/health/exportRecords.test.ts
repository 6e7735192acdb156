import { queryKeys } from '@/api/queryKeys';
import { createWeighIn, getMergedWeighIns } from '@/api/weighIns';
import { createFinishedSession } from '@/test/factories';
import { restartWithHealth, setUpEnabledHealth, WEIGHT_SAMPLE } from '@/test/healthSetup';
import { SESSION_FINISH, SESSION_START } from '@/test/outboxSetup';
import { applyAllItems } from '@/test/syncResponses';
import { createId } from '@/utils/createId';

const MINUTE_MS = 60_000;
const START = new Date('2027-01-13T08:00:00');
const START_MS = START.getTime();
const WEIGH_IN = createWeighIn({ kg: 80 }, START);
const RUN = {
  id: createId(),
  revision: 0,
  type: 'run',
  date: '2027-01-13',
  started_at: START.toISOString(),
  minutes: 30,
  average_heart_rate_bpm: null,
} as const;
const RUN_RANGE = { startMs: START_MS, endMs: START_MS + 30 * MINUTE_MS };

async function setUpExportedWeighIn() {
  const context = await setUpEnabledHealth();
  await context.outbox.saveWeighIn(WEIGH_IN);
  await context.healthSync.sync();
  return context;
}

async function setUpExportedRun() {
  const context = await setUpEnabledHealth();
  await context.outbox.saveCardioSession(RUN);
  await context.healthSync.sync();
  return context;
}

describe('weigh-ins', () => {
  it('writes a manual weigh-in', async () => {
    const { health } = await setUpExportedWeighIn();

    expect(health.getData().records).toMatchObject([{ id: WEIGH_IN.id, kg: 80, timeMs: START_MS }]);
  });

  it('replaces the record after an edit', async () => {
    const { health, healthSync, outbox } = await setUpExportedWeighIn();

    await outbox.saveWeighIn({ ...WEIGH_IN, kg: 79 });
    await healthSync.sync();

    expect(health.getData().records).toMatchObject([{ kg: 79 }]);
  });

  it('moves the record to the date of an edit', async () => {
    const { health, healthSync, outbox } = await setUpExportedWeighIn();

    await outbox.saveWeighIn({ ...WEIGH_IN, date: '2027-01-11' });
    await healthSync.sync();

    const timeMs = new Date('2027-01-11T00:00:00').getTime();
    expect(health.getData().records).toMatchObject([{ timeMs }]);
  });

  it('removes the record of a deleted weigh-in', async () => {
    const { health, healthSync, outbox } = await setUpExportedWeighIn();

    await outbox.deleteWeighIn(WEIGH_IN);
    await healthSync.sync();

    expect(health.getData().records).toEqual([]);
  });

  it('does not write a sample back, even after a correction', async () => {
    const context = await setUpEnabledHealth({ weightChanges: [WEIGHT_SAMPLE] });
    const [weighIn] = getMergedWeighIns(context.account);

    await context.outbox.saveWeighIn({ ...weighIn!, kg: 80, source: 'manual' });
    await context.healthSync.sync();

    expect(context.health.getData().records).toEqual([]);
  });

  it('writes nothing without the write permission', async () => {
    const { health, healthSync, outbox } = await setUpEnabledHealth({ access: 'readOnly' });

    await outbox.saveWeighIn(WEIGH_IN);
    await healthSync.sync();

    expect(health.getData().records).toEqual([]);
  });
});

describe('workouts', () => {
  it('writes a run', async () => {
    const { health } = await setUpExportedRun();

    expect(health.getData().records).toMatchObject([{ activity: 'run', ...RUN_RANGE }]);
  });

  it('does not write a session in progress', async () => {
    const { health, healthSync, outbox, session } = await setUpEnabledHealth();

    await outbox.saveSession(session, SESSION_START);
    await healthSync.sync();

    expect(health.getData().records).toEqual([]);
  });

  it('writes a session once, from finishing offline to reaching the server', async () => {
    const { health, healthSync, outbox, server, session } = await setUpEnabledHealth();
    const saveRecord = jest.spyOn(health, 'saveRecord');

    await outbox.saveSession(session, SESSION_FINISH);
    await healthSync.sync();
    server.on('POST /sync', applyAllItems);
    await outbox.flush();
    await healthSync.sync();

    expect(saveRecord).toHaveBeenCalledTimes(1);
    expect(health.getData().records).toMatchObject([{ id: session.id, activity: 'strength' }]);
  });

  it('does not write a workout from before sync was turned on', async () => {
    const { health, healthSync, server } = await setUpEnabledHealth();
    const page = { sessions: [createFinishedSession()], cardio_sessions: [], next_cursor: null };
    server.on('GET /history', () => page);

    await healthSync.sync();

    expect(health.getData().records).toEqual([]);
  });

  it('removes the record of a deleted run', async () => {
    const { health, healthSync, outbox } = await setUpExportedRun();

    await outbox.deleteCardioSession(RUN);
    await healthSync.sync();

    expect(health.getData().records).toEqual([]);
  });

  it.each([
    ['keeps a record that is older than', '2027-01-14', 2],
    ['removes a missing record that is newer than', '2027-01-11', 0],
  ])('%s the last entry of the loaded history', async (_name, date, expectedCount) => {
    const { account, health, healthSync, outbox, server } = await setUpExportedRun();
    server.on('POST /sync', applyAllItems);
    await outbox.flush();
    const lastSession = createFinishedSession({ date });

    account.queryClient.setQueryData(queryKeys.history, {
      pages: [{ sessions: [lastSession], cardio_sessions: [], next_cursor: lastSession.id }],
      pageParams: [null],
    });
    await healthSync.sync();

    expect(health.getData().records).toHaveLength(expectedCount);
  });
});

describe('watch workouts', () => {
  it.each([
    ['skips a run that the watch saved', 1, 0],
    ['writes a run that the watch’s previous workout overlaps by a minute', -29, 1],
  ])('%s', async (_name, offsetMinutes, expectedCount) => {
    const startMs = START_MS + offsetMinutes * MINUTE_MS;
    const watchWorkouts = [{ startMs, endMs: startMs + 30 * MINUTE_MS }];
    const { health, healthSync, outbox } = await setUpEnabledHealth({ watchWorkouts });

    await outbox.saveCardioSession(RUN);
    await healthSync.sync();

    expect(health.getData().records).toHaveLength(expectedCount);
  });

  it('removes the phone’s copy when the watch’s arrives later', async () => {
    const { health, healthSync } = await setUpExportedRun();

    health.updateData({ watchWorkouts: [RUN_RANGE] });
    await healthSync.sync();

    expect(health.getData().records).toEqual([]);
  });

  it('queues no run for a watch workout in the store', async () => {
    const { outbox } = await setUpEnabledHealth({ watchWorkouts: [RUN_RANGE] });

    expect(outbox.getState().items).toEqual([]);
  });
});

describe('after a kill', () => {
  /** Closes the sync after the store is written, before the write is confirmed in storage. */
  async function setUpInterruptedExport() {
    const context = await setUpEnabledHealth();
    const { health, healthSync, outbox } = context;
    const saveRecord = health.saveRecord.bind(health);
    jest.spyOn(health, 'saveRecord').mockImplementationOnce(async (record, version) => {
      await saveRecord(record, version);
      await healthSync.close();
    });
    await outbox.saveCardioSession(RUN);
    await healthSync.sync();
    return context;
  }

  it('does not write a confirmed record again', async () => {
    const { health, services } = await setUpExportedRun();
    const saveRecord = jest.spyOn(health, 'saveRecord');

    await restartWithHealth(services);

    expect(saveRecord).not.toHaveBeenCalled();
  });

  it('replaces an unconfirmed record', async () => {
    const { health, services } = await setUpInterruptedExport();

    const account = await restartWithHealth(services);

    expect(health.getData().records).toHaveLength(1);
    expect(account.healthSync.getState().stored.exports).toMatchObject([{ isConfirmed: true }]);
  });

  it('removes an unconfirmed record whose run has been deleted', async () => {
    const { health, outbox, services } = await setUpInterruptedExport();
    await outbox.deleteCardioSession(RUN);

    await restartWithHealth(services);

    expect(health.getData().records).toEqual([]);
  });
});
