import { focusManager } from '@tanstack/react-query';

import type { Adapters } from '@/adapters/types';
import type { ProfileResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { reportError } from '@/crashReports/reportError';
import { getRemainingSeconds } from '@/session/rest';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { TaskQueue } from '@/utils/TaskQueue';

import { alertSchema, buildAlert, type SetAlert } from './alert';
import { applyAction } from './applyAction';
import { buildContent, type LockScreenContent } from './content';

const REST_POLL_INTERVAL_MS = 500;

type Dependencies = Pick<Adapters, 'clock' | 'lockScreen' | 'notifications'> &
  Pick<Account, 'queryClient' | 'sessionStore' | 'storage'> & { accountId: string };

/** Mirrors one account's session on the lock screen, and applies the buttons pressed there. */
export class LockScreenController {
  private readonly tasks = new TaskQueue();
  /** Stored, so that a restart neither repeats an alert nor removes a delivered one. */
  private readonly storedAlert: StoredValue<SetAlert>;
  /** Covers an action that was applied, but that the native queue then failed to remove. */
  private readonly appliedActionIds = new Set<string>();
  /** What the system holds. Undefined while that is unknown. */
  private alert: SetAlert | null | undefined;
  private contentKey: string | undefined;
  private unsubscribers: (() => void)[] = [];
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {
    this.storedAlert = createStoredValue(dependencies.storage, {
      key: 'rest-alert',
      version: 1,
      schema: alertSchema,
    });
  }

  /** Requires the session store to be open. */
  async open(): Promise<void> {
    const { queryClient, sessionStore } = this.dependencies;
    this.alert = (await this.storedAlert.read()) ?? undefined;
    this.unsubscribers = [
      sessionStore.subscribe(() => void this.refresh()),
      // The weight unit and the notification permission are both queries.
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') void this.refresh();
      }),
      // The user may have dismissed the surface, and iOS starts one only in the foreground.
      focusManager.subscribe((isFocused) => {
        if (!isFocused) return;
        this.contentKey = undefined;
        void this.applyActions();
      }),
    ];
    await this.applyActions();
  }

  /** Clears the lock screen. Never rejects. */
  close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    return this.runTask('Clearing the lock screen', async () => {
      await this.showContent(null, false);
      await this.setAlert(null);
    });
  }

  /** Applies the stored presses, oldest first. One that fails stays stored. Never rejects. */
  async applyActions(): Promise<void> {
    const { accountId, clock, lockScreen, sessionStore } = this.dependencies;
    await this.runTask('Applying a lock-screen action', async () => {
      if (this.isClosed) return;
      for (const action of await lockScreen.listActions()) {
        // iOS removes a notification when one of its buttons is pressed.
        this.alert = undefined;
        if (!this.appliedActionIds.has(action.id)) {
          await applyAction(action, { accountId, sessionStore, now: clock.now() });
          await sessionStore.waitForStorage();
          this.appliedActionIds.add(action.id);
        }
        await lockScreen.removeAction(action.id);
      }
    });
    await this.refresh();
  }

  /** Brings the lock screen and the alert up to date. Never rejects. */
  refresh(): Promise<void> {
    return this.runTask('Updating the lock screen', async () => {
      if (this.isClosed) return;
      const { accountId, clock, notifications, queryClient, sessionStore } = this.dependencies;
      const isPermitted = (await notifications.getPermission()) === 'granted';
      const profile = queryClient.getQueryData<ProfileResponse | null>(queryKeys.profile);
      const unit = profile?.weight_unit ?? 'kg';
      const now = clock.now();
      const content = buildContent(sessionStore.getState().session, { accountId, unit, now });

      await this.setAlert(
        content && isPermitted ? buildAlert(content, this.alert ?? null, now) : null,
      );
      await this.showContent(content, isPermitted);
    });
  }

  /** Ends the rest at its deadline, which otherwise takes a mounted `SessionMonitor`. */
  async waitForRestEnd(): Promise<void> {
    const { clock, sessionStore } = this.dependencies;
    while (!this.isClosed) {
      const rest = sessionStore.getState().session?.rest;
      if (!rest) break;
      if (getRemainingSeconds(rest, clock.now()) === 0) sessionStore.reconcile();
      await new Promise((resolve) => setTimeout(resolve, REST_POLL_INTERVAL_MS));
    }
    await this.refresh();
  }

  private async showContent(
    content: LockScreenContent | null,
    isPermitted: boolean,
  ): Promise<void> {
    const { lockScreen } = this.dependencies;
    // Android drops a notification that is posted without the permission, so a grant redraws it.
    const contentKey = JSON.stringify(content && [content, isPermitted]);
    if (contentKey === this.contentKey) return;
    await (content ? lockScreen.show(content) : lockScreen.clear());
    this.contentKey = contentKey;
  }

  private async setAlert(alert: SetAlert | null): Promise<void> {
    if (JSON.stringify(alert) === JSON.stringify(this.alert)) return;
    await this.dependencies.lockScreen.setAlert(alert);
    this.alert = alert;
    await (alert?.timeMs ? this.storedAlert.write(alert) : this.storedAlert.remove());
  }

  private runTask(description: string, task: () => Promise<void>): Promise<void> {
    return this.tasks.run(task).catch((error) => reportError(`${description} failed`, error));
  }
}
