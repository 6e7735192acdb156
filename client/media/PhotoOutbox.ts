import { onlineManager } from '@tanstack/react-query';

import type { Picture } from '@/adapters/camera';
import type { Adapters } from '@/adapters/types';
import { isRefusal } from '@/api/errors';
import { uploadPhoto } from '@/api/media';
import { registerProgressPhoto } from '@/api/progressPhotos';
import type { Account } from '@/auth/account';
import { reportError } from '@/crashReports/reportError';
import { RetryingSender } from '@/sync/RetryingSender';
import { createId } from '@/utils/createId';

import { PhotoFiles } from './PhotoFiles';
import { PhotoQueue, type QueuedPhoto } from './PhotoQueue';

type Dependencies = Pick<Adapters, 'clock' | 'photos'> &
  Pick<Account, 'apiClient' | 'cache' | 'queryClient' | 'storage'>;

const MISSING_FILE_MESSAGE = 'This photo is no longer on your phone. Take it again.';

/** Stores photos on the phone, and uploads them one at a time; see docs/media.md. */
export class PhotoOutbox extends RetryingSender {
  readonly queue: PhotoQueue;
  private readonly files: PhotoFiles;
  private activeRegistration: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {
    super();
    this.queue = new PhotoQueue(dependencies.storage);
    this.files = new PhotoFiles(dependencies.storage, dependencies.photos);
  }

  async open(): Promise<void> {
    await this.queue.open();
    // A kill can leave a file that was not yet queued, or that was already sent.
    await this.files
      .deleteFilesExcept(this.queue.getState().map(({ id }) => id))
      .catch((error) => reportError('Deleting unqueued photo files failed', error));
    this.start();
  }

  /** Stops sending. The queued photos stay until the same user signs in again. */
  async close(): Promise<void> {
    this.stop();
    await this.queue.close();
    await this.dependencies.photos.clearImageCache();
  }

  /** Resolves once the resized photo is in storage, without waiting for the network. */
  async addPhoto(picture: Picture, details: Pick<QueuedPhoto, 'purpose' | 'date'>) {
    const { clock } = this.dependencies;
    const photo = { ...details, id: createId(), taken_at: clock.now().toISOString() };
    await this.files.saveFile(photo.id, picture);
    try {
      await this.queue.enqueue(photo);
    } catch (error) {
      await this.files.deleteFile(photo.id);
      throw error;
    }
    if (onlineManager.isOnline()) void this.flush();
    return photo;
  }

  /** Resolves after any registration in flight, so that the caller can delete its result. */
  async discardPhoto(id: string): Promise<void> {
    await this.removePhoto(id);
    await Promise.allSettled([this.activeRegistration]);
  }

  protected async sendWaitingItems(): Promise<void> {
    let photo = this.queue.findNextWaiting();
    while (photo && !this.isClosed) {
      this.setState({ ...this.getState(), isSending: true });
      try {
        await this.sendPhoto(photo);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        await this.queue.markRefused(photo.id, error.message);
      }
      photo = this.queue.findNextWaiting();
    }
  }

  private async sendPhoto(photo: QueuedPhoto): Promise<void> {
    const { apiClient, photos } = this.dependencies;
    const file = await photos.getFormFile(photo.id);
    if (!file) return this.queue.markRefused(photo.id, MISSING_FILE_MESSAGE);
    await uploadPhoto(apiClient, photo.id, file);
    if (this.isClosed || !this.queue.findItem(photo.id)) return;

    if (photo.purpose === 'progress') {
      this.activeRegistration = registerProgressPhoto(this.dependencies, photo);
      await this.activeRegistration;
    }
    await this.removePhoto(photo.id);
  }

  private async removePhoto(id: string): Promise<void> {
    await this.queue.remove(id);
    await this.files.deleteFile(id);
  }
}
