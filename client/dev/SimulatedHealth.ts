import type {
  Health,
  HealthAvailability,
  HealthPermission,
  HealthRecord,
  HeartRateSample,
  TimeRange,
  WeightSample,
} from '../adapters/health';
import { HEALTH_PERMISSIONS } from '../adapters/health';

export interface HealthStoreData {
  availability: HealthAvailability;
  /** The simulated user answers a request in the state `undetermined` with `granted`. */
  access: 'undetermined' | 'granted' | 'readOnly' | 'denied';
  isLocked: boolean;
  isFailing: boolean;
  /** The availability check never resolves. */
  isStalled: boolean;
  /** Other apps' additions, updates and deletions, oldest first. A cursor is an index into it. */
  weightChanges: (WeightSample & { isDeleted?: boolean })[];
  sleep: TimeRange[];
  heartRates: HeartRateSample[];
  watchWorkouts: TimeRange[];
  /** What the app has written. */
  records: (HealthRecord & { version: number })[];
}

export const EMPTY_HEALTH_STORE: HealthStoreData = {
  availability: 'available',
  access: 'undetermined',
  isLocked: false,
  isFailing: false,
  isStalled: false,
  weightChanges: [],
  sleep: [],
  heartRates: [],
  watchWorkouts: [],
  records: [],
};

const PERMISSIONS: Record<HealthStoreData['access'], HealthPermission[]> = {
  undetermined: [],
  granted: [...HEALTH_PERMISSIONS],
  readOnly: ['readWeight', 'readSleep', 'readRestingHeartRate'],
  denied: [],
};

/** The health store of the preview and of Jest, which differ in where they keep its data. */
export abstract class SimulatedHealth implements Health {
  name = 'Health Connect';
  settingsHint = 'In Health Connect, tap App permissions, then Loadstar.';

  abstract getData(): HealthStoreData;
  abstract updateData(changes: Partial<HealthStoreData>): void;
  abstract openSettings(): Promise<void>;

  /** Adds or updates a sample, as another app would. */
  addWeight(sample: WeightSample): void {
    this.updateData({ weightChanges: [...this.getData().weightChanges, sample] });
  }

  deleteWeight(sample: WeightSample): void {
    const deletion = { ...sample, isDeleted: true };
    this.updateData({ weightChanges: [...this.getData().weightChanges, deletion] });
  }

  async getAvailability() {
    if (this.getData().isStalled) await new Promise(() => {});
    return this.getData().availability;
  }

  async isReadable() {
    return !this.getData().isLocked;
  }

  async getPermissions() {
    return PERMISSIONS[this.getData().access];
  }

  async requestPermissions() {
    if (this.getData().access === 'undetermined') this.updateData({ access: 'granted' });
  }

  async readWeightChanges(cursor: string | null) {
    const { weightChanges } = this.requireData();
    const changes = weightChanges.slice(Number(cursor ?? 0));
    return {
      samples: changes.filter(({ isDeleted }) => !isDeleted),
      deletedIds: changes.filter(({ isDeleted }) => isDeleted).map(({ id }) => id),
      cursor: String(weightChanges.length),
    };
  }

  async readSleep(sinceMs: number) {
    return this.requireData().sleep.filter(({ endMs }) => endMs >= sinceMs);
  }

  async readRestingHeartRates(sinceMs: number) {
    return this.requireData().heartRates.filter(({ timeMs }) => timeMs >= sinceMs);
  }

  async readWatchWorkouts(sinceMs: number) {
    return this.requireData().watchWorkouts.filter(({ endMs }) => endMs >= sinceMs);
  }

  async saveRecord(record: HealthRecord, version: number) {
    const { records } = this.requireData();
    if (records.some((item) => item.id === record.id && item.version >= version)) return;
    const otherRecords = records.filter(({ id }) => id !== record.id);
    this.updateData({ records: [...otherRecords, { ...record, version }] });
  }

  async deleteRecord(record: HealthRecord) {
    this.updateData({ records: this.requireData().records.filter(({ id }) => id !== record.id) });
  }

  private requireData(): HealthStoreData {
    const data = this.getData();
    if (data.isFailing) throw new Error('The simulated health store has isFailing set.');
    return data;
  }
}
