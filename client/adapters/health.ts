export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

export const HEALTH_PERMISSIONS = [
  'readWeight',
  'readSleep',
  'readRestingHeartRate',
  'writeWeight',
  'writeWorkouts',
] as const;

export type HealthPermission = (typeof HEALTH_PERMISSIONS)[number];

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface WeightSample {
  id: string;
  timeMs: number;
  kg: number;
}

export interface HeartRateSample {
  timeMs: number;
  bpm: number;
}

export interface WeightChanges {
  /** Added or updated by other apps. */
  samples: WeightSample[];
  deletedIds: string[];
  cursor: string;
}

/** `id` is the id of the weigh-in. */
export interface WeightRecord extends WeightSample {
  type: 'weight';
}

/** `id` is the id of the session, walk or run. */
export interface WorkoutRecord extends TimeRange {
  type: 'workout';
  id: string;
  activity: 'strength' | 'walk' | 'run';
  title: string;
}

export type HealthRecord = WeightRecord | WorkoutRecord;

/** The phone's health store. Call the methods after `getAvailability` only if it is available. */
export interface Health {
  /** The store's name, as the user knows it. */
  name: string;
  /** Tells the user how to reach the app's permissions from the screen that `openSettings` opens. */
  settingsHint: string;
  /** Opens the store's settings or, while it needs an update, its installation page. */
  openSettings(): Promise<void>;
  getAvailability(): Promise<HealthAvailability>;
  /** False while the system refuses every read, such as on a locked iPhone. */
  isReadable(): Promise<boolean>;
  /** Empty if access is denied or has not been requested. Requires `isReadable`. */
  getPermissions(): Promise<HealthPermission[]>;
  /** Shows the system's prompt, unless the system has stopped offering it. */
  requestPermissions(): Promise<void>;
  /** Without a valid `cursor`, returns at least the samples since `sinceMs`. */
  readWeightChanges(cursor: string | null, sinceMs: number): Promise<WeightChanges>;
  /** Returns the time asleep according to every source. The ranges may overlap. */
  readSleep(sinceMs: number): Promise<TimeRange[]>;
  readRestingHeartRates(sinceMs: number): Promise<HeartRateSample[]>;
  /** Returns the workouts that Loadstar's watch app has saved to the store. */
  readWatchWorkouts(sinceMs: number): Promise<TimeRange[]>;
  /** Replaces the record that has the same `id` and a lower `version`. */
  saveRecord(record: HealthRecord, version: number): Promise<void>;
  /** Resolves if the record is already absent. */
  deleteRecord(record: HealthRecord): Promise<void>;
}
