import { View } from 'react-native';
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

/** A reason to adjust, above one scrolling line of its choices. Renders nothing without any. */
export function ReasonRow({ icon, title, choices }: ReasonRowProps) {
  if (choices.length === 0) return null;

  return (
    <View role="group" aria-label={title} className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} color="accent" />
        <Text role="heading" variant="bodyStrong" className="flex-1">
          {title}
        </Text>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
      >
        {choices.map((choice) => (
          <Chip key={choice.label} {...choice} />
        ))}
      </ScrollView>
    </View>
  );
}
