import type { HealthRecord, TimeRange } from '@/adapters/health';

import type { LoggedRecords } from './loggedRecords';
import type { HealthExport } from './syncState';

interface ExportInputs extends LoggedRecords {
  exports: readonly HealthExport[];
  watchWorkouts: readonly TimeRange[];
  /** An earlier record is saved only if it has been exported before. */
  startMs: number;
}

interface ExportPlan {
  recordsToSave: HealthRecord[];
  recordsToDelete: HealthRecord[];
}

export function getRecordTimeMs(record: HealthRecord): number {
  return record.type === 'weight' ? record.timeMs : record.startMs;
}

/** Whether the two overlap for at least half of the shorter one. */
function isSameWorkout(first: TimeRange, second: TimeRange): boolean {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  const shorterMs = Math.min(first.endMs - first.startMs, second.endMs - second.startMs);
  return overlapMs > 0 && overlapMs >= shorterMs / 2;
}

function hasSameValues(first: HealthRecord, second: HealthRecord): boolean {
  const keys = Object.keys(first);
  return JSON.stringify(first, keys) === JSON.stringify(second, keys);
}

/** Returns the writes that make the store match the log. */
export function planExport(inputs: ExportInputs): ExportPlan {
  const { records, completeAfterMs, exports, watchWorkouts, startMs } = inputs;
  const loggedIds = new Set(records.map(({ id }) => id));
  const exportsById = new Map(exports.map((item) => [item.record.id, item]));

  function isSavedByWatch(record: HealthRecord): boolean {
    return record.type === 'workout' && watchWorkouts.some((range) => isSameWorkout(record, range));
  }

  function isOutdated(record: HealthRecord): boolean {
    const previous = exportsById.get(record.id);
    if (!previous) return getRecordTimeMs(record) >= startMs;
    return !previous.isConfirmed || !hasSameValues(record, previous.record);
  }

  function isDeleted(record: HealthRecord): boolean {
    return !loggedIds.has(record.id) && getRecordTimeMs(record) > completeAfterMs[record.type];
  }

  return {
    recordsToSave: records.filter((record) => isOutdated(record) && !isSavedByWatch(record)),
    recordsToDelete: exports
      .map(({ record }) => record)
      .filter((record) => isDeleted(record) || isSavedByWatch(record)),
  };
}
