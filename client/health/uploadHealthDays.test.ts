import type { HealthDaysRequest } from '@/api/generated';
import { setUpHealth } from '@/test/healthSetup';

const ROUTE = 'PUT /health-days';

function createNight(day: number) {
  const endMs = new Date(2027, 0, day, 6).getTime();
  return { startMs: new Date(2027, 0, day - 1, 23).getTime(), endMs };
}

async function setUpUploadedDays() {
  const sleep = [createNight(12), createNight(13)];
  const context = await setUpHealth({
    sleep,
    heartRates: [{ timeMs: createNight(13).endMs, bpm: 56 }],
  });
  context.server.on(ROUTE, () => undefined);
  await context.healthSync.enable();
  await context.healthSync.sync();
  const listUploads = () =>
    context.server.getRequests<HealthDaysRequest>(ROUTE).map(({ body }) => body.days);
  return { ...context, listUploads };
}

it('uploads each day with a reading once', async () => {
  const { listUploads } = await setUpUploadedDays();

  expect(listUploads()).toEqual([
    [
      { date: '2027-01-12', sleep_minutes: 420, resting_heart_rate_bpm: null },
      { date: '2027-01-13', sleep_minutes: 420, resting_heart_rate_bpm: 56 },
    ],
  ]);
});

it('clears the sleep of a deleted night, and keeps that day’s heart rate', async () => {
  const { health, healthSync, listUploads } = await setUpUploadedDays();

  health.updateData({ sleep: [createNight(12)] });
  await healthSync.sync();

  expect(listUploads()[1]).toEqual([
    { date: '2027-01-13', sleep_minutes: null, resting_heart_rate_bpm: 56 },
  ]);
});

it('clears nothing when the store returns no readings at all', async () => {
  const { health, healthSync, listUploads } = await setUpUploadedDays();

  health.updateData({ sleep: [], heartRates: [] });
  await healthSync.sync();

  expect(listUploads()).toHaveLength(1);
});

it('uploads a day again after a network error', async () => {
  const { health, healthSync, server } = await setUpUploadedDays();
  server.disconnect(ROUTE);
  health.updateData({ sleep: [createNight(11), createNight(12), createNight(13)] });
  await healthSync.sync();
  expect(healthSync.getState().failure).toBe('offline');

  server.on(ROUTE, () => undefined);
  await healthSync.sync();

  expect(healthSync.getState().stored.uploadedDays).toContainEqual(
    expect.objectContaining({ date: '2027-01-11', sleep_minutes: 420 }),
  );
});
