import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current setting, shown at the end of the row, or below the title in large text. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  destructive = false,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[destructive ? 'danger' : 'accent'];
  const content = (
    <>
      {icon && (
        <View
          className={joinClassNames('h-8 w-8 items-center justify-center rounded-lg', background)}
        >
          <Icon name={icon} size={18} color={foreground} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {value && isLargeText ? <Text color="muted">{value}</Text> : null}
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text color="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && !destructive && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClassNames(ROW_CLASS_NAME, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  );
}
