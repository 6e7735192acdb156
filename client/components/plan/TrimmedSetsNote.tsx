import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';

export function TrimmedSetsNote({ setCount }: { setCount: number }) {
  if (setCount === 0) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="timer-outline" size={16} color="muted" />
      <Text variant="caption" color="muted" className="flex-1">
        {formatCount(setCount, 'set')} trimmed to fit your time
      </Text>
    </View>
  );
}
