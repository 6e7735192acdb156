import { router } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { StoredMealPlan } from '@/api/storedMealPlan';
import { Card, EmptyState, ErrorState, Skeleton, SkeletonGroup } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { PlanDay } from './planRules';
import { usePlanMutations } from './usePlanMutations';

const SKELETON_MEAL_COUNT = 3;

export function PlanSkeleton() {
  return (
    <SkeletonGroup label="Planning your meals" className="gap-3">
      <Card className="gap-4">
        <Skeleton className="h-8 w-44" />
        <Skeleton className="h-10" />
      </Card>
      {Array.from({ length: SKELETON_MEAL_COUNT }, (_, index) => (
        <Card key={index} className="gap-4">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-12 w-12" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-24" />
              <Skeleton className="h-5 w-48" />
            </View>
          </View>
          <Skeleton className="h-4" />
          <Skeleton className="h-11" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function PlanError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  return useIsOnline() ? (
    <ErrorState title="Your plan didn’t load" message={getErrorMessage(error)} onRetry={onRetry} />
  ) : (
    <ErrorState
      icon="cloud-offline-outline"
      title="You’re offline"
      message="A new plan needs a connection. Once it’s made, it stays on your phone."
      onRetry={onRetry}
    />
  );
}

/** Requests a plan when it mounts, and again when the connection or the profile changes. */
export function PlanLoader({ day }: { day: PlanDay }) {
  const { mutate, error } = usePlanMutations(day).create;
  const isOnline = useIsOnline();
  useEffect(() => mutate(), [mutate, isOnline, day.profile]);
  return error ? <PlanError error={error} onRetry={() => mutate()} /> : <PlanSkeleton />;
}

interface EmptyPlanProps {
  plan: StoredMealPlan;
  day: PlanDay;
  onShowTomorrow: () => void;
}

export function EmptyPlan({ plan, day, onShowTomorrow }: EmptyPlanProps) {
  const { mutate } = usePlanMutations(day).create;
  // An empty plan holds nothing to keep, and a deleted dislike may have made meals possible.
  useEffect(() => mutate(), [mutate]);

  if (plan.shortfall === 'no_recipes') {
    return (
      <EmptyState
        icon="restaurant-outline"
        tone="warning"
        title="No recipe suits you yet"
        message="Your diet, allergies and dislikes rule them all out. Deleting a dislike from your coach’s memory opens some up."
        action={{ label: 'Open Memory', onPress: () => router.push('/memory') }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title="Today is covered"
      message="There’s nothing left to plan. If you’re still hungry, do eat: fruit or vegetables go a long way."
      action={{ label: 'Plan tomorrow', onPress: onShowTomorrow }}
    />
  );
}
