import { View } from 'react-native';

import type { ImportResponse } from '@/api/generated';
import { Card, Icon, Text } from '@/components/ui';
import { formatInteger } from '@/utils/formatCount';

import { formatDateRange } from './importText';

type Totals = Pick<ImportResponse, 'workout_count' | 'set_count' | 'first_date' | 'last_date'>;

export function ImportTotals({ totals }: { totals: Totals }) {
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap">
        <Total count={totals.workout_count} noun="workout" />
        <View className="w-px bg-inset" />
        <Total count={totals.set_count} noun="set" />
      </View>
      <View className="flex-row items-center justify-center gap-2 rounded-control bg-inset px-3 py-2">
        <Icon name="calendar-outline" size={16} color="muted" />
        <Text variant="captionStrong" className="shrink">
          {formatDateRange(totals)}
        </Text>
      </View>
    </Card>
  );
}

function Total({ count, noun }: { count: number; noun: string }) {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="display">{formatInteger(count)}</Text>
      <Text variant="caption" color="muted">
        {count === 1 ? noun : `${noun}s`}
      </Text>
    </View>
  );
}
