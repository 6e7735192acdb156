import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { SenderState } from '@/sync/RetryingSender';

import type { QueuedMessage } from './MessageQueue';

/** Oldest first. */
export function useQueuedMessages(): readonly QueuedMessage[] {
  const { queue } = useAccount().messageOutbox;
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

export function useMessageSenderState(): SenderState {
  const { messageOutbox } = useAccount();
  return useSyncExternalStore(messageOutbox.subscribe, messageOutbox.getState);
}

export function useDraftText(): string {
  const { messageDraft } = useAccount();
  return useSyncExternalStore(messageDraft.subscribe, messageDraft.getState);
}
