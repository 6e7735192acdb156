import { View } from 'react-native';

import type { Nutrients } from '@/api/generated';
import { Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { formatInteger } from '@/utils/formatCount';
import { formatKcal } from '@/utils/nutrients';

import { describeNutrients, MACROS } from '../macros';

// Four columns leave no room for larger text.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function NutrientTotals({ nutrients }: { nutrients: Nutrients }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={`Total: ${describeNutrients(nutrients)}`}
      className="flex-row"
    >
      <View className="flex-1 items-center">
        <Text variant="title" color="accent" {...TEXT_PROPS}>
          {formatKcal(nutrients.kcal)}
        </Text>
        <Text variant="label" color="muted" {...TEXT_PROPS}>
          kcal
        </Text>
      </View>
      {MACROS.map(({ field, label, color }) => (
        <View key={field} className="flex-1 items-center">
          <Text variant="title" {...TEXT_PROPS}>
            {formatInteger(Math.round(nutrients[field]))}
            <Text variant="caption" color="muted" {...TEXT_PROPS}>
              {' g'}
            </Text>
          </Text>
          <View className="flex-row items-center gap-1">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
            <Text variant="label" color="muted" {...TEXT_PROPS}>
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
