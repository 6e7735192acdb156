import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { usePlanQuery } from '@/api/plan';
import {
  Card,
  EmptyState,
  ErrorState,
  RowSkeleton,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';

/** Shown when the session ended elsewhere, or a link opened the screen with none running. */
export function NoSessionScreen({ onClose }: { onClose: () => void }) {
  const { data: plan, error, refetch, isFetching } = usePlanQuery();

  return (
    <Screen
      header={<ScreenHeader title="Session" navigation={{ type: 'close', onPress: onClose }} />}
    >
      {plan && (
        <EmptyState
          icon="barbell-outline"
          title="No session running"
          message="Finished sessions are in History, and your next one is ready on Today."
          action={{ label: 'Go to Today', onPress: onClose }}
        />
      )}
      {!plan && error && (
        <ErrorState
          title="Your session didn’t load"
          message={getErrorMessage(error)}
          retrying={isFetching}
          onRetry={() => void refetch()}
        />
      )}
      {!plan && !error && <SessionSkeleton />}
    </Screen>
  );
}

function SessionSkeleton() {
  return (
    <SkeletonGroup label="Loading your session" className="gap-3">
      <Card className="gap-3">
        <RowSkeleton />
        <Skeleton className="h-11" />
        <View className="flex-row gap-2">
          <Skeleton className="h-14 flex-1" />
          <Skeleton className="h-14 flex-1" />
        </View>
        <Skeleton className="h-[52px]" />
      </Card>
      <Card>
        <RowSkeleton />
      </Card>
      <Card>
        <RowSkeleton />
      </Card>
    </SkeletonGroup>
  );
}
