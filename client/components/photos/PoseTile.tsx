import { View } from 'react-native';

import { PoseFigure } from './PoseFigure';

/** Stands in for a photo that the user has not taken yet. */
export function PoseTile() {
  return (
    <View className="h-28 w-[84px] rounded-control bg-accent-tint p-1">
      <PoseFigure color="accent" strokeWidth={11} />
    </View>
  );
}
