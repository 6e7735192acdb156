import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { getLocalDate } from '@/utils/dates';

// Polling, unlike a timeout set for midnight, also follows a change of clock or time zone.
const POLL_INTERVAL_MS = 15_000;

function subscribeToDateChanges(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The local date as "yyyy-MM-dd". The caller re-renders only when the date changes. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => getLocalDate(clock.now()));
}
