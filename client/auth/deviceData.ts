import type { Adapters } from '@/adapters/types';
import { PhotoFiles } from '@/media/PhotoFiles';
import { getDeviceKey } from '@/sync/OutboxStorage';
import { eraseWatchEvents } from '@/watch/deletedAccount';

import { createAccountStorage } from './accountStorage';

/** Removes everything that the device stores for `userId`, whose account must not be open. */
export async function eraseDeviceData(adapters: Adapters, userId: string): Promise<void> {
  const { fileSharing, lockScreen, photos, secureStore } = adapters;
  const storage = createAccountStorage(adapters.storage, userId);

  await new PhotoFiles(storage, photos).deleteFilesExcept([]);
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);
  await secureStore.removeItem(getDeviceKey(userId));
  await fileSharing.deleteDownload();
  await eraseWatchEvents(adapters, userId);

  for (const { id, payload } of await lockScreen.listActions()) {
    if (payload.includes(userId)) await lockScreen.removeAction(id);
  }
}
