import { View } from 'react-native';

import type { LoggedSetResponse } from '@/api/generated';
import { Icon, Text, type TextProps } from '@/components/ui';

type SetOrigin = Pick<LoggedSetResponse, 'source' | 'heart_rate_bpm'>;

/** "from your watch, 132 bpm", for a row's label. Null for a set from anywhere else. */
export function describeWatchOrigin(set: SetOrigin | null): string | null {
  if (set?.source !== 'watch') return null;
  return set.heart_rate_bpm ? `from your watch, ${set.heart_rate_bpm} bpm` : 'from your watch';
}

type WatchMarkProps = { set: SetOrigin } & Pick<TextProps, 'maxFontSizeMultiplier'>;

/** Marks a set that was logged on a watch, with its heart rate. */
export function WatchMark({ set, ...textProps }: WatchMarkProps) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="watch-outline" size={14} color="muted" />
      <Text
        tabular
        variant="caption"
        color="muted"
        numberOfLines={1}
        className="shrink"
        {...textProps}
      >
        {set.heart_rate_bpm ? `${set.heart_rate_bpm} bpm` : 'Watch'}
      </Text>
    </View>
  );
}
