import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { OnboardingRequest, SessionContent } from '@/api/generated';
import { useWeekPreviewQuery } from '@/api/onboarding';
import { StatTile } from '@/components/exercises/StatTile';
import { Banner, Card, RetryBanner, Skeleton, SkeletonGroup } from '@/components/ui';
import { countPlannedWorkingSets } from '@/utils/totals';

import { SessionPreviewCard } from './SessionPreviewCard';

export function WeekPreview({ request }: { request: OnboardingRequest }) {
  const { data: preview, error, refetch } = useWeekPreviewQuery(request);

  if (!preview) {
    if (!error) return <WeekPreviewSkeleton />;
    return (
      <RetryBanner
        title="Your week didn’t load"
        message={getErrorMessage(error)}
        onRetry={() => refetch()}
      />
    );
  }

  const { sessions, notices } = preview;
  return (
    <View className="gap-3">
      <WeekTotals sessions={sessions} />
      {sessions.map((session, index) => (
        <SessionPreviewCard
          key={session.date}
          session={session}
          unit={request.weight_unit}
          isInitiallyExpanded={index === 0}
        />
      ))}
      {notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
    </View>
  );
}

function WeekTotals({ sessions }: { sessions: SessionContent[] }) {
  const setCount = countPlannedWorkingSets(sessions.flatMap((session) => session.exercises));
  const totalMinutes = sessions.reduce((sum, session) => sum + session.estimated_minutes, 0);

  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile label="Sessions" value={String(sessions.length)} />
      <StatTile label="Sets" value={String(setCount)} />
      <StatTile label="Per session" value={`${Math.round(totalMinutes / sessions.length)} min`} />
    </View>
  );
}

function WeekPreviewSkeleton() {
  return (
    <SkeletonGroup label="Building your week" className="gap-3">
      <View className="flex-row gap-2">
        <Skeleton className="h-14 flex-1" />
        <Skeleton className="h-14 flex-1" />
        <Skeleton className="h-14 flex-1" />
      </View>
      <Card className="gap-3">
        <Skeleton className="h-11 w-1/2" />
        <Skeleton className="h-11" />
        <Skeleton className="h-11" />
        <Skeleton className="h-11" />
        <Skeleton className="h-11" />
      </Card>
      <Skeleton className="h-[76px]" />
    </SkeletonGroup>
  );
}
