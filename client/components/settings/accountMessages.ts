import type { OutboxItem } from '@/sync/outboxItem';
import { formatCount } from '@/utils/formatCount';

/** What the user should know before signing out. */
export function describeSignOut(
  unsyncedCount: number,
  activeSessionName: string | null,
  unsentMessageCount = 0,
): string {
  const warnings: string[] = [];
  if (activeSessionName) {
    warnings.push(`${activeSessionName} is still running. Sign in again to finish it.`);
  }
  const totalCount = unsyncedCount + unsentMessageCount;
  if (totalCount > 0) {
    const counts = [
      unsyncedCount > 0 && formatCount(unsyncedCount, 'change'),
      unsentMessageCount > 0 && `${formatCount(unsentMessageCount, 'message')} to your coach`,
    ];
    const [verb, subject] = totalCount === 1 ? ['hasn’t', 'It stays'] : ['haven’t', 'They stay'];
    warnings.push(
      `${counts.filter(Boolean).join(' and ')} ${verb} synced yet. ${subject} on this phone until you sign in here again with this account.`,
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
