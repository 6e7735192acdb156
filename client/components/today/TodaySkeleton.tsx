import { View } from 'react-native';

import { Card, RowSkeleton, Skeleton, SkeletonGroup } from '@/components/ui';
import { DAYS_PER_WEEK } from '@/utils/dates';

const EXERCISE_ROW_COUNT = 4;

export function TodaySkeleton() {
  return (
    <SkeletonGroup label="Loading today’s session" className="gap-3">
      <View className="flex-row justify-between pt-5">
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <Skeleton key={index} className="h-[38px] w-[38px]" radius={19} />
        ))}
      </View>
      <Card className="gap-3">
        <Skeleton className="h-6 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
        {Array.from({ length: EXERCISE_ROW_COUNT }, (_, index) => (
          <RowSkeleton key={index} />
        ))}
        <Skeleton className="h-[52px]" />
      </Card>
    </SkeletonGroup>
  );
}
