import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { joinClassNames } from '@/utils/joinClassNames';

const RAY_INDEXES = Array.from({ length: 16 }, (_, index) => index);
const START_DELAY_MS = 200;

/** A tick for a finished session, or a trophy that bursts into rays for a record. */
export function SummaryEmblem({ hasRecord }: { hasRecord: boolean }) {
  const initialProgress = useReducedMotion() ? 1 : 0;
  const scale = useSharedValue(initialProgress);
  const burstProgress = useSharedValue(initialProgress);
  const emblemStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withDelay(START_DELAY_MS, withSpring(1, { duration: 500, dampingRatio: 0.55 })));
    const burst = withTiming(1, { duration: 700, easing: Easing.out(Easing.back(2)) });
    burstProgress.set(withDelay(2 * START_DELAY_MS, burst));
  }, [burstProgress, scale]);

  return (
    <View
      aria-hidden
      className={joinClassNames('items-center justify-center', hasRecord ? 'h-40' : 'h-28')}
    >
      {hasRecord &&
        RAY_INDEXES.map((index) => <Ray key={index} index={index} progress={burstProgress} />)}
      <Animated.View style={emblemStyle}>
        <View
          className={joinClassNames(
            'rounded-full p-2.5',
            hasRecord ? 'bg-warning-tint' : 'bg-accent-tint',
          )}
        >
          <View
            className={joinClassNames(
              'h-[76px] w-[76px] items-center justify-center rounded-full',
              hasRecord ? 'bg-warning' : 'bg-accent',
            )}
          >
            <Icon name={hasRecord ? 'trophy' : 'checkmark'} size={40} color="onAccent" />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

function Ray({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const isLong = index % 2 === 0;
  const angle = `${(index * 360) / RAY_INDEXES.length}deg`;
  const rayStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { rotate: angle },
      { translateY: interpolate(progress.get(), [0, 1], [-24, isLong ? -64 : -60]) },
    ],
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: 4,
          height: isLong ? 16 : 5,
          borderRadius: 2,
          backgroundColor: isLong ? colors.warning : colors.accent,
        },
        rayStyle,
      ]}
    />
  );
}
