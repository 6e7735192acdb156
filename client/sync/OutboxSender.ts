import type { ApiClient } from '@/api/apiClient';
import type { SyncResult } from '@/api/generated';

import type { OutboxItem, OutboxProblem } from './outboxItem';
import type { OutboxQueue } from './OutboxQueue';
import { RetryingSender } from './RetryingSender';
import { selectBatch, sendBatch, type ItemResult } from './sendBatch';

/** Receives applied items, with `base_revision` set to their new revision. */
export type AppliedItemsHandler = (items: OutboxItem[]) => Promise<void>;

function createProblem({ status, message, revision, field_errors }: SyncResult): OutboxProblem {
  return {
    status: status === 'conflict' ? 'conflict' : 'rejected',
    message: Object.values(field_errors)[0] ?? message ?? 'This change wasn’t accepted.',
    revision,
  };
}

/** Sends the outbox in batches to `POST /sync`. */
export class OutboxSender extends RetryingSender {
  constructor(
    private readonly queue: OutboxQueue,
    private readonly apiClient: ApiClient,
    /** Must resolve before the items leave the queue. */
    private readonly onApplied: AppliedItemsHandler,
  ) {
    super();
  }

  protected async sendWaitingItems(): Promise<void> {
    let batch = selectBatch(this.queue.getState());
    while (batch.length > 0 && !this.isClosed) {
      this.setState({ ...this.getState(), isSending: true });
      const results = await sendBatch(this.apiClient, this.queue.deviceId, batch);
      // The items stay queued for the next sign-in, and the server ignores the repeat.
      if (this.isClosed) return;
      await this.saveResults(results);
      batch = selectBatch(this.queue.getState());
    }
  }

  private async saveResults(results: ItemResult[]): Promise<void> {
    const appliedItems: OutboxItem[] = [];
    for (const { item, result } of results) {
      if (result.status === 'applied') {
        appliedItems.push({ ...item, base_revision: result.revision ?? item.base_revision });
      } else {
        await this.queue.markProblem(item, createProblem(result));
      }
    }
    if (appliedItems.length === 0) return;

    await this.onApplied(appliedItems);
    await this.queue.acknowledge(appliedItems);
  }
}
