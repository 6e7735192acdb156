import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { updateProfile } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

type Dependencies = Pick<Account, 'apiClient' | 'cache' | 'queryClient' | 'storage'>;

/**
 * A change to `profile.has_voice_cues` that the server has not yet confirmed, or else null. It
 * overrides the profile, so the setting works offline.
 */
export class VoiceSetting extends Store<boolean | null> {
  private readonly storageTasks = new TaskQueue();
  private readonly requestTasks = new TaskQueue();
  private readonly storedValue: StoredValue<boolean | null>;
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly dependencies: Dependencies) {
    super(null);
    this.storedValue = createStoredValue(dependencies.storage, {
      key: 'voice-setting',
      version: 1,
      schema: z.boolean().nullable(),
    });
  }

  async open(): Promise<void> {
    this.setState(await this.storedValue.read());
    this.unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => isActive && void this.sendChange()),
    );
    void this.sendChange();
  }

  close(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Applies at once. Rejects only if storage fails. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    await this.saveState(isEnabled);
    void this.sendChange();
  }

  /** After a failure, the change stays pending until the next reconnect, foreground or launch. */
  private async sendChange(): Promise<void> {
    const { apiClient, cache, queryClient } = this.dependencies;
    try {
      await this.requestTasks.run(async () => {
        const isEnabled = this.getState();
        if (isEnabled === null) return;
        const body = { has_voice_cues: isEnabled };
        const { data } = await updateProfile({ client: apiClient, body });
        queryClient.setQueryData(queryKeys.profile, data);
        await cache.save();
        if (this.getState() === isEnabled) await this.saveState(null);
      });
    } catch (error) {
      const isOffline = error instanceof ApiError && error.isNetworkError;
      if (!isOffline) reportError('Sending has_voice_cues failed', error);
    }
  }

  private saveState(isEnabled: boolean | null): Promise<void> {
    this.setState(isEnabled);
    return this.storageTasks.run(() => this.storedValue.write(this.getState()));
  }
}
