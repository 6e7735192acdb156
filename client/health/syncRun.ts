import { startOfDay, subDays } from 'date-fns';

import type { HealthPermission } from '@/adapters/health';
import type { Adapters } from '@/adapters/types';
import type { Account } from '@/auth/account';

import type { SyncState } from './syncState';

/** Health Connect refuses reads from more than 30 days before access was granted. */
const HISTORY_DAY_COUNT = 29;

export type SyncDependencies = Pick<Adapters, 'clock' | 'health'> &
  Pick<Account, 'apiClient' | 'outbox' | 'queryClient' | 'storage'>;

/** What each step of one sync works with. */
export interface SyncRun extends SyncDependencies {
  permissions: readonly HealthPermission[];
  getState(): SyncState;
  /** Resolves once `changes` are in storage. Rejects if sync has been turned off or closed. */
  saveState(changes: Partial<SyncState>): Promise<void>;
}

export function getHistoryStart(timeMs: number): Date {
  return startOfDay(subDays(timeMs, HISTORY_DAY_COUNT));
}

/** Runs every task in order, even after one fails, and then rejects with the first error. */
export async function runAllTasks(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const task of tasks) await task().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
