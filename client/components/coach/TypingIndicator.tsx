import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

import { CoachBubble } from './Bubble';

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_STYLE = { width: 7, height: 7, borderRadius: 4 };

function Dot({ delayMs }: { delayMs: number }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
  }, [delayMs, isMotionReduced, opacity]);

  return <Animated.View style={[DOT_STYLE, { backgroundColor: colors.muted }, pulseStyle]} />;
}

export function TypingIndicator() {
  return (
    <View accessible role="status" aria-label="Your coach is typing" className="px-4 py-1">
      <CoachBubble>
        <View className="h-5 flex-row items-center gap-1">
          {DOT_DELAYS_MS.map((delayMs) => (
            <Dot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
      </CoachBubble>
    </View>
  );
}
