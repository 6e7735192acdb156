import { Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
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

export interface ToastOptions {
  message: string;
  type?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

/** Appears at the top, clear of the keyboard, the tab bar and the rest timer. A tap dismisses it. */
export function Toast({ message, type = 'success', action, onDismiss }: ToastProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOutUp.duration(140)}
      style={{ position: 'absolute', top: insets.top + 4, left: GUTTER, right: GUTTER }}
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
