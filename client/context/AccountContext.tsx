import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useState, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import type { Account } from '@/auth/account';
import { useAuthState } from '@/auth/useAuthState';

const AccountContext = createContext<Account | null>(null);

/** Remounts `children` when the account changes, so that no screen keeps another user's state. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const authState = useAuthState();
  const [signedOutQueryClient] = useState(createQueryClient);
  const account = authState.status === 'signedIn' ? authState.account : null;

  return (
    <AccountContext key={account?.user.id} value={account}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called inside a signed-in route.');
  return account;
}
