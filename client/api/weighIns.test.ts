import { restartApp, setUpOutbox } from '@/test/outboxSetup';
import { applyAllItems } from '@/test/syncResponses';

import { queryKeys } from './queryKeys';
import { createWeighIn, getMergedWeighIns, selectDailyWeighIns } from './weighIns';

const MORNING = new Date('2027-01-13T07:00:00');
const EVENING = new Date('2027-01-13T20:00:00');

function readSample() {
  return createWeighIn({ kg: 81, source: 'health', health_sample_id: 'A1' }, EVENING);
}

test('one health sample read three times is one weigh-in', async () => {
  const { account, outbox } = await setUpOutbox();
  const firstRead = readSample();

  for (const read of [firstRead, readSample(), readSample()]) await outbox.saveWeighIn(read);

  expect(getMergedWeighIns(account)).toEqual([firstRead]);
});

test('a manual weigh-in counts for its day ahead of a later sample', () => {
  const manual = createWeighIn({ kg: 80 }, MORNING);

  expect(selectDailyWeighIns([readSample(), manual])).toEqual([manual]);
});

test('a weigh-in logged later for an earlier day sorts by its day', async () => {
  const { account, outbox } = await setUpOutbox();
  await outbox.saveWeighIn(createWeighIn({ kg: 80 }, MORNING));

  await outbox.saveWeighIn(createWeighIn({ kg: 82, date: '2027-01-10' }, EVENING));

  expect(getMergedWeighIns(account).map(({ kg }) => kg)).toEqual([80, 82]);
});

test('a synced weigh-in is in the stored cache', async () => {
  const { services, server, account, outbox } = await setUpOutbox();
  account.queryClient.setQueryData(queryKeys.weighIns, []);
  server.on('POST /sync', applyAllItems);

  await outbox.saveWeighIn(createWeighIn({ kg: 80 }, MORNING));
  await outbox.flush();

  const weighIns = getMergedWeighIns((await restartApp(services)).account);
  expect(weighIns).toMatchObject([{ kg: 80, revision: 1 }]);
});
