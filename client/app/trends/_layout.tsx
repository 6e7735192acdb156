import { Stack } from 'expo-router';

import { useTheme } from '@/context/ThemeContext';

export default function TrendsLayout() {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
