import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { joinClassNames } from '@/utils/joinClassNames';

interface OptionTileProps {
  role: 'checkbox' | 'radio';
  label: string;
  renderIcon: (color: ColorToken) => ReactNode;
  selected: boolean;
  /** Sets the tile's share of its row. */
  className: string;
  onPress: () => void;
}

/** One option of a grid: an icon above its label. */
export function OptionTile(props: OptionTileProps) {
  const { role, label, renderIcon, selected, className, onPress } = props;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      className={joinClassNames(
        'grow items-center gap-1 rounded-card border-[1.5px] px-1 py-2 active:opacity-70',
        selected ? 'border-accent bg-accent-tint' : 'border-track bg-surface',
        className,
      )}
    >
      {renderIcon(selected ? 'accent' : 'muted')}
      <Text variant="captionStrong" className="text-center">
        {label}
      </Text>
      {selected && (
        <View className="absolute right-1.5 top-1.5">
          <Icon name="checkmark-circle" size={18} color="accent" />
        </View>
      )}
    </Pressable>
  );
}
