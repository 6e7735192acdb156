import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { reportError } from '@/crashReports/reportError';
import { useSessionStore, useSessionValue } from '@/session/hooks';
import { formatSetProgress } from '@/session/setPosition';
import type { ActiveSession } from '@/session/types';

const REST_POLL_INTERVAL_MS = 200;
/** A rest that ended longer ago than this ended while the app was suspended, and gets no signal. */
const MAX_SIGNAL_DELAY_MS = 3000;
export const ABANDONMENT_POLL_INTERVAL_MS = 60_000;

/** Ends the rest at its deadline and closes an abandoned session, whichever screen is open. */
export function SessionMonitor() {
  const store = useSessionStore();
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const sessionId = useSessionValue((session) => session.id);
  const deadlineMs = useSessionValue((session) => session.rest?.deadlineMs);

  useEffect(() => {
    if (!deadlineMs) return;
    const intervalId = setInterval(() => {
      const delayMs = clock.now().getTime() - deadlineMs;
      if (delayMs < 0) return;
      clearInterval(intervalId);
      store.reconcile();
      if (delayMs > MAX_SIGNAL_DELAY_MS) return;
      haptics.play('success');
      AccessibilityInfo.announceForAccessibility('Rest is over');
    }, REST_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, deadlineMs, haptics, store]);

  useEffect(() => {
    if (!sessionId) return;
    function announceClosedSession(session: ActiveSession | null) {
      if (!session) return;
      showToast({
        message: `${session.name} was saved with ${formatSetProgress(session)}`,
        action: { label: 'View', onPress: () => router.push(`/history/${session.id}`) },
      });
    }
    function closeAbandonedSession() {
      store
        .closeAbandonedSession()
        .then(announceClosedSession)
        .catch((error) => reportError('Closing the abandoned session failed', error));
    }
    closeAbandonedSession();
    const intervalId = setInterval(closeAbandonedSession, ABANDONMENT_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', closeAbandonedSession);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [sessionId, showToast, store]);

  return null;
}
