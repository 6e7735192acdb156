import { formatCount } from '@/utils/formatCount';

export interface UnsyncedCounts {
  trainingChangeCount: number;
  mealCount: number;
  weighInCount: number;
  photoCount: number;
  messageCount: number;
}

export function sumCounts(counts: UnsyncedCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** Returns null if everything is synced. */
export function describeUnsynced(counts: UnsyncedCounts): string | null {
  const parts = [
    counts.trainingChangeCount > 0 && formatCount(counts.trainingChangeCount, 'training change'),
    counts.mealCount > 0 && formatCount(counts.mealCount, 'meal'),
    counts.weighInCount > 0 && formatCount(counts.weighInCount, 'weigh-in'),
    counts.photoCount > 0 && formatCount(counts.photoCount, 'photo'),
    counts.messageCount > 0 && `${formatCount(counts.messageCount, 'message')} to your coach`,
  ].filter(Boolean);
  const lastPart = parts.pop();
  if (!lastPart) return null;
  const list = parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
  return `${list} ${sumCounts(counts) === 1 ? 'hasn’t' : 'haven’t'} synced yet.`;
}

/** What the user should know before signing out. */
export function describeSignOut(counts: UnsyncedCounts, activeSessionName: string | null): string {
  const warnings: string[] = [];
  if (activeSessionName) {
    warnings.push(`${activeSessionName} is still running. Sign in again to finish it.`);
  }
  const unsyncedText = describeUnsynced(counts);
  if (unsyncedText) {
    const subject = sumCounts(counts) === 1 ? 'It stays' : 'They stay';
    warnings.push(
      `${unsyncedText} ${subject} on this phone until you sign in here again with this account.`,
    );
  }
  return warnings.join('\n\n') || 'Your plan and history are saved to your account.';
}

export function describeSyncStatus(status: {
  unsyncedCount: number;
  needsAttention: boolean;
  isOnline: boolean;
}): string {
  if (status.needsAttention) return 'Needs attention';
  if (status.unsyncedCount > 0) return `${status.unsyncedCount} waiting`;
  return status.isOnline ? 'Up to date' : 'Offline';
}
