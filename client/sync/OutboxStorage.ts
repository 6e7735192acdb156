import { z } from 'zod';

import type { SecureStore } from '@/adapters/secureStore';
import type { KeyValueStorage } from '@/adapters/storage';
import { createScopedStorage } from '@/storage/scopedStorage';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { createId } from '@/utils/createId';

import { outboxItemSchema, type OutboxItem } from './outboxItem';

// Unsent items are the only copy of their data: a new version must migrate the previous one.
const OUTBOX_VERSION = 1;

const deviceSchema = z.object({ id: z.uuid(), lastSequence: z.int().nonnegative() });

type Device = z.infer<typeof deviceSchema>;

/** The stored form of one account's outbox. `OutboxQueue` orders the calls. */
export class OutboxStorage {
  private readonly itemStorage: KeyValueStorage;
  private readonly corruptStorage: KeyValueStorage;
  private readonly storedDevice: StoredValue<Device>;
  private device: Device = { id: createId(), lastSequence: 0 };

  constructor(accountStorage: KeyValueStorage, secureStore: SecureStore, userId: string) {
    this.itemStorage = createScopedStorage(accountStorage, 'outbox');
    this.corruptStorage = createScopedStorage(accountStorage, 'corrupt-outbox');
    // Backups omit the secure store, so a restored phone cannot reuse a sequence under this id.
    this.storedDevice = createStoredValue(secureStore, {
      key: `device.${userId}`,
      version: OUTBOX_VERSION,
      schema: deviceSchema,
    });
  }

  get deviceId(): string {
    return this.device.id;
  }

  /** Returns the stored items in sequence order, and sets unreadable ones aside. */
  async load(): Promise<OutboxItem[]> {
    const keys = await this.itemStorage.getAllKeys();
    const items = (await Promise.all(keys.map((key) => this.loadItem(key))))
      .filter((item) => item !== null)
      .sort((first, second) => first.sequence - second.sequence);

    const device = await this.storedDevice.read();
    if (device) this.device = device;
    const lastSequence = items.at(-1)?.sequence ?? 0;
    if (lastSequence > this.device.lastSequence) await this.saveLastSequence(lastSequence);
    return items;
  }

  /** Stores the sequence before returning it, so a kill can skip a number but never repeat one. */
  async reserveSequence(): Promise<number> {
    await this.saveLastSequence(this.device.lastSequence + 1);
    return this.device.lastSequence;
  }

  saveItem(item: OutboxItem): Promise<void> {
    return this.getStoredItem(item.id).write(item);
  }

  removeItem(id: string): Promise<void> {
    return this.getStoredItem(id).remove();
  }

  private async saveLastSequence(lastSequence: number): Promise<void> {
    const device = { ...this.device, lastSequence };
    await this.storedDevice.write(device);
    this.device = device;
  }

  private async loadItem(key: string): Promise<OutboxItem | null> {
    const item = await this.getStoredItem(key).read();
    if (item) return item;

    try {
      const text = await this.itemStorage.getItem(key);
      await this.corruptStorage.setItem(`${key}.${createId()}`, text ?? '');
      await this.itemStorage.removeItem(key);
    } catch (error) {
      console.warn(`Setting the corrupt outbox item "${key}" aside failed`, error);
    }
    return null;
  }

  private getStoredItem(key: string): StoredValue<OutboxItem> {
    return createStoredValue(this.itemStorage, {
      key,
      version: OUTBOX_VERSION,
      schema: outboxItemSchema,
    });
  }
}
