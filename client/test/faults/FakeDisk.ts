import type { Picture } from '@/adapters/camera';
import type { KeyValueStorage } from '@/adapters/storage';

import { FakePhotos } from '../FakePhotos';

/** A Map that reports its changes to `disk`, and refuses new values while `disk` is full. */
class DiskMap<Value> extends Map<string, Value> {
  constructor(private readonly disk: FakeDisk) {
    super();
  }

  override set(key: string, value: Value): this {
    if (this.disk.remainingWriteCount <= 0) throw new Error('No space left on device');
    this.disk.remainingWriteCount -= 1;
    this.disk.writeCount += 1;
    super.set(key, value);
    this.disk.onChange(`writing ${key}`);
    return this;
  }

  override delete(key: string): boolean {
    const isDeleted = super.delete(key);
    if (isDeleted) this.disk.onChange(`removing ${key}`);
    return isDeleted;
  }
}

function createStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Everything that outlives the app's process: AsyncStorage, the secure store and photo files. */
export class FakeDisk {
  readonly items = new DiskMap<string>(this);
  readonly secureItems = new DiskMap<string>(this);
  readonly photoFiles = new DiskMap<Picture>(this);
  writeCount = 0;
  /** The disk is full at 0. Removals still succeed. */
  remainingWriteCount = Infinity;
  onChange: (description: string) => void = () => {};

  createAdapters() {
    return {
      storage: createStorage(this.items),
      secureStore: createStorage(this.secureItems),
      photos: Object.assign(new FakePhotos(), { files: this.photoFiles }),
    };
  }

  copy(): FakeDisk {
    const disk = new FakeDisk();
    this.items.forEach((value, key) => disk.items.set(key, value));
    this.secureItems.forEach((value, key) => disk.secureItems.set(key, value));
    this.photoFiles.forEach((value, key) => disk.photoFiles.set(key, value));
    return disk;
  }
}
