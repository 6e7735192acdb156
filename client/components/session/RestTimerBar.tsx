import { Pressable, View } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { useToastClearance } from '@/hooks/useToastClearance';
import { useSessionStore, useSessionValue } from '@/session/hooks';
import { formatExerciseAndSet } from '@/session/setPosition';

import { RestProgress } from './RestProgress';
import { RestDigits } from './TimerDigits';

const BAR_HEIGHT = 104;
const BAR_MARGIN = 12;
/** The space that the bar covers above the bottom safe area. */
export const REST_TIMER_BAR_CLEARANCE = BAR_HEIGHT + 2 * BAR_MARGIN;

const ADJUSTMENT_SECONDS = 15;
// The digits and three buttons share one row of a fixed height.
const MAX_FONT_SCALE = 1.2;

export function RestTimerBar() {
  const store = useSessionStore();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const rest = useSessionValue((session) => session.rest);
  const nextSet = useSessionValue(
    (session) => session.currentSet && formatExerciseAndSet(session, session.currentSet),
  );
  useToastClearance(rest ? insets.bottom + BAR_MARGIN + BAR_HEIGHT : 0);
  if (!rest) return null;
  const { loggedSetId } = rest;

  function adjustRest(deltaSeconds: number) {
    store.dispatch({ type: 'adjustRest', loggedSetId, deltaSeconds });
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      exiting={FadeOutDown.duration(160)}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingBottom: insets.bottom + BAR_MARGIN,
      }}
    >
      {/* Hides the list where it would show below the bar. */}
      <View className="absolute inset-x-0 -bottom-4 top-12 bg-background" />
      <View
        role="group"
        aria-label="Rest timer"
        className="mx-4 justify-center gap-1.5 rounded-sheet bg-overlay px-4 pb-1"
        style={{ height: BAR_HEIGHT, boxShadow: `0 8px 24px -6px ${colors.scrim}` }}
      >
        <View className="flex-row justify-between gap-4">
          <Text variant="label" color="overlayMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Rest
          </Text>
          <Text
            variant="labelStrong"
            color="overlayText"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink"
          >
            {`Next · ${nextSet}`}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <RestDigits
              rest={rest}
              variant="display"
              color="overlayText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            />
          </View>
          <RestButton
            text={`−${ADJUSTMENT_SECONDS}`}
            label={`Rest ${ADJUSTMENT_SECONDS} seconds less`}
            onPress={() => adjustRest(-ADJUSTMENT_SECONDS)}
          />
          <RestButton
            text={`+${ADJUSTMENT_SECONDS}`}
            label={`Rest ${ADJUSTMENT_SECONDS} seconds more`}
            onPress={() => adjustRest(ADJUSTMENT_SECONDS)}
          />
          <RestButton
            text="Skip"
            label="Skip rest"
            onPress={() => store.dispatch({ type: 'skipRest', loggedSetId })}
          />
        </View>
        <RestProgress rest={rest} />
      </View>
    </Animated.View>
  );
}

interface RestButtonProps {
  text: string;
  label: string;
  onPress: () => void;
}

function RestButton({ text, label, onPress }: RestButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-[58px] items-center justify-center rounded-control bg-overlay-control active:opacity-70"
    >
      <Text variant="bodyStrong" color="overlayText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </Pressable>
  );
}
