import { startOfDay, subDays } from 'date-fns';

import type { HealthRecord } from '@/adapters/health';

import { getLoggedRecords } from './loggedRecords';
import { getRecordTimeMs, planExport } from './planExport';
import { runAllTasks, type SyncRun } from './syncRun';
import type { HealthExport } from './syncState';

/** An older record stays in the store as it is, and is no longer tracked. */
const TRACKED_DAY_COUNT = 365;

const WRITE_PERMISSIONS = { weight: 'writeWeight', workout: 'writeWorkouts' } as const;

function saveExport(run: SyncRun, id: string, item: HealthExport | null): Promise<void> {
  const otherExports = run.getState().exports.filter(({ record }) => record.id !== id);
  return run.saveState({ exports: item ? [...otherExports, item] : otherExports });
}

/** The export is stored as unconfirmed first, so a kill leaves no untracked record in the store. */
async function saveRecord(run: SyncRun, record: HealthRecord): Promise<void> {
  const previous = run.getState().exports.find((item) => item.record.id === record.id);
  // The time outranks the versions of an earlier installation.
  const version = Math.max(run.clock.now().getTime(), (previous?.version ?? 0) + 1);
  await saveExport(run, record.id, { record, version, isConfirmed: false });
  await run.health.saveRecord(record, version);
  await saveExport(run, record.id, { record, version, isConfirmed: true });
}

async function deleteRecord(run: SyncRun, record: HealthRecord): Promise<void> {
  await run.health.deleteRecord(record);
  await saveExport(run, record.id, null);
}

/** Makes the store match the workouts and manual weigh-ins since the day sync was turned on. */
export async function exportRecords(run: SyncRun): Promise<void> {
  const trackedSinceMs = subDays(run.clock.now(), TRACKED_DAY_COUNT).getTime();
  const startMs = Math.max(startOfDay(run.getState().enabledAtMs).getTime(), trackedSinceMs);
  const exports = run
    .getState()
    .exports.filter(({ record }) => getRecordTimeMs(record) >= trackedSinceMs);
  await run.saveState({ exports });

  const watchWorkouts = await run.health.readWatchWorkouts(startMs);
  const plan = planExport({ ...getLoggedRecords(run), exports, watchWorkouts, startMs });
  const canWrite = ({ type }: HealthRecord) => run.permissions.includes(WRITE_PERMISSIONS[type]);
  await runAllTasks([
    ...plan.recordsToSave.filter(canWrite).map((record) => () => saveRecord(run, record)),
    ...plan.recordsToDelete.filter(canWrite).map((record) => () => deleteRecord(run, record)),
  ]);
}
