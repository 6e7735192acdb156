import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorState, OfflineBanner, Screen, ScreenHeader } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack } from '@/utils/goBack';

interface QueryScreenProps<Data> {
  title: string;
  subtitle?: string;
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The loading, error and offline states of a screen that shows one cached query. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...headerProps
}: QueryScreenProps<Data>) {
  const { data, error, refetch } = query;
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(refetch);

  function renderContent() {
    if (data !== undefined) return children(data);
    if (!error) return skeleton;
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }

  return (
    <Screen
      refreshControl={refreshControl}
      header={<ScreenHeader {...headerProps} navigation={{ type: 'back', onPress: goBack }} />}
    >
      {!isOnline && data !== undefined && (
        <OfflineBanner message="You’re offline. This is the copy on your phone, and changing it needs a connection." />
      )}
      {renderContent()}
    </Screen>
  );
}
