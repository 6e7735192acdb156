import { queryKeys } from '@/api/queryKeys';
import { getMergedWeighIns } from '@/api/weighIns';
import { setUpEnabledHealth, WEIGHT_SAMPLE } from '@/test/healthSetup';
import { applyAllItems } from '@/test/syncResponses';

async function setUpImportedSample() {
  const context = await setUpEnabledHealth({ weightChanges: [WEIGHT_SAMPLE] });
  const [weighIn] = getMergedWeighIns(context.account);
  if (!weighIn) throw new Error('WEIGHT_SAMPLE was not imported.');
  return { ...context, weighIn };
}

it('queues a sample as a weigh-in on its local date', async () => {
  const { weighIn } = await setUpImportedSample();

  expect(weighIn).toMatchObject({
    date: '2027-01-13',
    kg: 81.4,
    source: 'health',
    health_sample_id: WEIGHT_SAMPLE.id,
  });
});

it('queues one weigh-in for a sample that is read three times', async () => {
  const { health, healthSync, outbox } = await setUpEnabledHealth();

  for (let readCount = 0; readCount < 3; readCount += 1) {
    health.addWeight(WEIGHT_SAMPLE);
    await healthSync.sync();
  }

  expect(outbox.getState().items).toHaveLength(1);
});

it('keeps a deleted weigh-in deleted when its sample is read again', async () => {
  const { account, health, healthSync, outbox, server, weighIn } = await setUpImportedSample();
  server.on('POST /sync', applyAllItems);
  await outbox.deleteWeighIn(weighIn);
  await outbox.flush();

  health.addWeight(WEIGHT_SAMPLE);
  await healthSync.sync();

  expect(getMergedWeighIns(account)).toEqual([]);
});

it('updates the weigh-in of an updated sample', async () => {
  const { account, health, healthSync, weighIn } = await setUpImportedSample();

  health.addWeight({ ...WEIGHT_SAMPLE, kg: 82 });
  await healthSync.sync();

  expect(getMergedWeighIns(account)).toEqual([{ ...weighIn, kg: 82 }]);
});

it('deletes the weigh-in of a deleted sample', async () => {
  const { account, health, healthSync } = await setUpImportedSample();

  health.deleteWeight(WEIGHT_SAMPLE);
  await healthSync.sync();

  expect(getMergedWeighIns(account)).toEqual([]);
});

it('retries a deletion that arrives while the weigh-ins are not cached', async () => {
  const { account, health, healthSync, outbox, server, weighIn } = await setUpImportedSample();
  server.on('POST /sync', applyAllItems);
  await outbox.flush();
  account.queryClient.removeQueries({ queryKey: queryKeys.weighIns });
  health.deleteWeight(WEIGHT_SAMPLE);
  await healthSync.sync();

  server.disconnect('POST /sync');
  server.on('GET /weigh-ins', () => [{ ...weighIn, revision: 1 }]);
  await healthSync.sync();

  expect(outbox.getState().items).toMatchObject([{ id: weighIn.id, data: { is_deleted: true } }]);
});

it.each(['addWeight', 'deleteWeight'] as const)(
  'keeps the user’s correction after %s of its sample',
  async (method) => {
    const { account, health, healthSync, outbox, weighIn } = await setUpImportedSample();
    await outbox.saveWeighIn({ ...weighIn, kg: 80, source: 'manual' });

    health[method](WEIGHT_SAMPLE);
    await healthSync.sync();

    expect(getMergedWeighIns(account)).toMatchObject([{ kg: 80 }]);
  },
);

it.each([
  ['under 30 kg', { kg: 4.2 }],
  ['over 300 kg', { kg: 814 }],
  ['without a number', { kg: NaN }],
  ['from tomorrow', { timeMs: new Date('2027-01-14T07:00:00').getTime() }],
  ['from before the history', { timeMs: new Date('2026-12-01T07:00:00').getTime() }],
])('ignores a sample %s', async (_name, values) => {
  const { outbox } = await setUpEnabledHealth({ weightChanges: [{ ...WEIGHT_SAMPLE, ...values }] });

  expect(outbox.getState().items).toEqual([]);
});
