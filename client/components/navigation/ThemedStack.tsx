import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';

interface ThemedStackProps {
  animation?: 'fade';
  children?: ReactNode;
}

/** A stack on the theme's background. It has no header, because each screen draws its own. */
export function ThemedStack({ animation, children }: ThemedStackProps) {
  const { scheme, colors } = useTheme();
  // Unlike `contentStyle`, it also colors the native container, which shows during a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>
    </ThemeProvider>
  );
}
