import { View } from 'react-native';

import { Icon } from '@/components/ui';

/** An own exercise has no muscle to draw. */
export function OwnExerciseThumbnail({ size = 44 }: { size?: number }) {
  return (
    <View
      className="items-center justify-center rounded-control bg-inset"
      style={{ width: size, height: size }}
    >
      <Icon name="barbell" size={size / 2} color="muted" />
    </View>
  );
}
