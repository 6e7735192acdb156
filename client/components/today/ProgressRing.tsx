import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const DEFAULT_SIZE = 60;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. A larger value draws a full ring. */
  progress: number;
  icon?: IconName;
  color: ColorToken;
  size?: number;
  strokeWidth?: number;
  /** Shown below the icon, in a ring large enough for them. */
  children?: ReactNode;
}

/** Decorative: `children`, or the text next to the ring, carry its value. */
export function ProgressRing({
  progress,
  icon,
  color,
  size = DEFAULT_SIZE,
  strokeWidth = size > DEFAULT_SIZE ? 14 : 7,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * Math.max(0, 1 - progress), { duration: 600 }),
  }));

  return (
    <View
      aria-hidden={!children}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {icon && <Icon name={icon} size={size > DEFAULT_SIZE ? 32 : 20} color={color} />}
      {children}
    </View>
  );
}
