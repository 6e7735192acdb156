import type { KeyValueStorage } from '@/adapters/storage';
import { createScopedStorage } from '@/storage/scopedStorage';

const ACCOUNT_SCOPE = 'account';

/** Returns a view of `storage` that holds only the keys of `userId`. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return createScopedStorage(storage, `${ACCOUNT_SCOPE}.${userId}`);
}

export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await createScopedStorage(storage, ACCOUNT_SCOPE).getAllKeys();
  return [...new Set(keys.map((key) => key.slice(0, key.indexOf('.'))))];
}
