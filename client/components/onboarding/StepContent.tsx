import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui';

interface StepContentProps {
  title: string;
  description: string;
  /** Receives the heading's height, including the gap below it. */
  onHeadingLayout?: (height: number) => void;
  children: ReactNode;
}

const CONTENT_GAP = 20;

export function StepContent({ title, description, onHeadingLayout, children }: StepContentProps) {
  // Steps share one route, so screen readers get no navigation event.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View entering={FadeIn.duration(200)} style={{ flexGrow: 1, gap: CONTENT_GAP }}>
      <View
        className="gap-1"
        onLayout={(event) => onHeadingLayout?.(event.nativeEvent.layout.height + CONTENT_GAP)}
      >
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{description}</Text>
      </View>
      {children}
    </Animated.View>
  );
}
