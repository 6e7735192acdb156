import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';

interface IconTileProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** An icon in the shape of a thumbnail, for a row that has no poster. */
export function IconTile({ name, color = 'muted', size = 44 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center rounded-control bg-inset"
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
