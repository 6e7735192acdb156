import type { LoggedSetResponse, SessionLogData } from '@/api/generated';
import type { OutboxItem } from '@/sync/outboxItem';

const HEADER = { sequence: 1, base_revision: 0, problem: null };

export function createSetItem(set: LoggedSetResponse, { isDeleted = false } = {}): OutboxItem {
  const { id, revision, ...values } = set;
  const data = { ...values, is_deleted: isDeleted };
  return { ...HEADER, entity: 'logged_set', id, base_revision: revision, data };
}

export function createSessionItem(id: string, data: SessionLogData): OutboxItem {
  return { ...HEADER, entity: 'session', id, data };
}
