import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { joinClassNames } from '@/utils/joinClassNames';

interface ShutterButtonProps {
  /** A press during a countdown cancels it. */
  isCountingDown?: boolean;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isCountingDown, loading, disabled, onPress }: ShutterButtonProps) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={isCountingDown ? 'Stop the timer' : 'Take photo'}
      aria-busy={loading}
      disabled={disabled || loading}
      className={joinClassNames(
        'h-[72px] w-[72px] items-center justify-center rounded-full border-[3px] border-accent active:opacity-70',
        disabled && 'opacity-40',
      )}
      onPress={onPress}
    >
      <View
        className={joinClassNames(
          'items-center justify-center bg-accent',
          isCountingDown ? 'h-7 w-7 rounded-md' : 'h-[58px] w-[58px] rounded-full',
        )}
      >
        {loading && <ActivityIndicator color={colors.onAccent} />}
      </View>
    </Pressable>
  );
}
