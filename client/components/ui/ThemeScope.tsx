import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLOR_TOKENS, toCssName } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

/** Defines the variables that color class names read. Each root view needs one, as does a Modal. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(COLOR_TOKENS.map((token) => [`--${toCssName(token)}`, colors[token]])),
      ),
    [colors],
  );

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
