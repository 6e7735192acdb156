import { Image } from 'expo-image';
import { View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';

import { getDemoAssets } from './getDemoAssets';
import { IconTile } from './IconTile';

interface ExerciseThumbnailProps {
  /** Undefined for the user's own exercise, which gets a neutral picture. */
  exercise: ExerciseResponse | undefined;
  size?: number;
  isDimmed?: boolean;
}

export function ExerciseThumbnail({ exercise, size = 44, isDimmed }: ExerciseThumbnailProps) {
  const assets = getDemoAssets(exercise);
  if (!assets) return <IconTile name="barbell" size={size} />;

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-control bg-overlay"
      style={{ opacity: isDimmed ? 0.45 : 1 }}
    >
      <Image source={assets.poster} accessibilityLabel="" style={{ width: size, height: size }} />
    </View>
  );
}
