import { View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';
import type { LoadScale } from '@/utils/loadScale';
import { calculatePlates, STANDARD_PLATES } from '@/utils/plates';
import { formatWeight } from '@/utils/weight';

/** In the order of `STANDARD_PLATES`. Any lighter plate is small and grey. */
const PLATE_CLASS_NAMES = [
  'h-8 bg-plate-red',
  'h-8 bg-plate-blue',
  'h-7 bg-plate-yellow',
  'h-6 bg-plate-green',
];
const SMALL_PLATE_CLASS_NAME = 'h-5 bg-plate-gray';
/** With more plates than this, equal ones are drawn once with a count. */
const MAX_UNGROUPED_PLATE_COUNT = 4;

interface PlateListProps {
  kg: number;
  scale: LoadScale;
  unit: WeightUnit;
}

function groupPlates(plates: number[]): { weight: number; count: number }[] {
  if (plates.length <= MAX_UNGROUPED_PLATE_COUNT) {
    return plates.map((weight) => ({ weight, count: 1 }));
  }
  return [...new Set(plates)].map((weight) => ({
    weight,
    count: plates.filter((plate) => plate === weight).length,
  }));
}

/** The plates to put on each side of a barbell. */
export function PlateList({ kg, scale, unit }: PlateListProps) {
  const loading = calculatePlates(kg, scale, unit);
  const barWeight = formatWeight(scale.min_kg, unit);

  if (loading.status !== 'loadable') {
    return (
      <Text variant="caption" color="warning" className="shrink text-right">
        {loading.status === 'belowBar' ? `Lighter than the ${barWeight} bar` : 'No exact plates'}
      </Text>
    );
  }
  if (loading.plates.length === 0) {
    return (
      <Text variant="caption" color="muted">
        Just the bar
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Plates per side: ${loading.plates.join(', ')} ${unit}`}
      className="shrink flex-row flex-wrap items-center justify-end gap-1"
    >
      {groupPlates(loading.plates).map(({ weight, count }, index) => (
        <View
          key={index}
          className={joinClassNames(
            'min-w-6 items-center justify-center rounded-md px-1',
            PLATE_CLASS_NAMES[STANDARD_PLATES[unit].indexOf(weight)] ?? SMALL_PLATE_CLASS_NAME,
          )}
        >
          <Text variant="labelStrong" color="onPlate" maxFontSizeMultiplier={1.25}>
            {count > 1 ? `${count} × ${weight}` : weight}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        per side
      </Text>
    </View>
  );
}
