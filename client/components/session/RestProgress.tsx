import { useEffect } from 'react';
import { AppState, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Rest } from '@/session/rest';

/** Empties towards the deadline on the UI thread, without rendering again. */
export function RestProgress({ rest }: { rest: Rest }) {
  const { clock } = useServices();
  const { colors } = useTheme();
  const remainingFraction = useSharedValue(1);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    function animateToDeadline() {
      const remainingMs = Math.max(0, rest.deadlineMs - clock.now().getTime());
      remainingFraction.set(Math.min(1, remainingMs / rest.durationMs));
      remainingFraction.set(
        // The movement is the information: reduced motion would empty the bar at once.
        withTiming(0, {
          duration: remainingMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
    animateToDeadline();
    // The animation clock stops while the device sleeps.
    const subscription = AppState.addEventListener('change', animateToDeadline);
    return () => subscription.remove();
  }, [clock, remainingFraction, rest]);

  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-overlay-control">
      <Animated.View
        style={[
          { flex: 1, transformOrigin: 'left', backgroundColor: colors.overlayAccent },
          fillStyle,
        ]}
      />
    </View>
  );
}
