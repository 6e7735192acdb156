import { View } from 'react-native';

import { Text } from '@/components/ui';

const MAX_SHOWN_COUNT = 9;

/** Overlaps the top right corner of a tab's icon. The tab's label announces `count`. */
export function CountBadge({ count }: { count: number }) {
  return (
    <View
      aria-hidden
      className="absolute -top-1.5 left-3.5 h-5 min-w-5 items-center justify-center rounded-full border-2 border-surface bg-accent px-1"
    >
      <Text variant="labelStrong" color="onAccent" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
