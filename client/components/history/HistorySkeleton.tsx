import { View } from 'react-native';

import { Card, RowSkeleton, Skeleton, SkeletonGroup } from '@/components/ui';

const CARD_COUNT = 4;
const THUMBNAIL_COUNT = 5;

export function HistorySkeleton() {
  return (
    <SkeletonGroup label="Loading your history" className="gap-3 px-4 pt-3">
      <Skeleton className="h-5 w-2/5" />
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex} padded={false} className="gap-2 p-3">
          <RowSkeleton />
          <View className="flex-row gap-1.5 pl-14">
            {Array.from({ length: THUMBNAIL_COUNT }, (_, index) => (
              <Skeleton key={index} className="h-[34px] w-[34px]" />
            ))}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
