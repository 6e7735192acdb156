import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';

// A short phone keeps the first food in view under the photo.
const RESERVED_HEIGHT = 520;
const MIN_HEIGHT = 112;
const MAX_HEIGHT = 280;

interface MealPhotoProps {
  storageKey: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function MealPhoto({ storageKey, children }: MealPhotoProps) {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(Math.max(availableHeight, MIN_HEIGHT), MAX_HEIGHT);

  return (
    <View style={{ height }}>
      <Photo storageKey={storageKey} label="Your meal" className="flex-1 rounded-card" />
      {children}
    </View>
  );
}
