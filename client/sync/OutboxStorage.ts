import { z } from 'zod';

import type { SecureStore } from '@/adapters/secureStore';
import type { KeyValueStorage } from '@/adapters/storage';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { createId } from '@/utils/createId';

import { outboxItemSchema, type OutboxItem } from './outboxItem';
import { QUEUE_VERSION, QueueStorage } from './QueueStorage';

const deviceSchema = z.object({ id: z.uuid(), lastSequence: z.int().nonnegative() });

type Device = z.infer<typeof deviceSchema>;

export function getDeviceKey(userId: string): string {
  return `device.${userId}`;
}

/** The stored form of one account's outbox. `OutboxQueue` orders the calls. */
export class OutboxStorage extends QueueStorage<OutboxItem> {
  private readonly storedDevice: StoredValue<Device>;
  private device: Device = { id: createId(), lastSequence: 0 };

  constructor(accountStorage: KeyValueStorage, secureStore: SecureStore, userId: string) {
    super(accountStorage, 'outbox', outboxItemSchema);
    // Backups omit the secure store, so a restored phone cannot reuse a sequence under this id.
    this.storedDevice = createStoredValue(secureStore, {
      key: getDeviceKey(userId),
      version: QUEUE_VERSION,
      schema: deviceSchema,
    });
  }

  get deviceId(): string {
    return this.device.id;
  }

  override async load(): Promise<OutboxItem[]> {
    const items = await super.load();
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

  private async saveLastSequence(lastSequence: number): Promise<void> {
    const device = { ...this.device, lastSequence };
    await this.storedDevice.write(device);
    this.device = device;
  }
}
