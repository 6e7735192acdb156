import { View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface ListSkeletonProps {
  /** What a screen reader announces. */
  label: string;
  rowCount: number;
  className?: string;
}

/** The loading state of a list of cards that each have a tile and two lines of text. */
export function ListSkeleton({ label, rowCount, className }: ListSkeletonProps) {
  return (
    <SkeletonGroup label={label} className={joinClassNames('gap-3', className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padded={false} className="p-3">
          <RowSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RowSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </View>
  );
}
