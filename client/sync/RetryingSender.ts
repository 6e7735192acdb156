import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { reportError } from '@/crashReports/reportError';
import { getBackoffDelayMs } from '@/utils/backoff';
import { Store } from '@/utils/Store';

export interface SenderState {
  isSending: boolean;
  /** Whether the last attempt failed, so that a retry is scheduled. */
  hasSendFailed: boolean;
}

const MAX_RETRY_AFTER_MS = 3_600_000;

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const retryAfterMs = error instanceof ApiError ? error.retryAfterSeconds * 1000 : 0;
  return Math.max(getBackoffDelayMs(failureCount), Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}

/** Runs one attempt to send a queue at a time, and retries with exponential backoff. */
export abstract class RetryingSender extends Store<SenderState> {
  protected isClosed = false;
  private activeFlush: Promise<void> | null = null;
  private isAttemptRequested = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unsubscribers: (() => void)[] = [];

  constructor() {
    super({ isSending: false, hasSendFailed: false });
  }

  /** Sends now, and whenever the app reconnects or enters the foreground. */
  start(): void {
    const flushIfActive = (isActive: boolean) => {
      if (isActive) void this.flush();
    };
    this.unsubscribers = [
      onlineManager.subscribe(flushIfActive),
      focusManager.subscribe(flushIfActive),
    ];
    void this.flush();
  }

  stop(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Sends now, or after the request in flight. Resolves when the attempt ends, even in failure. */
  flush(): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    this.isAttemptRequested = true;
    this.activeFlush ??= this.runRequestedAttempts();
    return this.activeFlush;
  }

  /** Rejects if the remaining items should be sent again later. */
  protected abstract sendWaitingItems(): Promise<void>;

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
      if (!(error instanceof ApiError)) reportError('Sending queued items failed', error);
      this.failureCount += 1;
      const delayMs = getRetryDelayMs(this.failureCount, error);
      this.retryTimer = setTimeout(() => void this.flush(), delayMs);
    }
    this.setState({ isSending: false, hasSendFailed: this.failureCount > 0 });
  }
}
