import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface SkeletonProps {
  /** Sets the size, such as "h-4 w-32". */
  className: string;
  radius?: number;
}

export function Skeleton({ className, radius = RADIUS.control }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <View aria-hidden className={className}>
      <Animated.View
        style={[{ flex: 1, borderRadius: radius, backgroundColor: colors.track }, pulseStyle]}
      />
    </View>
  );
}
