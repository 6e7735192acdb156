import type { SyncRequest, SyncResponse, SyncResult } from '@/api/generated';

import type { FakeServer } from './FakeServer';

export function createSyncResult(overrides: Partial<SyncResult> = {}): SyncResult {
  return { status: 'applied', revision: 1, message: null, field_errors: {}, ...overrides };
}

/** A handler for POST /sync that applies every item. */
export function applyAllItems({ items }: SyncRequest): SyncResponse {
  return { results: items.map((item) => createSyncResult({ revision: item.base_revision + 1 })) };
}

/** Returns a handler for POST /sync that gives every item the same result. */
export function answerAllItems(result: Partial<SyncResult>) {
  return ({ items }: SyncRequest): SyncResponse => ({
    results: items.map(() => createSyncResult(result)),
  });
}

export function getSyncBodies(server: FakeServer): SyncRequest[] {
  return server.getRequests<SyncRequest>('POST /sync').map((request) => request.body);
}
