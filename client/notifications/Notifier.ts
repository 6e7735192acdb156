import { z } from 'zod';

import type { Adapters } from '@/adapters/types';
import type { MessagePageResponse, MessageResponse, StreakResponse } from '@/api/generated';
import { getMergedMeals } from '@/api/meals';
import { getMergedPlan } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import { getMergedWeighIns } from '@/api/weighIns';
import type { Account } from '@/auth/account';
import { listUnreadMessages } from '@/coach/thread';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { TaskQueue } from '@/utils/TaskQueue';

import { createStreakReminder, STREAK_REMINDER_ID } from './streakReminder';

type Dependencies = Pick<Adapters, 'clock' | 'notifications'> &
  Pick<Account, 'outbox' | 'queryClient' | 'storage'>;

/** The streak prompt has none of its own, because the scheduled reminder already says the same. */
function needsNotification({ kind, is_streak_prompt }: MessageResponse): boolean {
  return kind === 'proactive' && !is_streak_prompt;
}

/** Raises one account's coach notifications and keeps its streak reminder scheduled. */
export class Notifier {
  private readonly tasks = new TaskQueue();
  private readonly notifiedIds: StoredValue<string[]>;
  /** The JSON of the reminder last given to the system. */
  private scheduledReminder?: string;
  private unsubscribers: (() => void)[] = [];
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {
    this.notifiedIds = createStoredValue(dependencies.storage, {
      key: 'notified-messages',
      version: 1,
      schema: z.array(z.string()),
    });
  }

  /** Updates the reminder whenever a log, the streak or the permission may have changed. */
  open(): void {
    const { outbox, queryClient } = this.dependencies;
    const updateReminder = () => {
      this.updateStreakReminder().catch((error) =>
        reportError('Updating the streak reminder failed', error),
      );
    };
    this.unsubscribers = [
      outbox.subscribe(updateReminder),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') updateReminder();
      }),
    ];
  }

  /** Removes every notification, so that none reaches the phone's next user. Never rejects. */
  close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    return this.tasks
      .run(() => this.dependencies.notifications.cancelAll())
      .catch((error) => reportError('Cancelling the notifications failed', error));
  }

  /** Raises a notification for each unread proactive message of `page` that has had none. */
  notifyNewMessages(page: MessagePageResponse): Promise<void> {
    return this.runIfPermitted(async () => {
      const notifiedIds = (await this.notifiedIds.read()) ?? [];
      const newMessages = listUnreadMessages(page).filter(
        (message) => needsNotification(message) && !notifiedIds.includes(message.id),
      );
      if (newMessages.length === 0) return;

      // Stored first, so that a kill can lose a notification but never repeat one.
      await this.notifiedIds.write([
        ...notifiedIds.filter((id) => page.messages.some((message) => message.id === id)),
        ...newMessages.map(({ id }) => id),
      ]);
      for (const { id, body } of newMessages.reverse()) {
        await this.dependencies.notifications.schedule({
          id,
          channel: 'coach',
          title: 'Your coach',
          body,
          route: '/coach',
        });
      }
    });
  }

  /** Removes the delivered notifications of messages that the user has now seen in the app. */
  dismissMessageNotifications(): Promise<void> {
    return this.runIfPermitted(async () => {
      for (const id of (await this.notifiedIds.read()) ?? []) {
        await this.dependencies.notifications.cancel(id);
      }
    });
  }

  updateStreakReminder(): Promise<void> {
    return this.runIfPermitted(async () => {
      const { clock, notifications, queryClient } = this.dependencies;
      const streak = queryClient.getQueryData<StreakResponse>(queryKeys.streak);
      if (!streak) return;

      const reminder = createStreakReminder(streak, {
        plan: getMergedPlan(this.dependencies),
        meals: getMergedMeals(this.dependencies),
        weighIns: getMergedWeighIns(this.dependencies),
      });
      // Once its time has passed, the delivered reminder stays until a log replaces it.
      if (reminder && reminder.date <= clock.now()) return;
      if (JSON.stringify(reminder) === this.scheduledReminder) return;

      await notifications.cancel(STREAK_REMINDER_ID);
      if (reminder) await notifications.schedule(reminder);
      this.scheduledReminder = JSON.stringify(reminder);
    });
  }

  private runIfPermitted(task: () => Promise<void>): Promise<void> {
    return this.tasks.run(async () => {
      const permission = await this.dependencies.notifications.getPermission();
      if (permission === 'granted' && !this.isClosed) await task();
    });
  }
}
