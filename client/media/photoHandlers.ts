import type { Clock } from '@/adapters/clock';
import { registerProgressPhoto } from '@/api/progressPhotos';
import type { Account } from '@/auth/account';

import type { PhotoPurpose, QueuedPhoto } from './PhotoQueue';

export interface PhotoContext extends Pick<
  Account,
  'apiClient' | 'cache' | 'outbox' | 'queryClient' | 'storage'
> {
  clock: Clock;
}

/**
 * Runs after a photo's upload, and again after a kill, so it must be idempotent. A refusal by the
 * server marks the photo, and any other rejection retries it.
 */
type PhotoHandler = (context: PhotoContext, photo: QueuedPhoto) => Promise<void>;

export const PHOTO_HANDLERS: Record<PhotoPurpose, PhotoHandler> = {
  progress: registerProgressPhoto,
  meal: async () => {},
};
