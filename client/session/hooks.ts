import { useRouter } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import type { SessionStore } from './SessionStore';
import type { SessionSummary } from './summary';
import type { ActiveSession, SessionExercise } from './types';

export function useSessionStore(): SessionStore {
  return useAccount().sessionStore;
}

/**
 * Renders again only when the selected value changes, and returns null without a running session.
 * `select` must return a primitive or a part of the session, never a new object.
 */
export function useSessionValue<T>(select: (session: ActiveSession) => T): T | null {
  const store = useSessionStore();
  return useSyncExternalStore(store.subscribe, () => {
    const { session } = store.getState();
    return session && select(session);
  });
}

export function useSessionExercise(exerciseId: string | undefined): SessionExercise | null {
  return useSessionValue(({ exercises }) => exercises.find(({ id }) => id === exerciseId) ?? null);
}

/** The summary of the session that the user has just finished. */
export function useSessionSummary(): SessionSummary | null {
  const store = useSessionStore();
  return useSyncExternalStore(store.subscribe, () => store.getState().summary);
}

export function useActiveSession(): ActiveSession | null {
  return useSessionValue((session) => session);
}

/** `startSession` opens the running session if there is one, and otherwise starts `sessionId`. */
export function useStartSession() {
  const store = useSessionStore();
  const router = useRouter();
  const showError = useErrorToast();
  const [isStarting, setIsStarting] = useState(false);

  function startSession(sessionId: string): void {
    setIsStarting(true);
    store
      .startSession(sessionId)
      .then(() => router.navigate('/session'))
      .catch(showError)
      .finally(() => setIsStarting(false));
  }

  return { startSession, isStarting };
}
