import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';

/** An icon over the lower right corner of the thumbnail that shares its parent. */
export function ThumbnailBadge({ name, color }: { name: IconName; color: ColorToken }) {
  return (
    <View className="absolute -bottom-1 -right-1.5 h-5 w-5 items-center justify-center rounded-full bg-surface">
      <Icon name={name} size={16} color={color} />
    </View>
  );
}
