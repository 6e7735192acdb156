import { focusManager, onlineManager } from '@tanstack/react-query';

import type { HealthPermission } from '@/adapters/health';
import { ApiError } from '@/api/errors';
import { getHistoryQueryOptions } from '@/api/history';
import { getWeighInsQueryOptions } from '@/api/weighIns';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

import { exportRecords } from './exportRecords';
import { importWeights } from './importWeights';
import { getLoggedRecords } from './loggedRecords';
import { runAllTasks, type SyncDependencies, type SyncRun } from './syncRun';
import { INITIAL_SYNC_STATE, syncStateSchema, type SyncState } from './syncState';
import { uploadHealthDays } from './uploadHealthDays';

export interface HealthSyncState {
  stored: SyncState;
  /** Null until this launch's first sync has read them. */
  permissions: readonly HealthPermission[] | null;
  isSyncing: boolean;
  /** Why the last sync did not finish. */
  failure: 'offline' | 'error' | null;
}

/** One account's sync with this phone's health store; see docs/health.md. */
export class HealthSync extends Store<HealthSyncState> {
  private readonly syncTasks = new TaskQueue();
  private readonly storageTasks = new TaskQueue();
  private readonly storedValue: StoredValue<SyncState>;
  private unsubscribers: (() => void)[] = [];
  private isClosed = false;
  private loggedRecordsJson = '';

  constructor(private readonly dependencies: SyncDependencies) {
    super({ stored: INITIAL_SYNC_STATE, permissions: null, isSyncing: false, failure: null });
    this.storedValue = createStoredValue(dependencies.storage, {
      key: 'health-sync',
      version: 1,
      schema: syncStateSchema,
    });
  }

  async open(): Promise<void> {
    const { outbox, queryClient } = this.dependencies;
    this.updateState({ stored: (await this.storedValue.read()) ?? INITIAL_SYNC_STATE });
    this.unsubscribers = [
      focusManager.subscribe((isFocused) => isFocused && void this.sync()),
      onlineManager.subscribe((isOnline) => isOnline && void this.sync()),
      outbox.subscribe(() => this.syncIfLogChanged()),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') this.syncIfLogChanged();
      }),
    ];
    void this.sync();
  }

  /** Resolves when no write to storage is in progress. A running sync stops at its next one. */
  close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    return this.storageTasks.run(async () => {});
  }

  /** Requests access and, if any is granted, starts a sync. The store must be available. */
  async enable(): Promise<void> {
    const { clock, health } = this.dependencies;
    await health.requestPermissions();
    const permissions = await health.getPermissions();
    this.updateState({ permissions, failure: null });
    if (permissions.length === 0) return this.saveState({ status: 'denied' });

    // HealthKit's anchor may have passed samples that were hidden while access was denied.
    await this.saveState({ status: 'on', enabledAtMs: clock.now().getTime(), weightCursor: null });
    void this.sync();
  }

  /** Keeps what has been read and written. */
  disable(): Promise<void> {
    return this.saveState({ status: 'off' });
  }

  /** Does nothing while sync is off. Never rejects. */
  async sync(): Promise<void> {
    if (!this.isActive) return;
    const { queryClient } = this.dependencies;
    // Another device may have changed the log. The store is synced first, as it needs no network.
    await this.enqueueRun();
    if (!this.isActive) return;
    await Promise.all([
      queryClient.prefetchInfiniteQuery({
        ...getHistoryQueryOptions(this.dependencies),
        retry: false,
      }),
      queryClient.prefetchQuery({ ...getWeighInsQueryOptions(this.dependencies), retry: false }),
    ]);
    // Waits for the run that a change in those responses has started.
    await this.syncTasks.run(async () => {});
  }

  private get isActive(): boolean {
    return !this.isClosed && this.getState().stored.status === 'on';
  }

  private syncIfLogChanged(): void {
    if (this.isActive && this.serializeLog() !== this.loggedRecordsJson) void this.enqueueRun();
  }

  private serializeLog(): string {
    return JSON.stringify(getLoggedRecords(this.dependencies).records);
  }

  private enqueueRun(): Promise<void> {
    this.loggedRecordsJson = this.serializeLog();
    return this.syncTasks.run(async () => {
      if (!this.isActive) return;
      this.updateState({ isSyncing: true });
      try {
        await this.runSteps();
        this.updateState({ isSyncing: false, failure: null });
      } catch (error) {
        const isOffline = error instanceof ApiError && error.isNetworkError;
        if (!isOffline && this.isActive) reportError('Health sync failed', error);
        this.updateState({ isSyncing: false, failure: isOffline ? 'offline' : 'error' });
      }
    });
  }

  private async runSteps(): Promise<void> {
    const { clock, health } = this.dependencies;
    // Neither means that access is revoked: the store may be updating, or the phone locked.
    if ((await health.getAvailability()) !== 'available' || !(await health.isReadable())) return;

    const permissions = await health.getPermissions();
    this.updateState({ permissions });
    const run: SyncRun = {
      ...this.dependencies,
      permissions,
      getState: () => this.getState().stored,
      saveState: async (changes) => {
        if (!this.isActive) throw new Error('Health sync was turned off or closed during a run.');
        await this.saveState(changes);
      },
    };
    if (permissions.length === 0) return run.saveState({ status: 'revoked' });

    await runAllTasks(
      [importWeights, exportRecords, uploadHealthDays].map((step) => () => step(run)),
    );
    await run.saveState({ syncedAtMs: clock.now().getTime() });
  }

  private saveState(changes: Partial<SyncState>): Promise<void> {
    return this.storageTasks.run(async () => {
      if (this.isClosed) return;
      const stored = { ...this.getState().stored, ...changes };
      await this.storedValue.write(stored);
      this.updateState({ stored });
    });
  }

  private updateState(changes: Partial<HealthSyncState>): void {
    this.setState({ ...this.getState(), ...changes });
  }
}
