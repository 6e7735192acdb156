import { View } from 'react-native';

import type { Nutrients } from '@/api/generated';
import { describeNutrients, MACROS } from '@/components/food/macros';
import { Icon, Text } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

export function MacroLegend({ nutrients }: { nutrients: Nutrients }) {
  return (
    <View
      accessible
      role="group"
      aria-label={describeNutrients(nutrients)}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <Text variant="value" tabular className="grow">
        {formatKcal(nutrients.kcal)} kcal
      </Text>
      {MACROS.map(({ field, label, color }) => (
        <View key={field} className="flex-row items-center gap-1">
          <Icon name="ellipse" size={9} color={color} />
          <Text variant="caption" color="muted" tabular>
            {label[0]} {Math.round(nutrients[field])}
          </Text>
        </View>
      ))}
    </View>
  );
}
