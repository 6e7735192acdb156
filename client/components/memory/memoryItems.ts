import type { MemoryItemResponse } from '@/api/generated';
import { formatDate } from '@/utils/dates';

/** Uses the date as well as the status, because a cached item can expire while offline. */
export function isAwaitingCheck(item: MemoryItemResponse, today: string): boolean {
  if (item.kind !== 'injury') return false;
  return item.status === 'awaiting_check' || (item.expires_on !== null && item.expires_on <= today);
}

/** "Noted 13 Jan · expires 27 Jan" */
export function describeDates(item: MemoryItemResponse, today: string): string {
  const notedText = `Noted ${formatDate(item.created_at, 'd MMM')}`;
  if (item.expires_on === null) return `${notedText} · no expiry`;
  const status = isAwaitingCheck(item, today) ? 'check-in due' : 'expires';
  return `${notedText} · ${status} ${formatDate(item.expires_on, 'd MMM')}`;
}
