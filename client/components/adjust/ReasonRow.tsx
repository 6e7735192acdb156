import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
// React Native's own ScrollView loses its gesture to the bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, Icon, Text, type IconName } from '@/components/ui';
import { GUTTER } from '@/constants/layout';

export interface ReasonChoice {
  label: string;
  onPress: () => void;
}

interface ReasonRowProps {
  icon: IconName;
  title: string;
  choices: ReasonChoice[];
}

/** A reason to adjust, above one line of its choices, which scrolls or expands if it overflows. */
export function ReasonRow({ icon, title, choices }: ReasonRowProps) {
  const { width: screenWidth } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  if (choices.length === 0) return null;

  const isOverflowing = contentWidth - GUTTER > screenWidth;
  const chips = choices.map((choice) => <Chip key={choice.label} {...choice} />);

  return (
    <View role="group" aria-label={title} className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} color="accent" />
        <Text role="heading" variant="bodyStrong" className="flex-1">
          {title}
        </Text>
        {isOverflowing && (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <Text variant="captionStrong" color="accent">
              {isExpanded ? 'Fewer' : `All ${choices.length}`}
            </Text>
          </Pressable>
        )}
      </View>
      {isExpanded ? (
        <View className="flex-row flex-wrap gap-x-2">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -GUTTER }}
          contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
          onContentSizeChange={setContentWidth}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
