import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui';

interface StepContentProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function StepContent({ title, description, children }: StepContentProps) {
  // Steps share one route, so screen readers get no navigation event.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View entering={FadeIn.duration(200)} style={{ flexGrow: 1, gap: 20 }}>
      <View className="gap-1">
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{description}</Text>
      </View>
      {children}
    </Animated.View>
  );
}
