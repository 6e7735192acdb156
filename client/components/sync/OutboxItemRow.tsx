import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import { usePlanQuery } from '@/api/plan';
import { useWeightUnit } from '@/api/profile';
import { CARDIO_ICONS } from '@/components/cardio/cardioText';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { METHOD_ICONS } from '@/components/food/mealText';
import { Icon, Text, type IconName } from '@/components/ui';
import { describeItem } from '@/sync/describeItem';
import type { OutboxItem } from '@/sync/outboxItem';

function getItemIcon(item: OutboxItem): IconName {
  switch (item.entity) {
    case 'cardio_session':
      return CARDIO_ICONS[item.data.type];
    case 'meal':
      return METHOD_ICONS[item.data.method];
    case 'weigh_in':
      return 'scale-outline';
    default:
      return 'barbell';
  }
}

export function OutboxItemRow({ item }: { item: OutboxItem }) {
  const catalogue = useCatalogue();
  const sessions = usePlanQuery().data?.sessions ?? [];
  const unit = useWeightUnit();
  const { title, detail } = describeItem(item, { catalogue, sessions, unit });
  const exercise = item.entity === 'logged_set' ? catalogue.get(item.data.exercise_id) : undefined;

  return (
    <View accessible className="flex-row items-center gap-3">
      {exercise ? (
        <ExerciseThumbnail exercise={exercise} />
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-control bg-accent-tint">
          <Icon name={getItemIcon(item)} color="accent" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
