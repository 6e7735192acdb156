import { Stack } from 'expo-router';

import { useTheme } from '@/context/ThemeContext';

export default function PhotosLayout() {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
