import { Pressable, View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { joinClassNames } from '@/utils/joinClassNames';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
  padded?: boolean;
  /** Draws an accent outline, for a card that awaits a decision. */
  highlighted?: boolean;
}

export function Card({
  onPress,
  padded = true,
  highlighted = false,
  className,
  style,
  ...props
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [{ boxShadow: `0 2px 8px ${colors.shadow}` }, style];
  const cardClassName = joinClassNames(
    'rounded-card bg-surface',
    padded && 'p-4',
    highlighted && 'border-[1.5px] border-accent',
    className,
  );

  if (!onPress) return <View className={cardClassName} style={cardStyle} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClassNames(cardClassName, 'active:opacity-70')}
      style={cardStyle}
      {...props}
    />
  );
}
