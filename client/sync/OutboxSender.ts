import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/errors';
import type { SyncResult } from '@/api/generated';
import { Store } from '@/utils/Store';

import type { OutboxItem, OutboxProblem } from './outboxItem';
import type { OutboxQueue } from './OutboxQueue';
import { selectBatch, sendBatch, type ItemResult } from './sendBatch';

export interface SenderState {
  isSending: boolean;
  /** Whether the last attempt failed, so that a retry is scheduled. */
  hasSendFailed: boolean;
}

/** Receives applied items, with `base_revision` set to their new revision. */
export type AppliedItemsHandler = (items: OutboxItem[]) => Promise<void>;

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const retryAfterMs = error instanceof ApiError ? error.retryAfterSeconds * 1000 : 0;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  // Jitter keeps phones from returning all at once after an outage.
  const backoffMs = delayMs * (0.75 + Math.random() * 0.25);
  return Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}

function createProblem({ status, message, revision, field_errors }: SyncResult): OutboxProblem {
  return {
    status: status === 'conflict' ? 'conflict' : 'rejected',
    message: Object.values(field_errors)[0] ?? message ?? 'This change wasn’t accepted.',
    revision,
  };
}

/** Sends the queue, one request at a time, and retries with exponential backoff. */
export class OutboxSender extends Store<SenderState> {
  private activeFlush: Promise<void> | null = null;
  private isAttemptRequested = false;
  private isClosed = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly queue: OutboxQueue,
    private readonly apiClient: ApiClient,
    /** Must resolve before the items leave the queue. */
    private readonly onApplied: AppliedItemsHandler,
  ) {
    super({ isSending: false, hasSendFailed: false });
  }

  /** Sends now, or after the request in flight. Resolves when the attempt ends, even in failure. */
  flush(): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    this.isAttemptRequested = true;
    this.activeFlush ??= this.runRequestedAttempts();
    return this.activeFlush;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private async runRequestedAttempts(): Promise<void> {
    do {
      this.isAttemptRequested = false;
      await this.runAttempt();
    } while (this.isAttemptRequested && !this.isClosed);
    this.activeFlush = null;
  }

  private async runAttempt(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      await this.sendWaitingItems();
      this.failureCount = 0;
    } catch (error) {
      if (this.isClosed) return;
      if (!(error instanceof ApiError)) console.warn('Syncing the outbox failed', error);
      this.failureCount += 1;
      const delayMs = getRetryDelayMs(this.failureCount, error);
      this.retryTimer = setTimeout(() => void this.flush(), delayMs);
    }
    this.setState({ isSending: false, hasSendFailed: this.failureCount > 0 });
  }

  private async sendWaitingItems(): Promise<void> {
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
