import type { OutboxItem, OutboxProblem, OutboxWrite } from './outboxItem';
import type { OutboxStorage } from './OutboxStorage';
import { PersistedQueue } from './PersistedQueue';

/** The unsynced writes, at most one for each record. */
export class OutboxQueue extends PersistedQueue<OutboxItem> {
  constructor(private readonly outboxStorage: OutboxStorage) {
    super(outboxStorage);
  }

  get deviceId(): string {
    return this.outboxStorage.deviceId;
  }

  /** Queues `write` last, in place of any earlier write to the same record. */
  enqueue(write: OutboxWrite): Promise<void> {
    return this.runChange(async () => {
      await this.saveItem({
        ...write,
        base_revision: Math.max(write.base_revision, this.findItem(write.id)?.base_revision ?? 0),
        sequence: await this.outboxStorage.reserveSequence(),
        problem: null,
      });
    });
  }

  /**
   * Removes `appliedItems`, whose `base_revision` is their new revision. A newer write that has
   * replaced one of them stays, and is based on that revision.
   */
  acknowledge(appliedItems: readonly OutboxItem[]): Promise<void> {
    return this.runChange(async () => {
      const finishedIds: string[] = [];
      for (const { id, sequence, base_revision } of appliedItems) {
        const item = this.findItem(id);
        if (item?.sequence === sequence) finishedIds.push(id);
        else if (item) await this.saveItem({ ...item, base_revision });
      }
      await this.removeItems(finishedIds);
    });
  }

  /** Marks `sentItem` as needing attention, unless a newer write has replaced it. */
  markProblem(sentItem: OutboxItem, problem: OutboxProblem): Promise<void> {
    return this.runChange(async () => {
      const item = this.findItem(sentItem.id);
      if (item?.sequence === sentItem.sequence) await this.saveItem({ ...item, problem });
    });
  }
}
