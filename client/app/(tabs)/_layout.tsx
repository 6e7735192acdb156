import { Tabs } from 'expo-router/js-tabs';

import { TabDock } from '@/components/navigation/TabDock';

export default function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabDock {...props} />} />;
}
