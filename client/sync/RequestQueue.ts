import { PersistedQueue } from './PersistedQueue';
import type { QueueItem } from './QueueStorage';

interface QueuedRequest extends QueueItem {
  refusal: string | null;
}

/** Items that are sent one at a time, in order. A refused item stays, and blocks no other. */
export abstract class RequestQueue<Item extends QueuedRequest> extends PersistedQueue<Item> {
  enqueue(item: Omit<Item, 'sequence' | 'refusal'>): Promise<void> {
    return this.runChange(() => {
      const sequence = (this.getState().at(-1)?.sequence ?? 0) + 1;
      return this.saveItem({ ...item, sequence, refusal: null } as Item);
    });
  }

  findNextWaiting(): Item | undefined {
    return this.getState().find(({ refusal }) => refusal === null);
  }

  /** Does nothing if the user has discarded the item meanwhile. */
  markRefused(id: string, refusal: string): Promise<void> {
    return this.runChange(async () => {
      const item = this.findItem(id);
      if (item) await this.saveItem({ ...item, refusal });
    });
  }
}
