import { Pressable, View, type PressableProps } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children' | 'style' | 'role'> {
  label: string;
  icon?: IconName;
  /** Omit for a chip that runs an action. */
  selected?: boolean;
  /** Defaults to checkbox when `selected` is given. */
  role?: 'button' | 'checkbox' | 'radio';
}

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  className,
  ...props
}: ChipProps) {
  const foreground = selected ? 'onAccent' : 'text';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      className={joinClassNames(
        'min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <View
        className={joinClassNames(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3 py-1',
          selected ? 'bg-accent' : 'bg-inset',
        )}
      >
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text variant="captionStrong" color={foreground} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
