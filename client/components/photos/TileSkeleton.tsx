import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';

import { TILE_CLASS_NAME, TILES_PER_ROW } from './PhotoTile';

export function TileSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup label="Loading your photos" className="-mx-1 flex-row flex-wrap gap-y-4">
      {Array.from({ length: rowCount * TILES_PER_ROW }, (_, index) => (
        <View key={index} className={TILE_CLASS_NAME}>
          <Skeleton className="aspect-[3/4]" />
          <Skeleton className="h-4 w-3/4" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
