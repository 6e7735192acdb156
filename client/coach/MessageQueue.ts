import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { QueueStorage } from '@/sync/QueueStorage';
import { RequestQueue } from '@/sync/RequestQueue';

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
export class MessageQueue extends RequestQueue<QueuedMessage> {
  constructor(accountStorage: KeyValueStorage) {
    super(new QueueStorage(accountStorage, 'message-outbox', queuedMessageSchema));
  }
}
