import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const SIZE = 60;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  icon: IconName;
  color: ColorToken;
}

/** Decorative: the text next to the ring carries its value. */
export function ProgressRing({ progress, icon, color }: ProgressRingProps) {
  const { colors } = useTheme();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - progress), { duration: 600 }),
  }));

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}
