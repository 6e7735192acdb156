import { getErrorMessage } from '@/api/errors';
import { usePlanQuery } from '@/api/plan';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADIUS } from '@/constants/layout';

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
      {!plan && !error && (
        <SkeletonGroup label="Loading your session" className="gap-3">
          <Skeleton className="h-96" radius={RADIUS.card} />
          <Skeleton className="h-[72px]" radius={RADIUS.card} />
          <Skeleton className="h-[72px]" radius={RADIUS.card} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
