import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';

import type { OutboxState } from './Outbox';
import type { OutboxItem } from './outboxItem';

export function useOutboxState(): OutboxState {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribe, outbox.getState);
}

/** Re-renders when the items change, but not when a request starts or ends. */
export function useOutboxItems(): readonly OutboxItem[] {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getState().items);
}
