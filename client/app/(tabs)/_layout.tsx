import { Tabs } from 'expo-router/js-tabs';

import { TabDock } from '@/components/navigation/TabDock';
import { useTheme } from '@/context/ThemeContext';

export default function TabsLayout() {
  const { colors } = useTheme();

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <TabDock {...props} />}
    />
  );
}
