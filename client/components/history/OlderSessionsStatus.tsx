import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ListSkeleton, RetryBanner } from '@/components/ui';

interface OlderSessionsStatusProps {
  query: UseInfiniteQueryResult<unknown>;
  className?: string;
}

/** The footer of a paged list of sessions, while the next page loads or after it has failed. */
export function OlderSessionsStatus({ query, className }: OlderSessionsStatusProps) {
  if (query.isFetchingNextPage) {
    return <ListSkeleton label="Loading older sessions" rowCount={2} className={className} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className={className}>
      <RetryBanner
        title="Older sessions didn’t load"
        message={getErrorMessage(query.error)}
        onRetry={() => void query.fetchNextPage()}
      />
    </View>
  );
}
