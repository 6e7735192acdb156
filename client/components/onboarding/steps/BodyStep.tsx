import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ImperialHeightField } from '@/components/profile/ImperialHeightField';
import { HEIGHT_UNIT_OPTIONS, WEIGHT_UNIT_OPTIONS } from '@/components/profile/unitOptions';
import { WeightField } from '@/components/profile/WeightField';
import { Card, NumberField, SegmentedControl, Text } from '@/components/ui';

import type { StepProps } from './types';

const HEADER_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-2';

export function BodyStep({ control }: StepProps) {
  const heightUnit = useController({ control, name: 'height_unit' }).field;
  const weightUnit = useController({ control, name: 'weight_unit' }).field;
  const height = useController({ control, name: 'height_cm' });
  const bodyweight = useController({ control, name: 'bodyweight_kg' });

  return (
    <View className="gap-3">
      <Card className="gap-2">
        <View className={HEADER_CLASS_NAME}>
          <Text variant="heading">Height</Text>
          <SegmentedControl
            label="Height unit"
            options={HEIGHT_UNIT_OPTIONS}
            value={heightUnit.value}
            onChange={heightUnit.onChange}
            className="w-36"
          />
        </View>
        {heightUnit.value === 'cm' ? (
          <NumberField
            label="Your height"
            isLabelHidden
            unit="cm"
            maxLength={5}
            {...height.field}
            error={height.fieldState.error?.message}
          />
        ) : (
          <ImperialHeightField
            initialCm={height.field.value}
            onChange={height.field.onChange}
            error={height.fieldState.error?.message}
          />
        )}
      </Card>
      <Card className="gap-2">
        <View className={HEADER_CLASS_NAME}>
          <Text variant="heading">Weight</Text>
          <SegmentedControl
            label="Weight unit"
            options={WEIGHT_UNIT_OPTIONS}
            value={weightUnit.value}
            onChange={weightUnit.onChange}
            className="w-36"
          />
        </View>
        <WeightField
          label="Your weight"
          isLabelHidden
          unit={weightUnit.value}
          hint={`Your lifts will be in ${weightUnit.value} too.`}
          {...bodyweight.field}
          error={bodyweight.fieldState.error?.message}
        />
      </Card>
    </View>
  );
}
