import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import type { CardioTimer } from './timer';

export function useCardioTimer(): CardioTimer | null {
  const { cardioStore } = useAccount();
  return useSyncExternalStore(cardioStore.subscribe, cardioStore.getState);
}

/** Runs a write to the phone's storage, and shows its failure in a toast. */
export function useCardioWrite() {
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onError: showError,
  });
  return { runWrite: mutate, isWriting: isPending };
}
