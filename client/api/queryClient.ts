import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Connectivity } from '@/adapters/connectivity';
import { reportError } from '@/crashReports/reportError';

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

/** Screens show a failed request, and the server logs it. Any other error is a fault in the app. */
function reportFault(description: string, error: Error, meta?: Record<string, unknown>): void {
  if (!(error instanceof ApiError || meta?.isFailureExpected)) reportError(description, error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey, meta }) =>
        reportFault(`The ${queryKey[0]} query failed`, error, meta),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { meta }) =>
        reportFault('A mutation failed', error, meta),
    }),
    // The default network mode pauses while offline, which would leave a screen loading forever.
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
