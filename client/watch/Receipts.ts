import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';

import type { WatchSnapshot } from './protocol';

const MAX_STORED_COUNT = 1000;
/** A watch resends an event that is older than these, which makes its receipt the newest. */
const MAX_SENT_COUNT = 100;

const receiptSchema = z.object({ id: z.string(), status: z.enum(['stored', 'rejected']) });

type Receipt = z.infer<typeof receiptSchema>;

/** The outcomes of the latest watch events, oldest first. */
export class Receipts {
  private readonly storedValue: StoredValue<Receipt[]>;
  private receipts: Receipt[] = [];

  constructor(storage: KeyValueStorage) {
    this.storedValue = createStoredValue(storage, {
      key: 'watch-receipts',
      version: 1,
      schema: z.array(receiptSchema),
    });
  }

  async open(): Promise<void> {
    this.receipts = (await this.storedValue.read()) ?? [];
  }

  find(id: string): Receipt | undefined {
    return this.receipts.find((receipt) => receipt.id === id);
  }

  /** Stores `receipt` as the newest. */
  async save(receipt: Receipt): Promise<void> {
    const others = this.receipts.filter(({ id }) => id !== receipt.id);
    const receipts = [...others, receipt].slice(-MAX_STORED_COUNT);
    await this.storedValue.write(receipts);
    this.receipts = receipts;
  }

  listAcknowledgements(): Pick<WatchSnapshot, 'storedEventIds' | 'rejectedEventIds'> {
    const latest = this.receipts.slice(-MAX_SENT_COUNT);
    const listIds = (status: Receipt['status']) =>
      latest.filter((receipt) => receipt.status === status).map(({ id }) => id);
    return { storedEventIds: listIds('stored'), rejectedEventIds: listIds('rejected') };
  }
}
