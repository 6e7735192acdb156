import { EMPTY_HEALTH_STORE, SimulatedHealth, type HealthStoreData } from '@/dev/SimulatedHealth';

export class FakeHealth extends SimulatedHealth {
  private data: HealthStoreData;

  constructor(data: Partial<HealthStoreData> = {}) {
    super();
    this.data = { ...EMPTY_HEALTH_STORE, ...data };
  }

  openSettings = jest.fn(async () => {});

  getData(): HealthStoreData {
    return this.data;
  }

  updateData(changes: Partial<HealthStoreData>): void {
    this.data = { ...this.data, ...changes };
  }
}
