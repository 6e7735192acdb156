import { Stack } from 'expo-router';

import { useTheme } from '@/context/ThemeContext';

export default function SessionLayout() {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
