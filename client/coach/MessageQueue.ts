import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { PersistedQueue } from '@/sync/PersistedQueue';
import { QueueStorage } from '@/sync/QueueStorage';

const queuedMessageSchema = z.object({
  id: z.uuid(),
  sequence: z.int().positive(),
  body: z.string(),
  quick_reply_message_id: z.uuid().nullable(),
  created_at: z.iso.datetime(),
  /** Why the server refused the message, written for the user. Such a message is not sent. */
  refusal: z.string().nullable(),
});

export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

/** The user's messages that the server has not yet answered. */
export class MessageQueue extends PersistedQueue<QueuedMessage> {
  constructor(accountStorage: KeyValueStorage) {
    super(new QueueStorage(accountStorage, 'message-outbox', queuedMessageSchema));
  }

  enqueue(message: Omit<QueuedMessage, 'sequence' | 'refusal'>): Promise<void> {
    return this.runChange(() => {
      const sequence = (this.getState().at(-1)?.sequence ?? 0) + 1;
      return this.saveItem({ ...message, sequence, refusal: null });
    });
  }

  findNextWaiting(): QueuedMessage | undefined {
    return this.getState().find(({ refusal }) => refusal === null);
  }

  /** Does nothing if the user has discarded the message meanwhile. */
  markRefused(id: string, refusal: string): Promise<void> {
    return this.runChange(async () => {
      const message = this.findItem(id);
      if (message) await this.saveItem({ ...message, refusal });
    });
  }
}
