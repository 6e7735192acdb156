import type { Picture } from '@/adapters/camera';
import type { Photos } from '@/adapters/photos';
import type { KeyValueStorage } from '@/adapters/storage';
import { createScopedStorage } from '@/storage/scopedStorage';
import { StorageWriteError } from '@/storage/storedValue';

/** One account's photo files. Each has a storage key that outlives it, so a kill hides none. */
export class PhotoFiles {
  private readonly index: KeyValueStorage;

  constructor(
    accountStorage: KeyValueStorage,
    private readonly photos: Photos,
  ) {
    this.index = createScopedStorage(accountStorage, 'photo-file');
  }

  async saveFile(id: string, picture: Picture): Promise<void> {
    await this.index.setItem(id, '').catch((cause) => {
      throw new StorageWriteError('Indexing a photo file failed.', { cause });
    });
    await this.photos.savePhoto(id, picture);
  }

  async deleteFile(id: string): Promise<void> {
    await this.photos.deletePhoto(id);
    await this.index.removeItem(id);
  }

  async deleteFilesExcept(keptIds: readonly string[]): Promise<void> {
    for (const id of await this.index.getAllKeys()) {
      if (!keptIds.includes(id)) await this.deleteFile(id);
    }
  }
}
