import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

import type { OutboxItem, OutboxProblem, OutboxWrite } from './outboxItem';
import type { OutboxStorage } from './OutboxStorage';

/** The unsynced items in sequence order. Every change reaches storage before it reaches the state. */
export class OutboxQueue extends Store<readonly OutboxItem[]> {
  private readonly tasks = new TaskQueue();
  private isClosed = false;

  constructor(private readonly storage: OutboxStorage) {
    super([]);
  }

  get deviceId(): string {
    return this.storage.deviceId;
  }

  async open(): Promise<void> {
    this.setState(await this.storage.load());
  }

  /** Finishes the changes already requested, and rejects later ones. */
  close(): Promise<void> {
    return this.tasks.run(async () => {
      this.isClosed = true;
    });
  }

  findItem(id: string): OutboxItem | undefined {
    return this.getState().find((item) => item.id === id);
  }

  /** Queues `write` last, in place of any earlier write to the same record. */
  enqueue(write: OutboxWrite): Promise<void> {
    return this.runChange(async () => {
      await this.saveItem({
        ...write,
        base_revision: Math.max(write.base_revision, this.findItem(write.id)?.base_revision ?? 0),
        sequence: await this.storage.reserveSequence(),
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

  remove(id: string): Promise<void> {
    return this.runChange(() => this.removeItems([id]));
  }

  private runChange(change: () => Promise<void>): Promise<void> {
    return this.tasks.run(async () => {
      if (this.isClosed) throw new Error('The outbox is closed: its account has signed out.');
      await change();
    });
  }

  private async saveItem(item: OutboxItem): Promise<void> {
    await this.storage.saveItem(item);
    const items = [...this.getState().filter(({ id }) => id !== item.id), item];
    this.setState(items.sort((first, second) => first.sequence - second.sequence));
  }

  private async removeItems(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => this.storage.removeItem(id)));
    this.setState(this.getState().filter((item) => !ids.includes(item.id)));
  }
}
