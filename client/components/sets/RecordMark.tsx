import { View } from 'react-native';

import { Icon, Text, type TextProps } from '@/components/ui';

/** Marks a set that beat its exercise's best. */
export function RecordMark(textProps: Pick<TextProps, 'maxFontSizeMultiplier'>) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="trophy" size={14} color="warning" />
      <Text variant="labelStrong" numberOfLines={1} className="shrink" {...textProps}>
        Record
      </Text>
    </View>
  );
}
