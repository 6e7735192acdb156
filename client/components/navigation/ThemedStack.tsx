import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';

interface ThemedStackProps {
  animation?: 'fade';
  children?: ReactNode;
}

/** A stack on the theme's background. It has no header, because each screen draws its own. */
export function ThemedStack({ animation, children }: ThemedStackProps) {
  const { colors } = useTheme();
  const contentStyle = { backgroundColor: colors.background };

  return <Stack screenOptions={{ headerShown: false, animation, contentStyle }}>{children}</Stack>;
}
