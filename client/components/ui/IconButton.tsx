import { Pressable, type PressableProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { background: 'bg-accent', foreground: 'onAccent' },
  secondary: { background: 'bg-inset', foreground: 'text' },
  ghost: { background: 'bg-transparent', foreground: 'text' },
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  variant?: keyof typeof VARIANTS;
  shape?: 'circle' | 'square';
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  shape = 'circle',
  color = VARIANTS[variant].foreground,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={joinClassNames(
        'h-11 w-11 items-center justify-center active:opacity-60',
        shape === 'circle' ? 'rounded-full' : 'rounded-control',
        VARIANTS[variant].background,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
