import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { RADIUS } from '@/constants/layout';

export function LifeModeSkeleton() {
  return (
    <SkeletonGroup label="Loading your plan" className="gap-6 pt-1">
      <View className="flex-row gap-2">
        <Skeleton className="h-[76px] flex-1" radius={RADIUS.card} />
        <Skeleton className="h-[76px] flex-1" radius={RADIUS.card} />
        <Skeleton className="h-[76px] flex-1" radius={RADIUS.card} />
      </View>
      <DateFieldSkeleton />
      <DateFieldSkeleton />
    </SkeletonGroup>
  );
}

function DateFieldSkeleton() {
  return (
    <View className="gap-2.5">
      <Skeleton className="h-3 w-1/3" />
      <Skeleton className="h-12" />
      <Skeleton className="h-9" radius={RADIUS.sheet} />
    </View>
  );
}
