import type { Watch, WatchMessage } from '@/adapters/watch';
import type { WatchSnapshot } from '@/watch/protocol';

export class FakeWatch implements Watch {
  snapshot: WatchSnapshot | null = null;
  messages: WatchMessage[] = [];
  task?: () => Promise<void>;

  async sendSnapshot(snapshot: WatchSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async listMessages(): Promise<WatchMessage[]> {
    return this.messages;
  }

  async removeMessage(id: string): Promise<void> {
    this.messages = this.messages.filter((message) => message.id !== id);
  }

  register(task: () => Promise<void>): void {
    this.task = task;
  }

  /** Stores events without running the app, as native code does while the app is closed. */
  storeEvents(...events: { id: string }[]): void {
    const messages = events.map((event) => ({ id: event.id, json: JSON.stringify(event) }));
    this.messages = [...this.messages, ...messages];
  }
}
