import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { QueueStorage } from '@/sync/QueueStorage';
import { RequestQueue } from '@/sync/RequestQueue';

const queuedPhotoSchema = z.object({
  /** Also the photo's storage key. */
  id: z.uuid(),
  sequence: z.int().positive(),
  purpose: z.enum(['progress', 'meal']),
  date: z.iso.date(),
  taken_at: z.iso.datetime(),
  /** Why the photo cannot be sent, written for the user. Such a photo is not retried. */
  refusal: z.string().nullable(),
});

export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;
export type PhotoPurpose = QueuedPhoto['purpose'];

/** The photos that the server has not yet stored and processed. */
export class PhotoQueue extends RequestQueue<QueuedPhoto> {
  constructor(accountStorage: KeyValueStorage) {
    super(new QueueStorage(accountStorage, 'photo-outbox', queuedPhotoSchema));
  }
}
