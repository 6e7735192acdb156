import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useAccount } from '@/context/AccountContext';
import { useToast } from '@/context/ToastContext';

import type { CardioTimer } from './timer';

export function useCardioTimer(): CardioTimer | null {
  const { cardioStore } = useAccount();
  return useSyncExternalStore(cardioStore.subscribe, cardioStore.getState);
}

/** Runs a write to the phone's storage, and shows its failure in a toast. */
export function useCardioWrite() {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onError: (error) => showToast({ type: 'error', message: getErrorMessage(error) }),
  });
  return { runWrite: mutate, isWriting: isPending };
}
