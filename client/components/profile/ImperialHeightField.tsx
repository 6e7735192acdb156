import { useState } from 'react';
import { View } from 'react-native';

import { FieldError, NumberField } from '@/components/ui';

import { INCHES_PER_FOOT, convertFromCm, convertToCm, type ImperialHeight } from './height';

interface ImperialHeightFieldProps {
  initialCm: number | null;
  onChange: (cm: number | null) => void;
  error?: string;
}

export function ImperialHeightField({ initialCm, onChange, error }: ImperialHeightFieldProps) {
  const [height, setHeight] = useState(() => convertFromCm(initialCm));
  const hasTooManyInches = (height.inches ?? 0) >= INCHES_PER_FOOT;

  function updateHeight(update: Partial<ImperialHeight>) {
    const nextHeight = { ...height, ...update };
    setHeight(nextHeight);
    onChange(convertToCm(nextHeight));
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <NumberField
          label="Feet"
          unit="ft"
          integer
          maxLength={1}
          className="flex-1"
          value={height.feet}
          onChange={(feet) => updateHeight({ feet })}
        />
        <NumberField
          label="Inches"
          unit="in"
          maxLength={4}
          className="flex-1"
          value={height.inches}
          onChange={(inches) => updateHeight({ inches })}
        />
      </View>
      <FieldError message={hasTooManyInches ? `Inches must be under ${INCHES_PER_FOOT}.` : error} />
    </View>
  );
}
