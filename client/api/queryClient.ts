import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Connectivity } from '@/adapters/connectivity';

import { ApiError } from './errors';

/** Tells TanStack Query, and the outbox through it, when the app reconnects or is foregrounded. */
export function connectDeviceEvents(connectivity: Connectivity): void {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 && error instanceof ApiError && error.isTransient && !error.isNetworkError
  );
}

export function createQueryClient(): QueryClient {
  // The default network mode pauses while offline, which would leave a screen loading forever.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: 30_000,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
