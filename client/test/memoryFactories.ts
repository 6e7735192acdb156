import type { MemoryChangeResponse, MemoryItemResponse } from '@/api/generated';
import { createId } from '@/utils/createId';

/** Defaults to a knee injury that was reported today. */
export function createMemoryItem(overrides: Partial<MemoryItemResponse> = {}): MemoryItemResponse {
  return {
    id: createId(),
    kind: 'injury',
    status: 'active',
    text: 'Knee pain',
    created_at: '2027-01-13T09:41:00Z',
    expires_on: '2027-01-27',
    body_region: 'knee',
    ...overrides,
  };
}

/** Defaults to the removal of an item that raises no proposal. */
export function createMemoryChange(
  overrides: Partial<MemoryChangeResponse> = {},
): MemoryChangeResponse {
  return { item: null, paused_exercise_ids: [], proposal: null, ...overrides };
}
