import { EMPTY_HEALTH_STORE, SimulatedHealth, type HealthStoreData } from '../SimulatedHealth';

/** The localStorage key of the simulated store. End-to-end tests read and write it. */
const STORAGE_KEY = 'health-store';

class PreviewHealth extends SimulatedHealth {
  getData(): HealthStoreData {
    return { ...EMPTY_HEALTH_STORE, ...JSON.parse(getHealthStoreJson()) };
  }

  updateData(changes: Partial<HealthStoreData>): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...this.getData(), ...changes }));
    // Browsers send this event to the other documents of the origin only.
    window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
  }

  /** The simulated user updates the store and allows everything. */
  async openSettings(): Promise<void> {
    this.updateData({ availability: 'available', access: 'granted' });
  }
}

export const fakeHealth = new PreviewHealth();

export function getHealthStoreJson(): string {
  return localStorage.getItem(STORAGE_KEY) ?? '{}';
}

export function subscribeToHealthStore(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
