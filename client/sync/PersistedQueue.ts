import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

import type { QueueItem, QueueStorage } from './QueueStorage';

/** Unsent items in sequence order. Every change reaches storage before it reaches the state. */
export abstract class PersistedQueue<Item extends QueueItem> extends Store<readonly Item[]> {
  private readonly tasks = new TaskQueue();
  private isClosed = false;

  constructor(private readonly storage: QueueStorage<Item>) {
    super([]);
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

  findItem(id: string): Item | undefined {
    return this.getState().find((item) => item.id === id);
  }

  remove(id: string): Promise<void> {
    return this.runChange(() => this.removeItems([id]));
  }

  /** Runs `change` after the earlier ones. Only a change may save or remove items. */
  protected runChange(change: () => Promise<void>): Promise<void> {
    return this.tasks.run(async () => {
      if (this.isClosed) throw new Error('The outbox is closed: its account has signed out.');
      await change();
    });
  }

  protected async saveItem(item: Item): Promise<void> {
    await this.storage.saveItem(item);
    const items = [...this.getState().filter(({ id }) => id !== item.id), item];
    this.setState(items.sort((first, second) => first.sequence - second.sequence));
  }

  protected async removeItems(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => this.storage.removeItem(id)));
    this.setState(this.getState().filter((item) => !ids.includes(item.id)));
  }
}
