import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { parseJson } from '@/utils/parseJson';

export interface StoredValue<Value> {
  /** Resolves to null if the value is absent, corrupt or of another version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

interface StoredValueOptions<Value> {
  key: string;
  /** Increase it when stored values that still match `schema` must no longer be read. */
  version: number;
  schema: z.ZodType<Value>;
}

// Android accepts a row near 2 MB, then fails on every read of it.
export const MAX_VALUE_LENGTH = 1_000_000;

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

export class ValueTooLargeError extends StorageWriteError {
  override name = 'ValueTooLargeError';
}

/** Returns typed access to one key, which holds `{"version": ..., "value": ...}` as JSON. */
export function createStoredValue<Value>(
  storage: Omit<KeyValueStorage, 'getAllKeys'>,
  { key, version, schema }: StoredValueOptions<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const text = await storage.getItem(key);
      if (text === null) return null;
      const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });
      const envelope = envelopeSchema.safeParse(parseJson(text));
      return envelope.success ? (schema.safeParse(envelope.data.value).data ?? null) : null;
    },

    async write(value) {
      const text = JSON.stringify({ version, value });
      if (text.length > MAX_VALUE_LENGTH) {
        throw new ValueTooLargeError(`"${key}" has ${text.length} characters.`);
      }
      try {
        await storage.setItem(key, text);
      } catch (cause) {
        throw new StorageWriteError(`Writing "${key}" failed.`, { cause });
      }
    },

    remove: () => storage.removeItem(key),
  };
}
