import type { KeyValueStorage } from '@/adapters/storage';

/** Returns a view of `storage` that reads, writes and lists only the keys under `scope`. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}.`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
