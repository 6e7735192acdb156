import type { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { reportError } from '@/crashReports/reportError';
import { createScopedStorage } from '@/storage/scopedStorage';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { createId } from '@/utils/createId';

export interface QueueItem {
  id: string;
  sequence: number;
}

// Unsent items are the only copy of their data: a new version must migrate the previous one.
export const QUEUE_VERSION = 1;

/** Stores the items of one queue under the scope `name`, one key for each. */
export class QueueStorage<Item extends QueueItem> {
  private readonly itemStorage: KeyValueStorage;
  private readonly corruptStorage: KeyValueStorage;

  constructor(
    accountStorage: KeyValueStorage,
    name: string,
    private readonly schema: z.ZodType<Item>,
  ) {
    this.itemStorage = createScopedStorage(accountStorage, name);
    this.corruptStorage = createScopedStorage(accountStorage, `corrupt-${name}`);
  }

  /** Returns the stored items in sequence order, and sets unreadable ones aside. */
  async load(): Promise<Item[]> {
    const keys = await this.itemStorage.getAllKeys();
    return (await Promise.all(keys.map((key) => this.loadItem(key))))
      .filter((item) => item !== null)
      .sort((first, second) => first.sequence - second.sequence);
  }

  saveItem(item: Item): Promise<void> {
    return this.getStoredItem(item.id).write(item);
  }

  removeItem(id: string): Promise<void> {
    return this.getStoredItem(id).remove();
  }

  private async loadItem(key: string): Promise<Item | null> {
    const item = await this.getStoredItem(key).read();
    if (item) return item;

    try {
      const text = await this.itemStorage.getItem(key);
      await this.corruptStorage.setItem(`${key}.${createId()}`, text ?? '');
      await this.itemStorage.removeItem(key);
    } catch (error) {
      reportError(`Setting the corrupt queue item "${key}" aside failed`, error);
    }
    return null;
  }

  private getStoredItem(key: string): StoredValue<Item> {
    return createStoredValue(this.itemStorage, {
      key,
      version: QUEUE_VERSION,
      schema: this.schema,
    });
  }
}
