import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { View } from 'react-native';

import { RunningSessionBar } from '@/components/session/RunningSessionBar';
import { useToastClearance } from '@/hooks/useToastClearance';

import { TabBar } from './TabBar';

/** The bars below every tab. */
export function TabDock(props: BottomTabBarProps) {
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <RunningSessionBar />
      <TabBar {...props} />
    </View>
  );
}
