import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'overlayAccent' },
  error: { name: 'alert-circle', color: 'overlayDanger' },
} as const;

const EDGE_MARGIN = 12;

export interface ToastOptions {
  message: string;
  type?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastOptions {
  edge: 'top' | 'bottom';
  /** The height of the bars at the bottom of the screen, including the safe area. */
  bottomBarHeight: number;
  onDismiss: () => void;
}

/** A tap on the message dismisses it. */
export function Toast({
  message,
  type = 'success',
  action,
  edge,
  bottomBarHeight,
  onDismiss,
}: ToastProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The bars rise with the keyboard, which covers the safe area.
  const bottomOffset =
    Math.max(keyboardHeight, insets.bottom) + Math.max(bottomBarHeight - insets.bottom, 0);
  const position =
    edge === 'top' ? { top: insets.top + EDGE_MARGIN } : { bottom: bottomOffset + EDGE_MARGIN };

  return (
    <Animated.View
      testID="toast"
      entering={FadeIn.duration(180)}
      exiting={FadeOut.duration(140)}
      style={{ position: 'absolute', left: GUTTER, right: GUTTER, ...position }}
    >
      <View
        className="flex-row items-center rounded-card border border-overlay-control bg-overlay pr-1.5"
        style={{ boxShadow: `0 6px 20px -6px ${colors.scrim}` }}
      >
        <Pressable
          role="alert"
          onPress={onDismiss}
          className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2 pl-4 pr-2"
        >
          <Icon {...ICONS[type]} />
          <Text color="overlayText" className="flex-1">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Button
            label={action.label}
            variant="overlay"
            size="medium"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
