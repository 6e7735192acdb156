import { View } from 'react-native';

import type { DailyTargets } from '@/api/generated';
import { MACROS } from '@/components/food/macros';
import { Icon, Text } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

export function TargetsSummary({ targets, caption }: { targets: DailyTargets; caption: string }) {
  return (
    <View className="gap-3">
      <View>
        <Text variant="display">
          {formatKcal(targets.kcal)} <Text color="muted">kcal a day</Text>
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {MACROS.map(({ field, label, color }) => (
          <View
            key={field}
            accessible
            className="min-w-[31%] grow rounded-control bg-inset px-3 py-2"
          >
            <View className="flex-row items-center gap-1.5">
              <Icon name="ellipse" size={9} color={color} />
              <Text variant="label" color="muted">
                {label}
              </Text>
            </View>
            <Text variant="heading">{targets[field]} g</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
