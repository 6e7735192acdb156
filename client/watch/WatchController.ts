import { focusManager } from '@tanstack/react-query';

import type { Adapters } from '@/adapters/types';
import type { WatchMessage } from '@/adapters/watch';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { reportError } from '@/crashReports/reportError';
import { TaskQueue } from '@/utils/TaskQueue';

import { applyEvent } from './applyEvent';
import { buildToday } from './buildToday';
import { removeDeletedEvents } from './deletedAccount';
import { parseMessage, type ParseResult } from './parseMessage';
import { PROTOCOL_VERSION, type WatchSnapshot } from './protocol';
import { Receipts } from './Receipts';

type Dependencies = Pick<Adapters, 'clock' | 'secureStore' | 'watch'> &
  Pick<Account, 'outbox' | 'queryClient' | 'restPreferences' | 'sessionStore' | 'storage'> & {
    accountId: string;
  };

function getTimeMs(result: ParseResult): number {
  return result.status === 'valid' ? result.event.timeMs : 0;
}

/** Mirrors one account's day on the watch, and stores the watch's events. */
export class WatchController {
  private readonly tasks = new TaskQueue();
  private readonly receipts: Receipts;
  private sentJson: string | undefined;
  private deletedAccountId: string | undefined;
  /** A refresh that has not started. It covers every change until it does. */
  private queuedRefresh: Promise<void> | undefined;
  private isWaitingForPlan = false;
  private unsubscribers: (() => void)[] = [];
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {
    this.receipts = new Receipts(dependencies.storage);
  }

  /** Requires the session store to be open. */
  async open(): Promise<void> {
    const { outbox, queryClient, restPreferences, sessionStore } = this.dependencies;
    await this.receipts.open();
    const refresh = () => void this.refresh();
    this.unsubscribers = [
      sessionStore.subscribe(refresh),
      outbox.subscribe(refresh),
      restPreferences.subscribe(refresh),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        void (this.isWaitingForPlan ? this.receiveMessages() : this.refresh());
      }),
      focusManager.subscribe((isFocused) => {
        if (isFocused) void this.receiveMessages();
      }),
    ];
    await this.receiveMessages();
  }

  /** Resolves once the event being stored, if any, is stored. */
  close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    return this.tasks.run(() => Promise.resolve());
  }

  /** Stores the waiting events, oldest first, and then acknowledges them. Never rejects. */
  async receiveMessages(): Promise<void> {
    const { accountId, queryClient, watch } = this.dependencies;
    await this.runTask('Listing the watch events', async () => {
      this.deletedAccountId = await removeDeletedEvents(this.dependencies, accountId);
      // Without these, a set could not be matched with one that the phone has logged.
      const requiredKeys = [queryKeys.plan, queryKeys.exercises];
      this.isWaitingForPlan = requiredKeys.some((key) => !queryClient.getQueryData(key));
      if (this.isWaitingForPlan) return;

      const entries = (await watch.listMessages())
        .map((message) => ({ message, result: parseMessage(message, accountId) }))
        .sort((first, second) => getTimeMs(first.result) - getTimeMs(second.result));
      for (const { message, result } of entries) {
        if (this.isClosed) return;
        await this.receiveMessage(message, result).catch((error) =>
          reportError('Storing a watch event failed', error),
        );
      }
    });
    // A watch that was paired after the last snapshot has never received it.
    this.sentJson = undefined;
    await this.refresh();
  }

  /** Sends the snapshot if it has changed. Never rejects. */
  refresh(): Promise<void> {
    this.queuedRefresh ??= this.runTask('Updating the watch', async () => {
      this.queuedRefresh = undefined;
      if (this.isClosed) return;
      await this.sendSnapshot({
        version: PROTOCOL_VERSION,
        accountId: this.dependencies.accountId,
        today: buildToday(this.dependencies, this.dependencies.clock.now()),
        ...this.receipts.listAcknowledgements(),
        deletedAccountId: this.deletedAccountId,
      });
    });
    return this.queuedRefresh;
  }

  /** The record is stored before its receipt, and the receipt before the message is removed. */
  private async receiveMessage({ id, json }: WatchMessage, result: ParseResult): Promise<void> {
    if (result.status === 'deferred') return;
    const { sessionStore, storage, watch } = this.dependencies;
    const earlierReceipt = this.receipts.find(id);

    if (earlierReceipt) {
      await this.receipts.save(earlierReceipt);
    } else if (result.status === 'valid') {
      await applyEvent(result.event, this.dependencies);
      await sessionStore.waitForStorage();
      await this.receipts.save({ id, status: 'stored' });
    } else {
      reportError('Parsing a watch event failed', result.error);
      await storage.setItem(`corrupt-watch-event.${id}`, json);
      await this.receipts.save({ id, status: 'rejected' });
    }
    await watch.removeMessage(id);
  }

  private async sendSnapshot(snapshot: WatchSnapshot): Promise<void> {
    const json = JSON.stringify(snapshot);
    if (json === this.sentJson) return;
    await this.dependencies.watch.sendSnapshot(snapshot);
    this.sentJson = json;
  }

  private runTask(description: string, task: () => Promise<void>): Promise<void> {
    return this.tasks.run(task).catch((error) => reportError(`${description} failed`, error));
  }
}
