import { View } from 'react-native';

import { useWeightUnit } from '@/api/profile';
import { selectDailyWeighIns, useWeighInsQuery } from '@/api/weighIns';
import { OutboxStatusLabel } from '@/components/history/UnsyncedLabel';
import { Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatRelativeDate } from '@/utils/dates';
import { formatWeight } from '@/utils/weight';

/** Shows a weigh-in as soon as it is saved. The weekly average follows when it syncs. */
export function LatestWeighIn() {
  const unit = useWeightUnit();
  const today = useToday();
  const items = useOutboxItems();
  const [latest] = selectDailyWeighIns(useWeighInsQuery().data ?? []);
  if (!latest) return null;

  return (
    <View accessible className="gap-1 rounded-control bg-inset px-3 py-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="muted" className="flex-1">
          Last weigh-in · {formatRelativeDate(latest.date, today)}
        </Text>
        <Text variant="bodyStrong">{formatWeight(latest.kg, unit)}</Text>
      </View>
      <OutboxStatusLabel items={items.filter(({ id }) => id === latest.id)} />
    </View>
  );
}
