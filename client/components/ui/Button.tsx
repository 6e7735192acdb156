import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-accent', foreground: 'onAccent' },
  secondary: { background: 'bg-inset', foreground: 'text' },
  ghost: { background: 'bg-transparent', foreground: 'accent' },
  muted: { background: 'bg-transparent', foreground: 'muted' },
  danger: { background: 'bg-danger', foreground: 'onAccent' },
  overlay: { background: 'bg-overlay-control', foreground: 'overlayText' },
} as const;

const SIZES = {
  large: { shape: 'min-h-[52px] gap-2 rounded-control px-4 py-2', text: 'heading', icon: 20 },
  medium: { shape: 'min-h-11 gap-1.5 rounded-control px-4 py-2', text: 'bodyStrong', icon: 18 },
  small: { shape: 'min-h-11 gap-1.5 rounded-full px-4 py-1', text: 'captionStrong', icon: 16 },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children' | 'style' | 'disabled'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={joinClassNames(
        'min-w-11 flex-row items-center justify-center active:opacity-70',
        background,
        SIZES[size].shape,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={SIZES[size].icon} color={foreground} />}
      <Text variant={SIZES[size].text} color={foreground} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={SIZES[size].icon} color={foreground} />}
    </Pressable>
  );
}
