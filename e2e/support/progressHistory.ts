/** Gives a user any number of past weeks, through the API. The last one precedes the first Monday. */
import { randomUUID } from 'node:crypto';

import { createImport, syncItems } from '../../client/api/generated';
import { addSeconds, FIRST_MONDAY } from './scenario';
import type { User } from './User';

const SECONDS_PER_WEEK = 7 * 24 * 60 * 60;
const CSV_HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Seconds,RPE';
const LIFTS = [
  { name: 'Squat (Barbell)', startKg: 80 },
  { name: 'Bench Press (Barbell)', startKg: 60 },
  { name: 'Single-arm Bulgarian sandbag shoulder-to-overhead / left side first', startKg: 20 },
];

function listMondays(weekCount: number): string[] {
  return Array.from({ length: weekCount }, (_, index) =>
    addSeconds(FIRST_MONDAY, (index - weekCount) * SECONDS_PER_WEEK)
      .toISOString()
      .slice(0, 10),
  );
}

/** One weigh-in each Monday. The first is 82 kg, and they fall in waves. */
export async function addWeighIns({ client }: User, weekCount: number): Promise<void> {
  const items = listMondays(weekCount).map((date, index) => ({
    entity: 'weigh_in' as const,
    id: randomUUID(),
    sequence: index + 1,
    base_revision: 0,
    data: {
      date,
      logged_at: `${date}T07:00:00Z`,
      kg: Number((82 - 3 * Math.sin(index / 9) - 0.3 * Math.sin(index * 2)).toFixed(1)),
      source: 'manual' as const,
      is_deleted: false,
    },
  }));
  await syncItems({ client, body: { device_id: randomUUID(), items } });
}

/** Imports one workout for each Monday. The last of `LIFTS` becomes the user's own exercise. */
export async function importWorkouts(user: User, weekCount: number): Promise<void> {
  const rows = listMondays(weekCount).flatMap((date, index) =>
    LIFTS.flatMap(({ name, startKg }) => {
      const kg = startKg + 2.5 * Math.round(1.5 * Math.sqrt(index) + Math.sin(index / 5));
      return [1, 2, 3].map((order) => `${date} 18:00:00,Monday,${name},${order},${kg},5,0,8`);
    }),
  );
  await importRows(user, rows);
}

/** Imports one set of push-ups for each Monday, with one more rep each week. */
export async function importPushUps(user: User, weekCount: number): Promise<void> {
  const rows = listMondays(weekCount).map(
    (date, index) => `${date} 18:00:00,Monday,Push Up,1,0,${10 + index},0,8`,
  );
  await importRows(user, rows);
}

async function importRows({ client }: User, rows: string[]): Promise<void> {
  const file = new File([[CSV_HEADER, ...rows].join('\n')], 'strong.csv');
  await createImport({ client, body: { file, unit: 'kg' } });
}
