import { Keyboard } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSessionStore } from '@/session/hooks';
import type { LogOptions, LogOutcome } from '@/session/SessionStore';

/** The store's set writes, with haptic feedback and a message when one fails. */
export function useSetWrites() {
  const store = useSessionStore();
  const { haptics } = useServices();
  const showError = useErrorToast();

  function reportFailure(error: unknown) {
    haptics.play('warning');
    showError(error);
  }

  async function logSet(setKey: string, options?: LogOptions): Promise<LogOutcome | 'failed'> {
    Keyboard.dismiss();
    try {
      const outcome = await store.logSet(setKey, options);
      if (outcome === 'logged') haptics.play('impact');
      if (outcome === 'invalid') haptics.play('warning');
      return outcome;
    } catch (error) {
      reportFailure(error);
      return 'failed';
    }
  }

  async function undoSet(loggedSetId: string): Promise<void> {
    try {
      await store.undoSet(loggedSetId);
      haptics.play('selection');
    } catch (error) {
      reportFailure(error);
    }
  }

  return { logSet, undoSet };
}
