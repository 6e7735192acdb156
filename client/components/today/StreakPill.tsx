import { View } from 'react-native';

import { useStreakQuery } from '@/api/streak';
import { Icon, Text } from '@/components/ui';

/** Renders nothing without a streak, so that a lapse is never pointed out. */
export function StreakPill() {
  const dayCount = useStreakQuery().data?.day_count;
  if (!dayCount) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`${dayCount}-day streak`}
      className="min-h-9 flex-row items-center gap-1 rounded-full bg-inset px-3"
    >
      <Icon name="flame" size={16} color="warning" />
      <Text variant="captionStrong" tabular>
        {dayCount}
      </Text>
    </View>
  );
}
