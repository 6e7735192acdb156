import type { OutboxItem } from '@/sync/outboxItem';
import { formatCount } from '@/utils/formatCount';

/** What the user should know before signing out. */
export function describeSignOut(unsyncedCount: number, activeSessionName: string | null): string {
  const warnings: string[] = [];
  if (activeSessionName) {
    warnings.push(`${activeSessionName} is still running. Sign in again to finish it.`);
  }
  if (unsyncedCount > 0) {
    const [verb, subject] = unsyncedCount === 1 ? ['hasn’t', 'It stays'] : ['haven’t', 'They stay'];
    warnings.push(
      `${formatCount(unsyncedCount, 'change')} ${verb} synced yet. ${subject} on this phone until you sign in here again with this account.`,
    );
  }
  return warnings.join('\n\n') || 'Your plan and history are saved to your account.';
}

export function describeSyncStatus(
  items: readonly Pick<OutboxItem, 'problem'>[],
  isOnline: boolean,
): string {
  if (items.some((item) => item.problem)) return 'Needs attention';
  if (items.length > 0) return `${items.length} waiting`;
  return isOnline ? 'Up to date' : 'Offline';
}
