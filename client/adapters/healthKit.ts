import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueSleepAnalysis,
  currentAppSource,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamples,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
  type BaseSample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { Health, HealthPermission, TimeRange, WeightChanges } from './health';

const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const WORKOUT = 'HKWorkoutTypeIdentifier';

// Workouts are read only to find those that the watch app saved.
const AUTHORIZATION = {
  toRead: [WEIGHT, SLEEP, RESTING_HEART_RATE, WORKOUT],
  toShare: [WEIGHT, WORKOUT],
} as const;

const HEALTH_APP_URL = 'x-apple-health://';
export const PAGE_SIZE = 500;
const NO_LIMIT = 0;

const ACTIVITY_TYPES = {
  strength: WorkoutActivityType.traditionalStrengthTraining,
  walk: WorkoutActivityType.walking,
  run: WorkoutActivityType.running,
};

const ASLEEP_VALUES = new Set([
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
]);

function createQuerySince(sinceMs: number) {
  return { limit: NO_LIMIT, filter: { date: { startDate: new Date(sinceMs) } } };
}

function getTimeRange(sample: Pick<BaseSample, 'startDate' | 'endDate'>): TimeRange {
  return { startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() };
}

function isFromLoadstar({ sourceRevision }: Pick<BaseSample, 'sourceRevision'>): boolean {
  // The watch app's bundle id extends the phone app's.
  const prefix = `${currentAppSource().bundleIdentifier}.`;
  return `${sourceRevision.source.bundleIdentifier}.`.startsWith(prefix);
}

function canWrite(type: typeof WEIGHT | typeof WORKOUT): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function canReadAnySample(): Promise<boolean> {
  const results = await Promise.all([
    queryQuantitySamples(WEIGHT, { limit: 1 }),
    queryQuantitySamples(RESTING_HEART_RATE, { limit: 1 }),
    queryCategorySamples(SLEEP, { limit: 1 }),
  ]);
  return results.flat().some((sample) => !isFromLoadstar(sample));
}

export const healthKit: Health = {
  name: 'Apple Health',
  settingsHint: 'In Health, tap your picture, then Apps, then Loadstar.',
  openSettings: () => Linking.openURL(HEALTH_APP_URL),

  async getAvailability() {
    return (await isHealthDataAvailableAsync()) ? 'available' : 'unavailable';
  },

  isReadable: () => isProtectedDataAvailableAsync(),

  /**
   * HealthKit answers a denied read with an empty result. So access counts as denied when nothing
   * can be written and no sample can be read, and otherwise every read counts as permitted.
   */
  async getPermissions() {
    // A query for a type that was never requested fails.
    const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION);
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) return [];

    const writePermissions: HealthPermission[] = [];
    if (canWrite(WEIGHT)) writePermissions.push('writeWeight');
    if (canWrite(WORKOUT)) writePermissions.push('writeWorkouts');
    if (writePermissions.length === 0 && !(await canReadAnySample())) return [];
    return ['readWeight', 'readSleep', 'readRestingHeartRate', ...writePermissions];
  },

  async requestPermissions() {
    await requestAuthorization(AUTHORIZATION);
  },

  /** The query has no date filter, because a deleted sample has no date to match. */
  async readWeightChanges(cursor) {
    const changes: Omit<WeightChanges, 'cursor'> = { samples: [], deletedIds: [] };
    let anchor = cursor ?? undefined;
    for (;;) {
      const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(WEIGHT, {
        anchor,
        limit: PAGE_SIZE,
        unit: 'kg',
      });
      for (const { uuid, startDate, quantity } of samples.filter((item) => !isFromLoadstar(item))) {
        changes.samples.push({ id: uuid, timeMs: startDate.getTime(), kg: quantity });
      }
      changes.deletedIds.push(...deletedSamples.map(({ uuid }) => uuid));
      anchor = newAnchor;
      if (samples.length + deletedSamples.length < PAGE_SIZE) return { ...changes, cursor: anchor };
    }
  },

  async readSleep(sinceMs) {
    const samples = await queryCategorySamples(SLEEP, createQuerySince(sinceMs));
    return samples.filter(({ value }) => ASLEEP_VALUES.has(value)).map(getTimeRange);
  },

  async readRestingHeartRates(sinceMs) {
    const samples = await queryQuantitySamples(RESTING_HEART_RATE, {
      ...createQuerySince(sinceMs),
      unit: 'count/min',
    });
    return samples.map(({ startDate, quantity }) => ({
      timeMs: startDate.getTime(),
      bpm: quantity,
    }));
  },

  async readWatchWorkouts(sinceMs) {
    const workouts = await queryWorkoutSamples(createQuerySince(sinceMs));
    // Only the phone sets a sync identifier.
    return workouts
      .filter((workout) => isFromLoadstar(workout) && !workout.metadata.HKSyncIdentifier)
      .map(getTimeRange);
  },

  async saveRecord(record, version) {
    const metadata = { HKSyncIdentifier: record.id, HKSyncVersion: version };
    if (record.type === 'weight') {
      const time = new Date(record.timeMs);
      const weightMetadata = { ...metadata, HKWasUserEntered: true };
      await saveQuantitySample(WEIGHT, 'kg', record.kg, time, time, weightMetadata);
    } else {
      const [start, end] = [new Date(record.startMs), new Date(record.endMs)];
      await saveWorkoutSample(ACTIVITY_TYPES[record.activity], [], start, end, undefined, metadata);
    }
  },

  async deleteRecord({ type, id }) {
    const filter = { metadata: { withMetadataKey: 'HKSyncIdentifier', value: id } };
    const matches = await (type === 'weight'
      ? queryQuantitySamples(WEIGHT, { filter, limit: 1 })
      : queryWorkoutSamples({ filter, limit: 1 }));
    // HealthKit can reject a deletion that matches nothing.
    if (matches.length > 0) await deleteObjects(type === 'weight' ? WEIGHT : WORKOUT, filter);
  },
};
