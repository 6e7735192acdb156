import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';
import { joinClassNames } from '@/utils/joinClassNames';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** What a screen reader announces. */
  label: string;
  color?: ColorToken;
  trackColor?: ColorToken;
  /** How long a change takes. Pass the tick interval for a bar that moves continuously. */
  durationMs?: number;
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  trackColor = 'track',
  durationMs = 250,
  className,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationMs, easing: Easing.linear }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={joinClassNames('h-1.5 overflow-hidden rounded-full', className)}
      style={{ backgroundColor: colors[trackColor] }}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 3, backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}
