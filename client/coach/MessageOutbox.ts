import { onlineManager } from '@tanstack/react-query';

import type { Clock } from '@/adapters/clock';
import { getFieldError, isRefusal } from '@/api/errors';
import { sendCoachMessage } from '@/api/generated';
import type { Account } from '@/auth/account';
import { RetryingSender } from '@/sync/RetryingSender';
import { createId } from '@/utils/createId';

import { MessageQueue, type QueuedMessage } from './MessageQueue';
import { addExchange } from './thread';

interface Dependencies extends Pick<
  Account,
  'apiClient' | 'cache' | 'outbox' | 'queryClient' | 'storage'
> {
  clock: Clock;
}

/** Stores the user's messages to the coach, and sends them one at a time; see docs/sync.md. */
export class MessageOutbox extends RetryingSender {
  readonly queue: MessageQueue;

  constructor(private readonly dependencies: Dependencies) {
    super();
    this.queue = new MessageQueue(dependencies.storage);
  }

  async open(): Promise<void> {
    await this.queue.open();
    this.start();
  }

  /** Stops sending. The messages stay in storage until the same user signs in again. */
  close(): Promise<void> {
    this.stop();
    return this.queue.close();
  }

  /**
   * Resolves once the message is in storage, without waiting for the network.
   * `quickReplyMessageId` names the coach's message that offered `body` as a quick reply.
   */
  async addMessage(body: string, quickReplyMessageId: string | null = null): Promise<void> {
    await this.queue.enqueue({
      id: createId(),
      body,
      quick_reply_message_id: quickReplyMessageId,
      created_at: this.dependencies.clock.now().toISOString(),
    });
    if (onlineManager.isOnline()) void this.flush();
  }

  /** Removes an unsent message, and sends those that waited behind it. */
  async discardMessage(id: string): Promise<void> {
    await this.queue.remove(id);
    if (onlineManager.isOnline()) void this.flush();
  }

  protected async sendWaitingItems(): Promise<void> {
    let message = this.queue.findNextWaiting();
    while (message && !this.isClosed) {
      this.setState({ ...this.getState(), isSending: true });
      // The coach answers from logged sets, so those go first.
      await this.dependencies.outbox.flush();
      if (!this.isClosed && this.queue.findItem(message.id)) await this.sendMessage(message);
      message = this.queue.findNextWaiting();
    }
  }

  private async sendMessage(message: QueuedMessage): Promise<void> {
    const { apiClient, cache, queryClient } = this.dependencies;
    const { id, body, quick_reply_message_id } = message;
    try {
      const { data: exchange } = await sendCoachMessage({
        client: apiClient,
        body: { id, body, quick_reply_message_id },
      });
      // The message stays queued for the next sign-in, and the server ignores the repeat.
      if (this.isClosed) return;
      await addExchange(queryClient, exchange);
      await cache.save();
      await this.queue.remove(id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await this.queue.markRefused(id, getFieldError(error, 'body') ?? error.message);
    }
  }
}
