import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAccount } from '@/context/AccountContext';
import { useTheme } from '@/context/ThemeContext';

import { useErrorToast } from './useErrorToast';

/**
 * Returns a `refreshControl` that sends the outbox and then calls `refetch`. Its spinner ignores
 * background refetches.
 */
export function usePullToRefresh(refetch: () => Promise<{ error: unknown }>) {
  const { outbox } = useAccount();
  const { colors } = useTheme();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await outbox.flush();
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) showError(error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshData()}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
