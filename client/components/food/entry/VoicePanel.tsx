import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, Icon, Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { useDictation } from '@/hooks/useDictation';
import { useIsForeground } from '@/hooks/useIsForeground';

import type { MealInput } from '../editor/mealInput';

const BUTTON_SIZE = 72;

interface VoicePanelProps {
  input: MealInput;
  onChange: (input: MealInput) => void;
}

/** Starts listening as soon as it is shown, and displays the transcript as it grows. */
export function VoicePanel({ input, onChange }: VoicePanelProps) {
  const { text } = input;
  const { isListening, start, stop, cancel } = useDictation({
    isEnabled: useIsForeground(),
    text,
    onTextChange: (newText) => onChange({ ...input, text: newText }),
  });

  const startOnMount = useEffectEvent(() => void start());
  useEffect(() => startOnMount(), []);

  // A later transcript would overwrite a change to the items.
  const cancelOnItemChange = useEffectEvent(cancel);
  useEffect(() => cancelOnItemChange(), [input.items]);

  const idleHint = text
    ? 'Tap to say more, or pick Text to fix a word'
    : 'Tap, then say what you ate';

  return (
    <Card className="items-center gap-3">
      <View className="my-2">
        {isListening && <PulseRing />}
        <Pressable
          role="button"
          aria-label={isListening ? 'Stop listening' : 'Start listening'}
          onPress={isListening ? stop : () => void start()}
          className="items-center justify-center rounded-full bg-accent active:opacity-80"
          style={{ width: BUTTON_SIZE, height: BUTTON_SIZE }}
        >
          <Icon name={isListening ? 'stop' : 'mic'} size={30} color="onAccent" />
        </Pressable>
      </View>
      <Text
        variant="captionStrong"
        color={isListening ? 'accent' : 'muted'}
        className="text-center"
      >
        {isListening ? 'Listening…' : idleHint}
      </Text>
      <Text
        variant={text ? 'value' : 'body'}
        color={text ? 'text' : 'muted'}
        className="text-center"
      >
        {text || 'Try “two eggs, toast with butter and a latte”'}
      </Text>
    </Card>
  );
}

function PulseRing() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0.5);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.4 - 0.3 * phase.get(),
    transform: [{ scale: 1.1 + 0.35 * phase.get() }],
  }));

  useEffect(() => {
    if (!isMotionReduced) phase.set(withRepeat(withTiming(1, { duration: 700 }), -1, true));
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: BUTTON_SIZE,
          height: BUTTON_SIZE,
          borderRadius: BUTTON_SIZE / 2,
          backgroundColor: colors.accent,
        },
        pulseStyle,
      ]}
    />
  );
}
