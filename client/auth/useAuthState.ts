import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';

import type { AuthState } from './AuthStore';

export function useAuthState(): AuthState {
  const { auth } = useServices();
  return useSyncExternalStore(auth.subscribe, auth.getState);
}
