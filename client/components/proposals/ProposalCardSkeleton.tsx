import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

export function ProposalCardSkeleton() {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Working out the changes"
      className="gap-3 border-[1.5px] border-track"
    >
      <View className="flex-row justify-between">
        <Skeleton className="h-7 w-36" />
        <Skeleton className="h-7 w-20" />
      </View>
      <View className="flex-row gap-2">
        <Skeleton className="h-14 flex-1" />
        <Skeleton className="h-14 flex-1" />
      </View>
      <Skeleton className="h-10 w-4/5" />
      <Skeleton className="h-5 w-32" />
      <View className="flex-row gap-2">
        <Skeleton className="h-[52px] flex-1" />
        <Skeleton className="h-[52px] flex-1" />
      </View>
    </Card>
  );
}
