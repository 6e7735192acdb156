import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const INDICATORS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon` with any view, such as a thumbnail. */
  leading?: ReactNode;
  role?: keyof typeof INDICATORS;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  icon,
  leading,
  role = 'radio',
  selected,
  disabled = false,
  onPress,
}: OptionCardProps) {
  const foreground = selected ? 'accent' : 'muted';

  return (
    <Pressable
      role={role}
      aria-label={description ? `${title}, ${description}` : title}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        'min-h-14 flex-row items-center gap-3 rounded-card border-[1.5px] px-4 py-3 active:opacity-70',
        selected ? 'border-accent bg-accent-tint' : 'border-track bg-surface',
        disabled && 'opacity-40',
      )}
    >
      {leading ?? (icon && <Icon name={icon} size={24} color={foreground} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={INDICATORS[role][selected ? 'selected' : 'unselected']}
        size={24}
        color={foreground}
      />
    </Pressable>
  );
}
