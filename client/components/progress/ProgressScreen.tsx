import { router, useIsFocused, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useProgressQuery } from '@/api/progress';
import { LibraryLink } from '@/components/library/LibraryLink';
import { PhaseCard } from '@/components/phases/PhaseCard';
import { PhotosCard } from '@/components/photos/PhotosCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import {
  Card,
  ErrorState,
  ListGroup,
  ListRow,
  RetryBanner,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  Text,
  type ScreenScrollRef,
} from '@/components/ui';
import { WeighInButton } from '@/components/weighIns/WeighInButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { BodyweightCard } from './BodyweightCard';
import { RecordsCard } from './RecordsCard';
import { RecoveryCard } from './RecoveryCard';
import { StrengthCard } from './StrengthCard';
import { VolumeCard } from './VolumeCard';

const OUTDATED_MESSAGE = 'Your latest logs may be missing here.';

export function ProgressScreen() {
  const { data: progress, error, isFetching, refetch } = useProgressQuery(useIsFocused());
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(refetch);
  const scrollRef = useRef<ScreenScrollRef>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      hasTabBar
      scrollRef={scrollRef}
      refreshControl={refreshControl}
      header={<ScreenHeader title="Progress" actions={<WeighInButton />} />}
    >
      <SyncBanner />
      {progress && (
        <>
          {isOnline && error && (
            <RetryBanner message={OUTDATED_MESSAGE} onRetry={() => void refetch()} />
          )}
          {!isOnline && (
            <Text variant="caption" color="muted" className="px-4 text-center">
              {OUTDATED_MESSAGE}
            </Text>
          )}
          <VolumeCard progress={progress} />
          <BodyweightCard progress={progress} />
          <PhaseCard />
          <StrengthCard progress={progress} />
          <RecoveryCard progress={progress} />
          <PhotosCard />
          <RecordsCard progress={progress} />
        </>
      )}
      {!progress && error && (
        <ErrorState
          message={getErrorMessage(error)}
          retrying={isFetching}
          onRetry={() => void refetch()}
        />
      )}
      {!progress && !error && <ProgressSkeleton />}
      <ListGroup>
        <ListRow
          icon="time-outline"
          title="Workout history"
          subtitle="Every session, walk and run"
          onPress={() => router.push('/history')}
        />
        <LibraryLink />
      </ListGroup>
    </Screen>
  );
}

function ProgressSkeleton() {
  return (
    <SkeletonGroup label="Loading your progress" className="gap-3">
      <Card className="gap-4">
        <Skeleton className="h-5 w-2/5" />
        <View className="flex-row justify-around">
          <Skeleton className="h-60 w-24" radius={48} />
          <Skeleton className="h-60 w-24" radius={48} />
        </View>
        <Skeleton className="h-7 w-4/5" />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-5 w-1/3" />
        <Skeleton className="h-8 w-2/5" />
        <Skeleton className="h-32" />
      </Card>
    </SkeletonGroup>
  );
}
