import type { SyncRequest } from '@/api/generated';
import { getMergedPlan } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import { StorageWriteError } from '@/storage/storedValue';
import { createDeferred } from '@/test/createDeferred';
import {
  getVisibleSets,
  restartApp,
  SESSION_FINISH,
  SESSION_START,
  setUpOutbox,
} from '@/test/outboxSetup';
import { answerAllItems, applyAllItems, getSyncBodies } from '@/test/syncResponses';
import { createId } from '@/utils/createId';

describe('writing', () => {
  test('a set saved offline is visible after a restart', async () => {
    const { services, outbox, set } = await setUpOutbox();

    await outbox.saveSet(set);

    const { account } = await restartApp(services);
    expect(getVisibleSets(account)).toEqual([set]);
  });

  test('a failed storage write rejects and shows nothing as saved', async () => {
    const { services, account, outbox, set } = await setUpOutbox();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(outbox.saveSet(set)).rejects.toThrow(StorageWriteError);

    expect(getVisibleSets(account)).toEqual([]);
  });

  test('a newer write to a record replaces the queued one', async () => {
    const { outbox, set } = await setUpOutbox();

    await Promise.all([outbox.saveSet(set), outbox.saveSet({ ...set, kg: 95 })]);

    expect(outbox.getState().items).toMatchObject([{ sequence: 2, data: { kg: 95 } }]);
  });

  test('a kill between the sequence and item writes never repeats a sequence', async () => {
    const { services, outbox, set } = await setUpOutbox();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Killed'));
    await expect(outbox.saveSet(set)).rejects.toThrow();

    const { account } = await restartApp(services);
    await account.outbox.saveSet(set);

    expect(account.outbox.getState().items).toMatchObject([{ sequence: 2 }]);
  });

  test('the device id and sequence continue after a restart with an empty queue', async () => {
    const { services, server, outbox, set } = await setUpOutbox();
    server.on('POST /sync', applyAllItems);
    await outbox.saveSet(set);
    await outbox.flush();

    const restarted = await restartApp(services);
    await restarted.account.outbox.saveSet(set);
    await restarted.account.outbox.flush();

    expect(getSyncBodies(restarted.server)[0]).toMatchObject({
      device_id: getSyncBodies(server)[0]?.device_id,
      items: [{ sequence: 2 }],
    });
  });

  test('the sequence continues above queued items when the device record is lost', async () => {
    const { services, account, outbox, set } = await setUpOutbox();
    await outbox.saveSet(set);
    await services.secureStore.removeItem(`device.${account.user.id}`);

    const restarted = await restartApp(services);
    await restarted.account.outbox.saveSet({ ...set, kg: 95 });

    expect(restarted.account.outbox.getState().items).toMatchObject([{ sequence: 2 }]);
  });

  test('a corrupt item is set aside and blocks no other', async () => {
    const { services, account, outbox, set } = await setUpOutbox();
    await outbox.saveSet(set);
    await account.storage.setItem(`outbox.${createId()}`, '{"version":1,"val');

    const restarted = await restartApp(services);

    const keys = await account.storage.getAllKeys();
    const corruptKey = keys.find((key) => key.startsWith('corrupt-outbox.')) ?? '';
    expect(await account.storage.getItem(corruptKey)).toBe('{"version":1,"val');
    expect(getVisibleSets(restarted.account)).toEqual([set]);
  });

  test('restarting a discarded session offline does not restore its sets', async () => {
    const { account, outbox, session, set } = await setUpOutbox();
    await outbox.saveSession(session, SESSION_START);
    await outbox.saveSet(set);

    const startedSession = { ...session, logged_sets: [set] };
    await outbox.saveSession(startedSession, { ...SESSION_START, status: 'planned' });
    await outbox.saveSession(session, SESSION_START);

    expect(getVisibleSets(account)).toEqual([]);
  });

  test('a discard queues no tombstone for a synced set', async () => {
    const { outbox, session, set } = await setUpOutbox();
    const startedSession = { ...session, logged_sets: [{ ...set, revision: 1 }] };

    await outbox.saveSession(startedSession, { ...SESSION_START, status: 'planned' });

    expect(outbox.getState().items).toMatchObject([{ entity: 'session' }]);
  });

  test('a discard drops the queued edit of a synced set', async () => {
    const { outbox, session, set } = await setUpOutbox();
    const editedSet = { ...set, revision: 1, kg: 95 };
    await outbox.saveSet(editedSet);

    const startedSession = { ...session, logged_sets: [editedSet] };
    await outbox.saveSession(startedSession, { ...SESSION_START, status: 'planned' });

    expect(outbox.getState().items).toMatchObject([{ entity: 'session' }]);
  });

  test('a queued discard does not hide a session that another device finished', async () => {
    const { account, outbox, plan, session, set } = await setUpOutbox();
    await outbox.saveSession(session, { ...SESSION_START, status: 'planned' });

    const finishedSession = { ...session, ...SESSION_FINISH, logged_sets: [set] };
    account.queryClient.setQueryData(queryKeys.plan, { ...plan, sessions: [finishedSession] });

    expect(getMergedPlan(account)?.sessions).toEqual([finishedSession]);
  });
});

describe('acknowledgement', () => {
  test('a set is visible at every state change while it syncs', async () => {
    const { server, account, outbox, set } = await setUpOutbox();
    await outbox.saveSet(set);
    const visibleCounts = new Set<number | undefined>();
    const recordCount = () => void visibleCounts.add(getVisibleSets(account)?.length);
    outbox.subscribe(recordCount);
    account.queryClient.getQueryCache().subscribe(recordCount);

    server.on('POST /sync', applyAllItems);
    await outbox.flush();

    expect(outbox.getState().items).toEqual([]);
    expect([...visibleCounts]).toEqual([1]);
  });

  test('a synced set survives a kill before the refetch, with its new revision', async () => {
    const { services, server, outbox, set } = await setUpOutbox();
    server.on('POST /sync', applyAllItems);
    await outbox.saveSet(set);
    await outbox.flush();

    const { account } = await restartApp(services);

    expect(getVisibleSets(account)).toEqual([{ ...set, revision: 1 }]);
  });

  test('an item stays queued while the cache cannot be stored', async () => {
    const { services, server, outbox, set } = await setUpOutbox();
    await outbox.saveSet(set);
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    server.on('POST /sync', applyAllItems);
    await outbox.flush();

    expect(outbox.getState()).toMatchObject({ items: [{ id: set.id }], hasSendFailed: true });
    warn.mockRestore();
  });

  test('an edit made during a request is sent next, based on the new revision', async () => {
    const { server, outbox, set } = await setUpOutbox();
    const response = createDeferred();
    server.on('POST /sync', (body: SyncRequest) =>
      response.promise.then(() => applyAllItems(body)),
    );
    await outbox.saveSet(set);

    await outbox.saveSet({ ...set, kg: 95 });
    response.resolve();
    await outbox.flush();

    expect(getSyncBodies(server).map((body) => body.items)).toMatchObject([
      [{ base_revision: 0, data: { kg: 100 } }],
      [{ base_revision: 1, data: { kg: 95 } }],
    ]);
  });

  test('a session finished offline keeps its status after it syncs', async () => {
    const { server, account, outbox, session } = await setUpOutbox();
    await outbox.saveSession(session, SESSION_FINISH);

    server.on('POST /sync', applyAllItems);
    await outbox.flush();

    expect(getMergedPlan(account)?.sessions).toMatchObject([{ status: 'done', revision: 1 }]);
  });
});

describe('items that need attention', () => {
  const CONFLICT = { status: 'conflict', revision: 4, message: 'Changed elsewhere.' } as const;

  async function setUpProblem(result: Parameters<typeof answerAllItems>[0], kg = 100) {
    const context = await setUpOutbox();
    context.server.on('POST /sync', answerAllItems(result));
    await context.outbox.saveSet({ ...context.set, kg });
    await context.outbox.flush();
    return { ...context, item: context.outbox.getState().items[0]! };
  }

  test('a conflict keeps the local value visible and is not sent again', async () => {
    const { server, account, outbox, set, item } = await setUpProblem(CONFLICT);

    await outbox.flush();

    expect(item.problem).toEqual(CONFLICT);
    expect(getVisibleSets(account)).toEqual([set]);
    expect(getSyncBodies(server)).toHaveLength(1);
  });

  test('resending a conflict is based on the revision of the server', async () => {
    const { server, outbox, item } = await setUpProblem(CONFLICT);
    server.on('POST /sync', applyAllItems);

    await outbox.resendItem(item);
    await outbox.flush();

    expect(getSyncBodies(server)[1]?.items).toMatchObject([{ base_revision: 4 }]);
  });

  test('a rejected out-of-range set is still editable after a restart', async () => {
    const rejection = { status: 'rejected', field_errors: { kg: 'At most 500.' } } as const;
    const { services } = await setUpProblem(rejection, 600);

    const { account } = await restartApp(services);

    expect(account.outbox.getState().items).toMatchObject([
      { data: { kg: 600 }, problem: { message: 'At most 500.' } },
    ]);
  });

  test('deleting a rejected new set needs no tombstone', async () => {
    const { outbox, set } = await setUpProblem({ status: 'rejected', revision: null });

    await outbox.deleteSet(set);

    expect(outbox.getState().items).toEqual([]);
  });
});
