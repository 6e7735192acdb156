import type { ApiClient } from '@/api/apiClient';
import { isRefusal } from '@/api/errors';
import { syncItems, type SyncResult } from '@/api/generated';

import type { OutboxItem } from './outboxItem';

export interface ItemResult {
  item: OutboxItem;
  result: SyncResult;
}

const MAX_BATCH_SIZE = 500;
// The server accepts 1 MB. A batch that exceeds it through multi-byte text is refused and halved.
export const MAX_BATCH_LENGTH = 750_000;

/** Returns the first items that can be sent in one request. */
export function selectBatch(items: readonly OutboxItem[]): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let length = 0;
  for (const item of items.filter(({ problem }) => !problem).slice(0, MAX_BATCH_SIZE)) {
    length += JSON.stringify(item).length;
    if (length > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}

/** Returns a result for each item, or rejects if the batch should be sent again later. */
export async function sendBatch(
  client: ApiClient,
  deviceId: string,
  batch: OutboxItem[],
): Promise<ItemResult[]> {
  try {
    const items = batch.map(({ problem: _problem, ...item }) => item);
    const { data } = await syncItems({ client, body: { device_id: deviceId, items } });
    return batch.map((item, index) => {
      const result = data.results[index];
      if (!result) throw new Error(`POST /sync returned no result at index ${index}.`);
      return { item, result };
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (batch.length === 1) {
      const { message, fieldErrors } = error;
      return batch.map((item) => ({
        item,
        result: { status: 'rejected', revision: null, message, field_errors: fieldErrors },
      }));
    }
    // The refusal names no item, so halve the batch until the cause is alone.
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await sendBatch(client, deviceId, batch.slice(0, middleIndex))),
      ...(await sendBatch(client, deviceId, batch.slice(middleIndex))),
    ];
  }
}
