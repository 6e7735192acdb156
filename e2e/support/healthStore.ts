/** Reads and writes the preview's health store; see client/dev/preview/fakeHealth.ts. */
import type { Page } from '@playwright/test';

import type { HealthStoreData } from '../../client/dev/SimulatedHealth';

const STORAGE_KEY = 'health-store';

/** A weight, 5 h 40 min of sleep and a resting heart rate on the first Monday. */
export const MONDAY_READINGS = {
  weightChanges: [{ id: 'scale-1', timeMs: Date.parse('2026-03-02T07:00:00Z'), kg: 81.4 }],
  sleep: [
    { startMs: Date.parse('2026-03-02T00:50:00Z'), endMs: Date.parse('2026-03-02T06:30:00Z') },
  ],
  heartRates: [{ timeMs: Date.parse('2026-03-02T06:30:00Z'), bpm: 56 }],
} satisfies Partial<HealthStoreData>;

export function getHealthStore(page: Page): Promise<Partial<HealthStoreData>> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '{}'), STORAGE_KEY);
}

export async function updateHealthStore(
  page: Page,
  changes: Partial<HealthStoreData>,
): Promise<void> {
  const value = JSON.stringify({ ...(await getHealthStore(page)), ...changes });
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), {
    key: STORAGE_KEY,
    value,
  });
}
