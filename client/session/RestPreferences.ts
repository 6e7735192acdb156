import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

export const MIN_REST_SECONDS = 15;
export const MAX_REST_SECONDS = 600;

export type RestSecondsByExercise = Partial<Record<string, number>>;

/** The user's own rest after a working set, by exercise id. It is kept on this device only. */
export class RestPreferences extends Store<RestSecondsByExercise> {
  private readonly storageTasks = new TaskQueue();
  private readonly storedValue: StoredValue<RestSecondsByExercise>;

  constructor(storage: KeyValueStorage) {
    super({});
    this.storedValue = createStoredValue<RestSecondsByExercise>(storage, {
      key: 'rest-preferences',
      version: 1,
      schema: z.record(z.string(), z.int().min(MIN_REST_SECONDS).max(MAX_REST_SECONDS)),
    });
  }

  async open(): Promise<void> {
    this.setState((await this.storedValue.read()) ?? {});
  }

  /** Undefined restores the plan's default. The change applies at once, even if storing fails. */
  setRestSeconds(exerciseId: string, seconds: number | undefined): Promise<void> {
    this.setState({ ...this.getState(), [exerciseId]: seconds });
    return this.storageTasks.run(() => this.storedValue.write(this.getState()));
  }
}
