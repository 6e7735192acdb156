import Constants from 'expo-constants';
import { AppState, Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type BackgroundAccessPermission,
  type HealthConnectRecord,
  type Permission,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import {
  HEALTH_PERMISSIONS,
  type Health,
  type HealthAvailability,
  type HealthPermission,
  type HealthRecord,
  type WeightChanges,
  type WeightSample,
} from './health';

// app.config.ts declares each of these in the manifest.
const PERMISSIONS: Record<HealthPermission, Permission> = {
  readWeight: { accessType: 'read', recordType: 'Weight' },
  readSleep: { accessType: 'read', recordType: 'SleepSession' },
  readRestingHeartRate: { accessType: 'read', recordType: 'RestingHeartRate' },
  writeWeight: { accessType: 'write', recordType: 'Weight' },
  writeWorkouts: { accessType: 'write', recordType: 'ExerciseSession' },
};
const BACKGROUND_PERMISSION: BackgroundAccessPermission = {
  accessType: 'read',
  recordType: 'BackgroundAccessPermission',
};

const INSTALLATION_URL = 'market://details?id=com.google.android.apps.healthdata';

const EXERCISE_TYPES = {
  strength: ExerciseType.STRENGTH_TRAINING,
  walk: ExerciseType.WALKING,
  run: ExerciseType.RUNNING,
};

// `SleepStageType` lacks STAGE_TYPE_AWAKE_IN_BED.
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES = new Set([SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE]);

/** The library's code for a RemoteException, which is how deleting an absent record fails. */
const REMOTE_ERROR_CODE = 'UNDERLYING_ERROR';

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    return 'updateRequired';
  }
  const isAvailable = status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
  return isAvailable ? 'available' : 'unavailable';
}

function includesPermission(
  granted: Awaited<ReturnType<typeof getGrantedPermissions>>,
  { accessType, recordType }: Permission | BackgroundAccessPermission,
): boolean {
  return granted.some((item) => item.accessType === accessType && item.recordType === recordType);
}

async function readAllRecords<Type extends RecordType>(recordType: Type, sinceMs: number) {
  const startTime = new Date(sinceMs).toISOString();
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter: { operator: 'after', startTime },
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Leaves out the records that this app wrote. */
function getWeightSamples(records: RecordResult<'Weight'>[]): WeightSample[] {
  const packageName = Constants.expoConfig?.android?.package;
  return records.flatMap(({ metadata, time, weight }) =>
    metadata?.id && metadata.dataOrigin !== packageName
      ? [{ id: metadata.id, timeMs: Date.parse(time), kg: weight.inKilograms }]
      : [],
  );
}

/** Resolves to null if `changesToken` has expired, which it does after 30 days. */
async function readChangesSince(changesToken: string): Promise<WeightChanges | null> {
  const changes: WeightChanges = { samples: [], deletedIds: [], cursor: changesToken };
  for (;;) {
    const page = await getChanges({ changesToken: changes.cursor });
    if (page.changesTokenExpired) return null;
    const records = page.upsertionChanges.map(({ record }) => record);
    changes.samples.push(
      ...getWeightSamples(records.filter((item) => item.recordType === 'Weight')),
    );
    changes.deletedIds.push(...page.deletionChanges.map(({ recordId }) => recordId));
    changes.cursor = page.nextChangesToken;
    if (!page.hasMore) return changes;
  }
}

async function readWeightsSince(sinceMs: number): Promise<WeightChanges> {
  // The token comes first, so that a sample added during the read is not missed.
  const { nextChangesToken } = await getChanges({ recordTypes: ['Weight'] });
  const samples = getWeightSamples(await readAllRecords('Weight', sinceMs));
  return { samples, deletedIds: [], cursor: nextChangesToken };
}

function createRecord(record: HealthRecord, version: number): HealthConnectRecord {
  const metadata = {
    clientRecordId: record.id,
    clientRecordVersion: version,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  if (record.type === 'weight') {
    const time = new Date(record.timeMs).toISOString();
    return {
      recordType: 'Weight',
      time,
      weight: { value: record.kg, unit: 'kilograms' },
      metadata,
    };
  }
  return {
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[record.activity],
    title: record.title,
    startTime: new Date(record.startMs).toISOString(),
    endTime: new Date(record.endMs).toISOString(),
    metadata,
  };
}

export const healthConnect: Health = {
  name: 'Health Connect',
  settingsHint: 'In Health Connect, tap App permissions, then Loadstar.',

  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(INSTALLATION_URL);
  },

  getAvailability,

  async isReadable() {
    if (AppState.currentState === 'active') return true;
    return includesPermission(await getGrantedPermissions(), BACKGROUND_PERMISSION);
  },

  async getPermissions() {
    const granted = await getGrantedPermissions();
    return HEALTH_PERMISSIONS.filter((name) => includesPermission(granted, PERMISSIONS[name]));
  },

  async requestPermissions() {
    await requestPermission([...Object.values(PERMISSIONS), BACKGROUND_PERMISSION]);
  },

  async readWeightChanges(cursor, sinceMs) {
    const changes = cursor === null ? null : await readChangesSince(cursor);
    return changes ?? readWeightsSince(sinceMs);
  },

  async readSleep(sinceMs) {
    const sessions = await readAllRecords('SleepSession', sinceMs);
    return sessions
      .flatMap<{ startTime: string; endTime: string }>((session) =>
        session.stages?.length
          ? session.stages.filter(({ stage }) => !AWAKE_STAGES.has(stage))
          : [session],
      )
      .map((range) => ({ startMs: Date.parse(range.startTime), endMs: Date.parse(range.endTime) }));
  },

  async readRestingHeartRates(sinceMs) {
    const records = await readAllRecords('RestingHeartRate', sinceMs);
    return records.map((record) => ({
      timeMs: Date.parse(record.time),
      bpm: record.beatsPerMinute,
    }));
  },

  // The Wear OS app writes nothing to Health Connect.
  readWatchWorkouts: async () => [],

  async saveRecord(record, version) {
    await insertRecords([createRecord(record, version)]);
  },

  async deleteRecord({ type, id }) {
    try {
      await deleteRecordsByUuids(type === 'weight' ? 'Weight' : 'ExerciseSession', [], [id]);
    } catch (error) {
      const isAbsent =
        error instanceof Error && 'code' in error && error.code === REMOTE_ERROR_CODE;
      if (!isAbsent) throw error;
    }
  },
};
