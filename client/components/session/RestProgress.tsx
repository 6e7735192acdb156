import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { getRemainingFraction, type Rest } from '@/session/rest';

// The fill moves about a point in this time, so drawing every frame would only cost battery.
const UPDATE_INTERVAL_MS = 250;

/** Empties towards the deadline through a shared value, without rendering again. */
export function RestProgress({ rest }: { rest: Rest }) {
  const { clock } = useServices();
  const { colors } = useTheme();
  const remainingFraction = useSharedValue(getRemainingFraction(rest, clock.now()));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    const intervalId = setInterval(
      () => remainingFraction.set(getRemainingFraction(rest, clock.now())),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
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
