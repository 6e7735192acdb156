import { randomUUID } from 'node:crypto';

import { startPhase, syncItems, type PhaseGoal } from '../../client/api/generated';
import type { Device } from './Device';
import { addSeconds, FIRST_MONDAY, FIRST_SUNDAY_EVENING } from './scenario';
import type { Server } from './Server';
import type { User } from './User';

const SECONDS_PER_DAY = 24 * 60 * 60;

/** Logs `kg` on each of the `dayCount` days that end at `time`. */
export async function logWeights(user: User, kg: number, dayCount: number, time: Date) {
  const items = Array.from({ length: dayCount }, (_, index) => {
    const loggedAt = addSeconds(time, -index * SECONDS_PER_DAY).toISOString();
    const data = { date: loggedAt.slice(0, 10), logged_at: loggedAt, kg, is_deleted: false };
    return {
      entity: 'weigh_in' as const,
      id: randomUUID(),
      sequence: index + 1,
      base_revision: 0,
      data: { ...data, source: 'manual' as const },
    };
  });
  await syncItems({ client: user.client, body: { device_id: randomUUID(), items } });
}

/** Starts a phase on the first Monday, then logs one week and runs its check for each weight. */
export async function runPhase(
  { device, server, user }: { device: Device; server: Server; user: User },
  goal: PhaseGoal,
  [startKg, ...weeklyKg]: [number, ...number[]],
): Promise<void> {
  await logWeights(user, startKg, 3, FIRST_MONDAY);
  await startPhase({ client: user.client, body: { id: randomUUID(), goal } });
  for (const [index, kg] of weeklyKg.entries()) {
    const sunday = addSeconds(FIRST_SUNDAY_EVENING, index * 7 * SECONDS_PER_DAY);
    await device.setTime(sunday);
    await logWeights(user, kg, 7, sunday);
    await server.runDueJobs();
  }
}
