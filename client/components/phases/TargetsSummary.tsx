import { View } from 'react-native';

import type { DailyTargets } from '@/api/generated';
import { Text } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

const MACROS = [
  { key: 'protein_g', label: 'Protein', dotClassName: 'h-2 w-2 rounded-full bg-protein' },
  { key: 'carbs_g', label: 'Carbs', dotClassName: 'h-2 w-2 rounded-full bg-carbs' },
  { key: 'fat_g', label: 'Fat', dotClassName: 'h-2 w-2 rounded-full bg-fat' },
] as const;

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
        {MACROS.map(({ key, label, dotClassName }) => (
          <View key={key} accessible className="grow rounded-control bg-inset px-3 py-2">
            <View className="flex-row items-center gap-1.5">
              <View className={dotClassName} />
              <Text variant="label" color="muted">
                {label}
              </Text>
            </View>
            <Text variant="heading">{targets[key]} g</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
